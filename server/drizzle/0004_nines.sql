ALTER TABLE "holes" RENAME TO "old_holes";--> statement-breakpoint
ALTER TABLE "flag_positions" RENAME TO "old_flag_positions";--> statement-breakpoint
CREATE TABLE "nines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"club_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"nine_id" uuid NOT NULL,
	"number_in_nine" integer NOT NULL,
	"tee" jsonb,
	"tee_points" jsonb NOT NULL,
	"tee_boxes" jsonb NOT NULL,
	"centre_line" jsonb,
	"green_centre" jsonb,
	"green_polygon" jsonb,
	"fairways" jsonb NOT NULL,
	"hazards" jsonb NOT NULL,
	CONSTRAINT "holes_position_unique" UNIQUE("nine_id","number_in_nine")
);
--> statement-breakpoint
CREATE TABLE "course_holes" (
	"course_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"hole_id" uuid NOT NULL,
	"par" integer,
	"stroke_index" integer,
	"par_time_min" double precision,
	"own_tees" jsonb,
	CONSTRAINT "course_holes_course_id_number_pk" PRIMARY KEY("course_id","number")
);
--> statement-breakpoint
CREATE TABLE "hole_conditions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hole_id" uuid NOT NULL,
	"type" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"green_centre" jsonb
);
--> statement-breakpoint
CREATE TABLE "flag_positions" (
	"hole_id" uuid NOT NULL,
	"date" date NOT NULL,
	"point" jsonb NOT NULL,
	CONSTRAINT "flag_positions_hole_id_date_pk" PRIMARY KEY("hole_id","date")
);
--> statement-breakpoint
ALTER TABLE "courses" ADD COLUMN "par_time_factors" jsonb;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "group_size" integer;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "uses_carts" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "flights" ADD COLUMN "closed_hole_numbers" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD COLUMN "hole_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "rounds" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "event_participants" ADD COLUMN "gender" text;--> statement-breakpoint

-- Null when either point is null.
CREATE FUNCTION pg_temp.calculate_distance_meters(a jsonb, b jsonb) RETURNS float8 LANGUAGE sql AS $$
  SELECT 111195 * sqrt(((a->>'lat')::float8 - (b->>'lat')::float8) ^ 2
    + (((a->>'lng')::float8 - (b->>'lng')::float8) * cosd((a->>'lat')::float8)) ^ 2)
$$;--> statement-breakpoint

-- A loop is holes 1-9 or 10-18 of a course. A course that was cut to nine holes keeps a second loop
-- for its hole logs. The lowest `priority` supplies a shared nine: a playable course, then the most detailed map.
CREATE TEMPORARY TABLE loops AS
SELECT courses.id AS course_id, club_id, nine_index, gen_random_uuid() AS nine_id,
  row_number() OVER (ORDER BY
    is_published OR EXISTS (SELECT FROM flights WHERE course_id = courses.id)
      OR EXISTS (SELECT FROM events WHERE course_id = courses.id) DESC,
    (SELECT sum(length(concat(green_polygon, fairways, hazards))) FROM old_holes
      WHERE course_id = courses.id AND (number - 1) / 9 = nine_index) DESC NULLS LAST,
    nine_index, search_text, courses.id) AS priority
FROM courses, generate_series(0, 1) AS nine_index
WHERE nine_index * 9 < hole_count OR EXISTS (
  SELECT FROM flights JOIN hole_logs ON flight_id = flights.id
  WHERE course_id = courses.id AND hole_number > 9);--> statement-breakpoint

-- Loops of one club whose nine greens all lie within 20 m of each other are one nine.
UPDATE loops SET nine_id = coalesce((
  SELECT other.nine_id FROM loops other
  WHERE other.club_id = loops.club_id AND 9 = (
    SELECT count(*) FROM old_holes a JOIN old_holes b ON b.course_id = other.course_id
      AND b.number - other.nine_index * 9 = a.number - loops.nine_index * 9
    WHERE a.course_id = loops.course_id AND (a.number - 1) / 9 = loops.nine_index
      AND pg_temp.calculate_distance_meters(a.green_centre, b.green_centre) <= 20)
  ORDER BY other.priority LIMIT 1), nine_id);--> statement-breakpoint

INSERT INTO nines SELECT DISTINCT nine_id, club_id, '' FROM loops;--> statement-breakpoint

-- Numbers no longer tell a club's holes apart when a shared nine is not always the first or always the
-- second, or has different partners. Such nines take their names from a course name like "Red/White", else letters.
WITH combined AS (
  SELECT DISTINCT a.nine_id FROM loops a JOIN loops b ON b.nine_id = a.nine_id AND b.course_id <> a.course_id
  WHERE (SELECT count(DISTINCT partner.nine_id) FROM loops partner JOIN loops own USING (course_id)
      WHERE own.nine_id = a.nine_id) > 2
    OR (a.nine_index <> b.nine_index AND NOT EXISTS (
      SELECT FROM loops twin WHERE twin.nine_id = a.nine_id AND twin.course_id IN (a.course_id, b.course_id)
      GROUP BY twin.course_id HAVING count(*) = 2))
), candidates AS (
  SELECT nine_id, loops.club_id, min(priority) AS priority, mode() WITHIN GROUP (ORDER BY left(
    (regexp_match(courses.name, '^.*?(\w+)\s*(?:/|\+|&|-|–|\mand\M)\s*(\w+)[^/+&–-]*$'))[nine_index + 1], 16)) AS name
  FROM loops JOIN courses ON courses.id = course_id
  WHERE course_id IN (SELECT course_id FROM loops JOIN combined USING (nine_id))
  GROUP BY nine_id, loops.club_id
)
UPDATE nines SET name = CASE
    WHEN (SELECT count(DISTINCT other.name) = count(*) FROM candidates other WHERE other.club_id = candidates.club_id)
    THEN candidates.name
    ELSE chr(65 + (SELECT count(*)::int FROM candidates other
      WHERE other.club_id = candidates.club_id AND other.priority < candidates.priority)) END
