CREATE TABLE "delayed_flights" (
	"flight_id" uuid NOT NULL,
	"delay_id" uuid NOT NULL,
	CONSTRAINT "delayed_flights_flight_id_delay_id_pk" PRIMARY KEY("flight_id","delay_id")
);
--> statement-breakpoint
CREATE TABLE "start_delays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid,
	"minutes" integer NOT NULL,
	"created_by_user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "delayed_flights" ADD CONSTRAINT "delayed_flights_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delayed_flights" ADD CONSTRAINT "delayed_flights_delay_id_start_delays_id_fk" FOREIGN KEY ("delay_id") REFERENCES "public"."start_delays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_delays" ADD CONSTRAINT "start_delays_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_delays" ADD CONSTRAINT "start_delays_created_by_user_id_users_id_fk" FOREIGN KEY ("created_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "delayed_flights_delay_id_index" ON "delayed_flights" USING btree ("delay_id");