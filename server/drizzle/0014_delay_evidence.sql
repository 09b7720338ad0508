CREATE TABLE "sightings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"group_id" text NOT NULL,
	"hole_number" integer NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "hole_logs_measured_index";--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "unattributed_minutes" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "is_wait_measured" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "untracked_ahead_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "gap_ahead_min" double precision;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "is_slow" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "wait_cause" jsonb;--> statement-breakpoint
ALTER TABLE "sightings" ADD CONSTRAINT "sightings_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sightings_course_id_at_index" ON "sightings" USING btree ("course_id","at");--> statement-breakpoint
CREATE INDEX "hole_logs_measured_index" ON "hole_logs" USING btree ("flight_id","hole_id","elapsed_minutes","wait_minutes","is_wait_measured","par_time_min") WHERE elapsed_minutes is not null and source <> 'skipped' and not is_estimated;--> statement-breakpoint
-- Past rounds keep the gaps that they show at the upgrade.
WITH "entries" AS (
	SELECT "log"."flight_id", "log"."sequence_index", "flight"."course_id", "log"."entered_at",
		lag("log"."entered_at") OVER "hole_order" AS "ahead_entered_at",
		lag("log"."flight_id") OVER "hole_order" AS "ahead_flight_id"
	FROM (
		SELECT "flight_id", "sequence_index", "hole_id", greatest("entered_at", "break_ends_at") AS "clock_start", "entered_at"
		FROM "hole_logs" WHERE "source" <> 'skipped'
	) AS "log"
	JOIN "flights" AS "flight" ON "flight"."id" = "log"."flight_id"
	WINDOW "hole_order" AS (PARTITION BY "log"."hole_id", "flight"."play_date" ORDER BY "log"."clock_start", "log"."flight_id")
)
UPDATE "hole_logs"
SET "gap_ahead_min" = date_part('epoch', "entries"."entered_at" - "entries"."ahead_entered_at" - coalesce((
		SELECT sum(least("ended_at", "entries"."entered_at") - greatest("started_at", "entries"."ahead_entered_at"))
		FROM "suspensions"
		WHERE "course_id" = "entries"."course_id"
			AND "started_at" < "entries"."entered_at" AND "ended_at" > "entries"."ahead_entered_at"
	), interval '0')) / 60 - "courses"."tee_interval_min"
FROM "entries"
JOIN "courses" ON "courses"."id" = "entries"."course_id"
WHERE "hole_logs"."flight_id" = "entries"."flight_id"
	AND "hole_logs"."sequence_index" = "entries"."sequence_index"
	AND "entries"."ahead_flight_id" <> "entries"."flight_id";