FROM candidates WHERE nines.id = nine_id;--> statement-breakpoint

INSERT INTO holes
SELECT gen_random_uuid(), nine_id, number_in_nine, tee, coalesce(tee_points, '[]'), coalesce(tee_boxes, '[]'),
  centre_line, green_centre, green_polygon, coalesce(fairways, '[]'), coalesce(hazards, '[]')
FROM (SELECT DISTINCT ON (nine_id) * FROM loops ORDER BY nine_id, priority) source
CROSS JOIN generate_series(1, 9) AS number_in_nine
LEFT JOIN old_holes ON old_holes.course_id = source.course_id AND number = nine_index * 9 + number_in_nine;--> statement-breakpoint

CREATE TEMPORARY TABLE hole_positions AS
SELECT course_id, nine_index * 9 + number_in_nine AS number, holes.id AS hole_id, priority,
  count(*) OVER (PARTITION BY course_id, holes.id) = 2 AS is_repeated
FROM loops JOIN holes USING (nine_id);--> statement-breakpoint

-- A hole keeps tees of its own where the loops of one course differ, or another course's tee is elsewhere.
INSERT INTO course_holes
SELECT course_id, number, hole_id, par, stroke_index, par_time_min,
  CASE WHEN pg_temp.calculate_distance_meters(old.tee, holes.tee) > 20
    OR (is_repeated AND (old.tee, old.tee_points, old.tee_boxes, old.centre_line)
      IS DISTINCT FROM (holes.tee, holes.tee_points, holes.tee_boxes, holes.centre_line))
  THEN jsonb_build_object('tee', old.tee, 'teePoints', old.tee_points, 'teeBoxes', old.tee_boxes, 'centreLine', old.centre_line) END
FROM hole_positions JOIN old_holes old USING (course_id, number) JOIN holes ON holes.id = hole_id;--> statement-breakpoint

-- A shared hole holds the tee points of every course's tee sets.
UPDATE holes SET tee_points = merged.tee_points
FROM (
  SELECT hole_id, jsonb_agg(tee_point ORDER BY priority, point_index) AS tee_points
  FROM (
    SELECT DISTINCT ON (hole_id, tee_point->>'teeSetId') hole_id, tee_point, priority, point_index
    FROM course_holes JOIN hole_positions USING (course_id, number, hole_id) JOIN old_holes USING (course_id, number),
      jsonb_array_elements(old_holes.tee_points) WITH ORDINALITY AS points (tee_point, point_index)
    WHERE own_tees IS NULL
    ORDER BY hole_id, tee_point->>'teeSetId', priority) points
  GROUP BY hole_id) merged
WHERE holes.id = hole_id;--> statement-breakpoint

INSERT INTO flag_positions
SELECT DISTINCT ON (hole_id, date) hole_id, date, point
FROM old_flag_positions flags JOIN hole_positions ON hole_positions.course_id = flags.course_id AND number = hole_number
ORDER BY hole_id, date, priority;--> statement-breakpoint

UPDATE hole_logs SET hole_id = hole_positions.hole_id
FROM flights JOIN hole_positions USING (course_id)
WHERE flights.id = flight_id AND number = hole_number;--> statement-breakpoint

DROP TABLE old_holes, old_flag_positions, loops, hole_positions;--> statement-breakpoint
DROP FUNCTION pg_temp.calculate_distance_meters;--> statement-breakpoint
ALTER TABLE "hole_logs" ALTER COLUMN "hole_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "nines" ADD CONSTRAINT "nines_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holes" ADD CONSTRAINT "holes_nine_id_nines_id_fk" FOREIGN KEY ("nine_id") REFERENCES "public"."nines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_holes" ADD CONSTRAINT "course_holes_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_holes" ADD CONSTRAINT "course_holes_hole_id_holes_id_fk" FOREIGN KEY ("hole_id") REFERENCES "public"."holes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_conditions" ADD CONSTRAINT "hole_conditions_hole_id_holes_id_fk" FOREIGN KEY ("hole_id") REFERENCES "public"."holes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flag_positions" ADD CONSTRAINT "flag_positions_hole_id_holes_id_fk" FOREIGN KEY ("hole_id") REFERENCES "public"."holes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD CONSTRAINT "hole_logs_hole_id_holes_id_fk" FOREIGN KEY ("hole_id") REFERENCES "public"."holes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "nines_club_id_index" ON "nines" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "course_holes_hole_id_index" ON "course_holes" USING btree ("hole_id");--> statement-breakpoint
CREATE INDEX "hole_conditions_hole_id_index" ON "hole_conditions" USING btree ("hole_id");--> statement-breakpoint
CREATE INDEX "hole_logs_hole_id_index" ON "hole_logs" USING btree ("hole_id");
