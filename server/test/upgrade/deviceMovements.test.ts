import { expect, it } from 'vitest';

import { flightBaselines, flights } from '../../src/database/schema/index.ts';
import { restoreDatabase } from '../support/releases.ts';
import { useTestServer } from '../support/testServer.ts';

const PREVIOUS_MIGRATION_COUNT = 20;
const MOVEMENT = { lastFixAt: 2000, anchor: { lat: 52, lng: 1 }, anchoredAt: 1000, hasMoved: true };
const TRACKING = { selected: null, movements: { phone: MOVEMENT }, lastInputAt: 2000 };
const EXPECTED_TRACKING = { ...TRACKING, movements: [{ ...MOVEMENT, deviceId: 'phone' }] };

const DATA_SQL = `
  insert into clubs (name) values ('Heron Lakes');
  insert into courses (club_id, name, town, search_text, time_zone, hole_count, tee_interval_min, tee_sets)
  select id, name, 'Reedham', 'heron lakes', 'Europe/London', 9, 10, '[]' from clubs;
  insert into flights (course_id, code, play_date, tee_time, start_hole, hole_count, detector, tracking)
  select id, 'DEF234', current_date, now(), 1, 9, '{}', '${JSON.stringify(TRACKING)}' from courses;
  insert into flight_baselines (flight_id, record)
  select id, jsonb_build_object('tracking', tracking) from flights`;

const server = useTestServer({}, (url) => restoreDatabase(url, PREVIOUS_MIGRATION_COUNT, DATA_SQL));

it("converts a flight's device movements to an array", async () => {
  const [flight] = await server.database.select().from(flights);

  expect(flight.tracking).toEqual(EXPECTED_TRACKING);
});

it("converts a baseline's device movements to an array", async () => {
  const [baseline] = await server.database.select().from(flightBaselines);

  expect(baseline.record.tracking).toEqual(EXPECTED_TRACKING);
});
