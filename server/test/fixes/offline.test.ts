import { findPointAlongLine, FIX_INTERVAL_MS, MS_PER_MINUTE } from '@fairpace/domain';
import { range, sortBy } from 'es-toolkit';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';

import { FlightProgressService } from '../../src/flights/record/flightProgress.service.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFix, createFlight, getFlight, postCommand, postFixes } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const TEE_TIME = Math.ceil(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
const ONLINE_ENTRY_COUNT = 5;
let course, entries, expectedHoleLogs;

function toTimestamp(minutes) {
  return TEE_TIME + Math.round(minutes * MS_PER_MINUTE);
}

/** A late start, three holes at 20 m per fix, one manual hole change, two scores and a finish. */
function createEntries() {
  const path = course.holes.slice(0, 3).flatMap((hole) => hole.centreLine);
  const fixes = range(55).map((index) => ({
    type: 'fix',
    ...createFix(findPointAlongLine(path, index * 20), toTimestamp(4) + index * FIX_INTERVAL_MS),
  }));
  const actions = [
    { type: 'score', holeNumber: 1, at: toTimestamp(8.1) },
    { type: 'score', holeNumber: 2, at: toTimestamp(12.8) },
    { type: 'set_hole', holeNumber: 3, at: toTimestamp(12.9) },
    { type: 'finish', at: toTimestamp(17.6) },
  ];
  return sortBy([...fixes, ...actions], ['at']);
}

async function startRound() {
  const golfer = await createUser(server);
  return { golfer, flight: await createFlight(server, course, [golfer], { teeTime: TEE_TIME }) };
}

function sendEntry({ golfer, flight }, entry) {
  if (entry.type === 'fix') return postFixes(golfer, flight, [entry]).expect(200);
  if (entry.type !== 'score') return postCommand(golfer, flight, entry).expect(200);
  return golfer.api
    .put(`/rounds/${flight.rounds[0].id}/scores/${entry.holeNumber}`)
    .send({ strokes: 5, editedAt: entry.at })
    .expect(200);
}

async function sendLive(round, liveEntries) {
  for (const entry of liveEntries) {
    vi.setSystemTime(entry.at);
    await sendEntry(round, entry);
  }
}

/** An hour after the round and after the abandonment job: scores first, and every entry twice. */
async function sendLate(round, queuedEntries) {
  vi.setSystemTime(toTimestamp(80));
  await server.app.get(FlightProgressService).abandonInactiveFlights();
  for (const entry of sortBy(queuedEntries, [({ type }) => Number(type !== 'score'), 'at'])) {
    await sendEntry(round, entry);
    await sendEntry(round, entry);
  }
}

async function getHoleLogs({ golfer, flight }) {
  return (await getFlight(golfer, flight)).progress.holeLogs;
}

beforeAll(async () => {
  course = await createCourse(server);
  entries = createEntries();
  const round = await startRound();
  await sendLive(round, entries);
  expectedHoleLogs = await getHoleLogs(round);
});

afterEach(() => {
  vi.useRealTimers();
});

it('logs the holes of a live round', () => {
  expect(expectedHoleLogs).toMatchObject([
    { holeNumber: 1, enteredAt: toTimestamp(4), source: 'gps' },
    { holeNumber: 2, enteredAt: toTimestamp(8.75), source: 'gps' },
    { holeNumber: 3, enteredAt: toTimestamp(12.9), leftAt: toTimestamp(17.6), source: 'manual' },
  ]);
});

it('gives the same hole log for a round that was offline throughout', async () => {
  const round = await startRound();

  await sendLate(round, entries);

  expect(await getHoleLogs(round)).toEqual(expectedHoleLogs);
});

it('gives the same hole log for a round that was abandoned while offline', async () => {
  const round = await startRound();
  await sendLive(round, entries.slice(0, ONLINE_ENTRY_COUNT));

  await sendLate(round, entries.slice(ONLINE_ENTRY_COUNT));

  expect(await getHoleLogs(round)).toEqual(expectedHoleLogs);
});
