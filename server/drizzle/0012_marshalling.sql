CREATE TABLE "delay_episodes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"type" text NOT NULL,
	"group_ids" text[] NOT NULL,
	"description" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"last_seen_at" timestamp(3) with time zone NOT NULL,
	"alerted_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "duties" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"club_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	"off_course_since" timestamp(3) with time zone,
	"position" jsonb
);
--> statement-breakpoint
CREATE TABLE "help_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flight_id" uuid NOT NULL,
	"caller_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"position" jsonb,
	"called_at" timestamp(3) with time zone NOT NULL,
	"taken_by_user_id" uuid,
	"closed_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "marshal_id" uuid;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "outcome" text;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "delay_episodes" ADD CONSTRAINT "delay_episodes_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duties" ADD CONSTRAINT "duties_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duties" ADD CONSTRAINT "duties_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_calls" ADD CONSTRAINT "help_calls_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_calls" ADD CONSTRAINT "help_calls_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_calls" ADD CONSTRAINT "help_calls_taken_by_user_id_users_id_fk" FOREIGN KEY ("taken_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "delay_episodes_course_id_last_seen_at_index" ON "delay_episodes" USING btree ("course_id","last_seen_at");--> statement-breakpoint
CREATE INDEX "duties_club_id_index" ON "duties" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "help_calls_flight_id_index" ON "help_calls" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "help_calls_open_index" ON "help_calls" USING btree ("called_at") WHERE "help_calls"."closed_at" is null;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_marshal_id_users_id_fk" FOREIGN KEY ("marshal_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;