-- Rows in the format of migration 0000_initial. Later formats must not change this file.
insert into users (id, display_name, email, handicap)
values ('00000000-0000-4000-8000-000000000001', 'Ada Brook', 'ada@example.com', 12.4);

insert into clubs (id, name) values ('00000000-0000-4000-8000-000000000002', 'Heron Lakes');

insert into courses (id, club_id, name, town, search_text, time_zone, hole_count, tee_interval_min, tee_sets)
values ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002',
  'Heron Lakes', 'Reedham', 'heron lakes reedham', 'Europe/London', 9, 10, '[]');

insert into flights (id, course_id, code, play_date, tee_time, start_hole, hole_count, status, detector)
values ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000003',
  'ABC234', '2026-06-05', '2026-06-05 08:00Z', 1, 9, 'finished', '{}');

insert into hole_logs (flight_id, sequence_index, hole_number, entered_at, left_at, par_time_min, source, elapsed_minutes, wait_minutes)
values ('00000000-0000-4000-8000-000000000004', 0, 1, '2026-06-05 08:00Z', '2026-06-05 08:16Z', 14, 'gps', 16, 1.5);

insert into rounds (id, flight_id, user_id, handicap, playing_handicap, holes)
values ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000004',
  '00000000-0000-4000-8000-000000000001', 12.4, 6, '[{"number": 1, "par": 4, "strokeIndex": 1}]');
