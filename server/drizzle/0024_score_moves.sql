CREATE TABLE "score_moves" (
	"flight_id" uuid NOT NULL,
	"first_hole_number" integer NOT NULL,
	"old_order" integer[] NOT NULL,
	"scored_hole_numbers" integer[] NOT NULL,
	"moved_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "score_moves_flight_id_first_hole_number_pk" PRIMARY KEY("flight_id","first_hole_number")
);
--> statement-breakpoint
ALTER TABLE "score_moves" ADD CONSTRAINT "score_moves_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;