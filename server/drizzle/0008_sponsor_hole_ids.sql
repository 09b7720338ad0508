ALTER TABLE "sponsors" ADD COLUMN "hole_ids" uuid[];--> statement-breakpoint
-- A hole that has several numbers can have had a sponsor for each. It goes to the sponsor of its
-- number on the club's first published course, and within a course to that of the lower number.
WITH owners AS (
  SELECT DISTINCT ON (sponsors.club_id, sponsors.event_id, hole_id) sponsors.id AS sponsor_id, hole_id
  FROM sponsors
  LEFT JOIN events ON events.id = sponsors.event_id
  JOIN courses ON courses.club_id = sponsors.club_id AND courses.id = coalesce(events.course_id, courses.id)
  JOIN course_holes ON course_holes.course_id = courses.id AND number = ANY(hole_numbers)
  ORDER BY sponsors.club_id, sponsors.event_id, hole_id, is_published DESC, search_text, courses.id, number
)
UPDATE sponsors SET hole_ids = ARRAY(SELECT hole_id FROM owners WHERE sponsor_id = sponsors.id);--> statement-breakpoint
ALTER TABLE "sponsors" ALTER COLUMN "hole_ids" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sponsors" DROP COLUMN "hole_numbers";
