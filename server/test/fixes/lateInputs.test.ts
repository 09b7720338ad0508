import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_DAY } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { PositionRetentionRepository } from '../../src/flights/record/positionRetention.repository.ts';
import { FlightProgressService } from '../../src/flights/record/flightProgress.service.ts';
import { createCourse } from '../support/courses.ts';
import { createFix, postCommand, postFixes } from '../support/flights.ts';
import { putScore } from '../support/rounds.ts';
import { useTestServer } from '../support/testServer.ts';
import {
  createPair,
  createTrack,
  getHoleLogs,
  listHoleEntries,
  toTimestamp,
} from '../support/tracks.ts';

const server = useTestServer();
let course, golfer, partner, flight;

beforeAll(async () => {
  course = await createCourse(server);
});

beforeEach(async () => {
  ({ golfer, partner, flight } = await createPair(server, course));
});

afterEach(() => {
  vi.useRealTimers();
});

const SIX_MEASURED_HOLES = range(6).map((index) => [index + 1, index * 12, true]);

it('measures holes that two phones played offline when the standby one reconnects first', async () => {
  await postFixes(golfer, flight, createTrack(course, [1, 2, 3]));

  await postFixes(partner, flight, createTrack(course, [4, 5, 6], 5));
  const entriesAfterStandby = await listHoleEntries(partner, flight);
  await postFixes(golfer, flight, createTrack(course, [4, 5, 6]));

  expect(entriesAfterStandby.at(-1)).toEqual([6, 60, true]);
  expect(await listHoleEntries(golfer, flight)).toEqual(SIX_MEASURED_HOLES);
});

it('keeps a phone in the clubhouse in standby while the playing phone has no signal', async () => {
  const clubhouse = movePoint(course.holes[0].tee, 200, 270);
  await postFixes(golfer, flight, createTrack(course, [1, 2, 3]));
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 120_000 });

  const idleFixes = [36, 37, 38].map((minute) => createFix(clubhouse, toTimestamp(minute)));
  const { body } = await postFixes(partner, flight, idleFixes);

  expect(body).toMatchObject({ deviceRole: 'standby', lastFixAt: toTimestamp(35.5) });
});

it('replaces the hole changes of scores with the fixes that arrive after them', async () => {
  for (const holeNumber of [1, 2])
    await putScore(golfer, flight.rounds[0], holeNumber, {
      strokes: 5,
      editedAt: toTimestamp(holeNumber * 12 + 3),
    });

  await postFixes(golfer, flight, createTrack(course, range(1, 7)));

  expect(await listHoleEntries(golfer, flight)).toEqual(SIX_MEASURED_HOLES);
});

describe.each([
  ['an account deletion', () => server.app.get(FlightProgressService).erasePositions(golfer.id)],
  [
    'the retention period',
    async () => {
      vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 31 * MS_PER_DAY });
      await server.app.get(PositionRetentionRepository).deleteExpiredFixes();
      vi.useRealTimers();
    },
  ],
])('after %s has deleted the fixes', (_description, deleteFixes) => {
  it('a recalculation changes no logged hole', async () => {
    await postFixes(golfer, flight, createTrack(course, [1, 2, 3]));
    const holeLogs = await getHoleLogs(partner, flight);
    await deleteFixes();

    const id = randomUUID();
    await postCommand(partner, flight, {
      id,
      type: 'set_hole',
      holeNumber: 9,
      at: toTimestamp(40),
    });
    await partner.api.delete(`/flights/${flight.id}/commands/${id}`).expect(200);

    expect(await getHoleLogs(partner, flight)).toEqual(holeLogs);
  });

  it('an earlier command cannot be undone', async () => {
    await postFixes(golfer, flight, createTrack(course, [1]));
    const id = randomUUID();
    await postCommand(partner, flight, {
      id,
      type: 'set_hole',
      holeNumber: 2,
      at: toTimestamp(13),
    });
    await deleteFixes();

    const { body } = await partner.api.delete(`/flights/${flight.id}/commands/${id}`);

    expect(body.code).toBe('command_not_undoable');
  });
});

it('keeps the logs of a flight without stored inputs when later ones arrive late', async () => {
  const holeLogs = [1, 2, 3].map((holeNumber) => ({
    holeNumber,
    enteredAt: toTimestamp(holeNumber * 12 - 12),
  }));
  ({ golfer, partner, flight } = await createPair(server, course, { holeLogs }));
  await postFixes(partner, flight, createTrack(course, [6], 5));

  await postFixes(golfer, flight, createTrack(course, [3, 4, 5, 6]));

  expect(await listHoleEntries(golfer, flight)).toEqual(SIX_MEASURED_HOLES);
});
