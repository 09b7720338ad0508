CREATE TABLE "booking_time_claims" (
	"flight_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "guest_flight_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "guest_request_key_hash" text;--> statement-breakpoint
ALTER TABLE "booking_time_claims" ADD CONSTRAINT "booking_time_claims_flight_id_bookings_flight_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."bookings"("flight_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_guests_index" ON "users" USING btree ("guest_flight_id") WHERE guest_flight_id is not null;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_guest_request_key_hash_unique" UNIQUE("guest_request_key_hash");