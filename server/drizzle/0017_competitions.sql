CREATE TABLE "contest_winners" (
	"event_id" uuid NOT NULL,
	"hole_number" integer NOT NULL,
	"type" text NOT NULL,
	"participant_id" uuid NOT NULL,
	CONSTRAINT "contest_winners_event_id_hole_number_pk" PRIMARY KEY("event_id","hole_number")
);
--> statement-breakpoint
CREATE TABLE "event_results" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"result" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_versions" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_partners" (
	"round_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"ended_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "former_partners_round_id_user_id_pk" PRIMARY KEY("round_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "event_participants" ADD COLUMN "team" text;--> statement-breakpoint
ALTER TABLE "event_participants" ADD COLUMN "division" text;--> statement-breakpoint
ALTER TABLE "event_participants" ADD COLUMN "is_anonymized" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "four_ball_scoring_method" text DEFAULT 'points' NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "is_maximum_score" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "is_countback_enabled" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "hole_selection" text DEFAULT 'all' NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "are_team_names_public" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "division_rule" text DEFAULT 'none' NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "division_handicap_limits" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contests" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "cards" jsonb;--> statement-breakpoint
ALTER TABLE "rounds" ADD COLUMN "course_handicap" integer;--> statement-breakpoint
ALTER TABLE "rounds" ADD COLUMN "card_round_id" uuid;--> statement-breakpoint
ALTER TABLE "rounds" ADD COLUMN "confirmed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "score_entries" ADD COLUMN "contest_meters" double precision;--> statement-breakpoint
ALTER TABLE "score_entries" ADD COLUMN "fixed_strokes" integer;--> statement-breakpoint
ALTER TABLE "contest_winners" ADD CONSTRAINT "contest_winners_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_winners" ADD CONSTRAINT "contest_winners_participant_id_event_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."event_participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_results" ADD CONSTRAINT "event_results_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_versions" ADD CONSTRAINT "event_versions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_partners" ADD CONSTRAINT "former_partners_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_partners" ADD CONSTRAINT "former_partners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
UPDATE event_participants SET is_anonymized = true WHERE name = 'Deleted user' AND handicap IS NULL;
--> statement-breakpoint
-- Clearing a score used to lock the empty hole.
UPDATE score_entries SET corrected_at = NULL, corrected_by_user_id = NULL
WHERE status = 'unscored' AND corrected_at IS NOT NULL;
--> statement-breakpoint
-- These events were played when a pick-up counted as net double bogey.
UPDATE events SET is_maximum_score = true WHERE status = 'closed' AND format = 'stroke';
--> statement-breakpoint
-- An event that has gone live takes its cards from a round that was played, or else from any round.
UPDATE events SET cards = (
  SELECT jsonb_build_object(
    'teeSets', courses.tee_sets,
    'holes', (SELECT jsonb_agg(hole ORDER BY (hole ->> 'number')::int) FROM jsonb_array_elements(rounds.holes) hole))
  FROM event_participants
  JOIN rounds ON rounds.participant_id = event_participants.id
  JOIN courses ON courses.id = events.course_id
  WHERE event_participants.event_id = events.id
  ORDER BY EXISTS (SELECT FROM score_entries WHERE round_id = rounds.id) DESC, rounds.sequence_number
  LIMIT 1)
WHERE status <> 'draft';
--> statement-breakpoint
-- The result of each closed event, by the rules of the release that closed it.
WITH player AS (
  SELECT participant.id, participant.event_id, participant.player_number, participant.status,
    participant.is_anonymized, participant.frozen_rank, events.format,
    events.format = 'stroke' AND events.ranking_basis = 'net' AS is_net,
    rounds.id AS round_id, rounds.playing_handicap,
    coalesce(rounds.holes, events.cards -> 'holes', '[]') AS holes
  FROM event_participants participant
  JOIN events ON events.id = participant.event_id AND events.status = 'closed'
  LEFT JOIN rounds ON rounds.participant_id = participant.id
), card_hole AS (
  SELECT player.id, player.round_id, hole.number, hole.par,
    row_number() OVER (PARTITION BY player.id ORDER BY hole.number DESC) AS number_from_last,
    floor((coalesce(playing_handicap, 0) + jsonb_array_length(holes)
      - row_number() OVER (PARTITION BY player.id ORDER BY hole."strokeIndex", hole.number)
    )::numeric / jsonb_array_length(holes))::int AS handicap_strokes
  FROM player, jsonb_to_recordset(player.holes) AS hole (number int, par int, "strokeIndex" int)
), hole_score AS (
  SELECT card_hole.*, entry.fairway = 'hit' AND par >= 4 AS is_fairway_hit,
    CASE WHEN entry.status <> 'unscored' THEN coalesce(entry.strokes, par + 2 + handicap_strokes) END AS strokes
  FROM card_hole
  LEFT JOIN score_entries entry ON entry.round_id = card_hole.round_id AND entry.hole_number = card_hole.number
), total AS (
  SELECT player.*, sums.*,
    status = 'active' AND thru > 0 AND thru = jsonb_array_length(holes) AS is_ranked,
    CASE WHEN format = 'fairway' THEN fairway_points WHEN is_net THEN net_to_par ELSE to_par END AS value,
    CASE WHEN is_net THEN coalesce(playing_handicap, 0) ELSE 0 END AS countback_handicap
  FROM player
  LEFT JOIN (
    SELECT id AS player_id, count(strokes) AS thru,
      sum(strokes) AS gross, sum(strokes - par) AS to_par,
      sum(strokes - handicap_strokes) AS net, sum(strokes - handicap_strokes - par) AS net_to_par,
      sum(greatest(0, 2 + par + handicap_strokes - strokes)) AS points,
      count(*) FILTER (WHERE is_fairway_hit) AS fairway_points,
      sum(strokes) FILTER (WHERE number_from_last <= 9) AS last_nine,
      sum(strokes) FILTER (WHERE number_from_last <= 6) AS last_six,
      sum(strokes) FILTER (WHERE number_from_last <= 3) AS last_three,
      sum(strokes) FILTER (WHERE number_from_last = 1) AS last_one,
      jsonb_object_agg(number, strokes) FILTER (WHERE strokes IS NOT NULL) AS strokes_by_hole,
      jsonb_agg(number ORDER BY number) FILTER (WHERE strokes IS NULL) AS missing_hole_numbers
    FROM hole_score GROUP BY id
  ) sums ON sums.player_id = player.id
), keyed AS (
  SELECT total.*,
    CASE WHEN format = 'fairway' THEN ARRAY[-fairway_points, to_par] ELSE ARRAY[value] END AS score_key,
    CASE WHEN format = 'stroke' THEN ARRAY[
      last_nine * thru - countback_handicap * 9, last_six * thru - countback_handicap * 6,
      last_three * thru - countback_handicap * 3, last_one * thru - countback_handicap] END AS countback_key
  FROM total
), ranked AS (
  SELECT keyed.*, coalesce(nullif(frozen_rank, 'null'), CASE WHEN is_ranked THEN jsonb_build_object(
      'position', rank() OVER (PARTITION BY event_id, is_ranked ORDER BY score_key, countback_key),
      'isTied', count(*) OVER equal_countback > 1,
      'isDecidedByCountback', count(*) OVER equal_score > count(*) OVER equal_countback)
    ELSE '{"position": null, "isTied": false, "isDecidedByCountback": false}' END) AS rank
  FROM keyed
  WINDOW equal_score AS (PARTITION BY event_id, is_ranked, score_key),
    equal_countback AS (PARTITION BY event_id, is_ranked, score_key, countback_key)
)
INSERT INTO event_results (event_id, result)
SELECT events.id, jsonb_build_object(
  'competitors', coalesce(jsonb_agg(jsonb_build_object(
    'playerNumber', player_number, 'memberNumbers', jsonb_build_array(player_number),
    'division', NULL, 'status', ranked.status, 'playingHandicap', playing_handicap,
    'thru', coalesce(thru, 0), 'isNoReturn', false, 'isNetUnknown', is_anonymized,
    'gross', coalesce(gross, 0), 'toPar', coalesce(to_par, 0),
    'net', coalesce(net, 0), 'netToPar', coalesce(net_to_par, 0),
    'points', coalesce(points, 0), 'fairwayPoints', coalesce(fairway_points, 0),
    'strokesByHole', coalesce(strokes_by_hole, '{}'), 'missingHoleNumbers', coalesce(missing_hole_numbers, '[]')
  )) FILTER (WHERE ranked.id IS NOT NULL), '[]'),
  'boards', jsonb_build_array(jsonb_build_object(
    'division', NULL, 'basis', events.ranking_basis,
    'ranks', coalesce(jsonb_agg(
      rank || jsonb_build_object(
        'playerNumber', player_number,
        'value', CASE WHEN (thru > 0 OR value > 0) AND NOT (is_net AND is_anonymized) THEN value END)
      ORDER BY (rank ->> 'position')::int,
        array_position(ARRAY['active', 'withdrawn', 'disqualified', 'no_show'], ranked.status),
        thru DESC, player_number
    ) FILTER (WHERE ranked.id IS NOT NULL), '[]'))))
FROM events
LEFT JOIN ranked ON ranked.event_id = events.id
WHERE events.status = 'closed'
GROUP BY events.id;
