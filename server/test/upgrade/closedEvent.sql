-- A closed net event over nine par 4s, in the format of migration 0000_initial.
insert into users (id, display_name, email, handicap)
values ('00000000-0000-4000-8000-000000000001', 'Ada Brook', 'ada@example.com', 12.4);

insert into clubs (id, name) values ('00000000-0000-4000-8000-000000000002', 'Heron Lakes');

insert into courses (id, club_id, name, town, search_text, time_zone, hole_count, tee_interval_min, tee_sets)
values ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002',
  'Heron Lakes', 'Reedham', 'heron lakes reedham', 'Europe/London', 9, 10, '[]');
insert into events (id, course_id, organiser_id, name, date, code, format, ranking_basis, status, closed_at)
values ('00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000003',
  '00000000-0000-4000-8000-000000000001', 'Medal', '2026-06-06', 'EVT234', 'stroke', 'net', 'closed', '2026-06-06 18:00Z');

insert into flights (id, course_id, event_id, code, play_date, tee_time, start_hole, hole_count, status, detector)
values ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000003',
  '00000000-0000-4000-8000-000000000010', 'DEF234', '2026-06-06', '2026-06-06 08:00Z', 1, 9, 'finished', '{}');

-- In strokes, 0 is a pick-up.
create temporary table player as
select gen_random_uuid() as id, * from (values
  (1, 'Ann', 'active', 2, array[0, 4, 4, 4, 4, 4, 4, 4, 4]),
  (2, 'Ben', 'active', 0, array[8, 4, 4, 4, 4, 4, 4, 4, 4]),
  (3, 'Cat', 'active', 0, array[4, 4, 4, 4, 4, 4, 4, 4, 8]),
  (4, 'Dan', 'active', 0, array[4, 4, 4, 4, 4, 4, 4, 4, 8]),
  (5, 'Eve', 'active', 0, array[3, 3]),
  (6, 'Fay', 'disqualified', -1, array[3, 3, 3, 3, 3, 3, 3, 3, 3])
) as player (number, name, status, handicap, strokes);

insert into event_participants (id, event_id, player_number, name, status, handicap)
select id, '00000000-0000-4000-8000-000000000010', number, name, status, handicap * 2 from player;

insert into rounds (id, flight_id, participant_id, guest_name, playing_handicap, holes)
select id, '00000000-0000-4000-8000-000000000011', id, name, handicap,
  (select jsonb_agg(jsonb_build_object('number', hole, 'par', 4, 'strokeIndex', hole)) from generate_series(1, 9) hole)
from player;

insert into score_entries (round_id, hole_number, status, strokes, edits)
select id, hole, case when value = 0 then 'picked_up' else 'holed' end, nullif(value, 0), '[]'
from player, unnest(strokes) with ordinality as score (value, hole);
