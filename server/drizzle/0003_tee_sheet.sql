CREATE TABLE "booking_players" (
	"flight_id" uuid NOT NULL,
	"sequence_index" integer NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"handicap" double precision,
	CONSTRAINT "booking_players_flight_id_sequence_index_pk" PRIMARY KEY("flight_id","sequence_index")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"flight_id" uuid PRIMARY KEY NOT NULL,
	"reference" text,
	"listed_tee_time" timestamp(3) with time zone,
	"listed_start_hole" integer
);
--> statement-breakpoint
CREATE TABLE "posters" (
	"club_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "posters_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "booking_players" ADD CONSTRAINT "booking_players_flight_id_bookings_flight_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."bookings"("flight_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posters" ADD CONSTRAINT "posters_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "booking_players_email_index" ON "booking_players" USING btree ("email");