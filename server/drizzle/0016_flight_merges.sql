CREATE TABLE "flight_merges" (
	"merged_flight_id" uuid PRIMARY KEY NOT NULL,
	"kept_flight_id" uuid NOT NULL,
	"moved_round_ids" uuid[] NOT NULL,
	"previous_tee_time" timestamp(3) with time zone NOT NULL,
	"previous_group_size" integer
);
--> statement-breakpoint
CREATE TABLE "sheet_mappings" (
	"club_id" uuid NOT NULL,
	"layout_hash" text NOT NULL,
	"mapping" jsonb NOT NULL,
	"handicap_kind" text,
	CONSTRAINT "sheet_mappings_club_id_layout_hash_pk" PRIMARY KEY("club_id","layout_hash")
);
--> statement-breakpoint
ALTER TABLE "flight_merges" ADD CONSTRAINT "flight_merges_merged_flight_id_flights_id_fk" FOREIGN KEY ("merged_flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_merges" ADD CONSTRAINT "flight_merges_kept_flight_id_flights_id_fk" FOREIGN KEY ("kept_flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_mappings" ADD CONSTRAINT "sheet_mappings_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flight_merges_kept_flight_id_index" ON "flight_merges" USING btree ("kept_flight_id");