import { movePoint } from '@fairpace/domain';
import { beforeEach, expect, it } from 'vitest';

import {
  createFixAt,
  createWaitingFlight,
  FIRST_FAIRWAY,
  FIRST_TEE,
  listStoredSeconds,
  startFlight,
  TEE_TIME,
} from '../support/fixes.ts';
import { getFlight, postFixes } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course, golfer, flight;

beforeEach(async () => {
  ({ course, golfer, flight } = await createWaitingFlight(server));
});

it('writes a hole log for a fix on the second tee', async () => {
  await startFlight(golfer, flight);

  await postFixes(golfer, flight, [createFixAt(movePoint(course.holes[1].tee, 20, 0), 120.007)]);

  expect((await getFlight(golfer, flight)).progress.holeLogs).toMatchObject([
    { holeNumber: 1, enteredAt: TEE_TIME, leftAt: TEE_TIME + 120_007, parTimeMin: 14 },
    { holeNumber: 2, enteredAt: TEE_TIME + 120_007, leftAt: null, source: 'gps' },
  ]);
});

it('deletes the hole log of a reverted change', async () => {
  const { greenCentre } = course.holes[0];
  await postFixes(golfer, flight, [
    createFixAt(FIRST_TEE, 0),
    createFixAt(course.holes[1].tee, 60),
  ]);

  await postFixes(golfer, flight, [createFixAt(greenCentre, 90), createFixAt(greenCentre, 105)]);

  expect((await getFlight(golfer, flight)).progress.holeLogs).toMatchObject([
    { holeNumber: 1, leftAt: null },
  ]);
});

it('sorts a batch by recorded time', async () => {
  const { body } = await postFixes(golfer, flight, [
    createFixAt(FIRST_FAIRWAY, 90),
    createFixAt(FIRST_TEE, 30),
  ]);

  expect(body.update.progress.holeLogs).toMatchObject([{ enteredAt: TEE_TIME + 30_000 }]);
});

it('recalculates the hole log for a fix that arrives late', async () => {
  await postFixes(golfer, flight, [createFixAt(FIRST_TEE, 0), createFixAt(FIRST_FAIRWAY, 120)]);

  const { body } = await postFixes(golfer, flight, [createFixAt(course.holes[1].tee, 60)]);

  expect(body.update.progress.holeLogs).toMatchObject([{}, { enteredAt: TEE_TIME + 60_000 }]);
  expect(await listStoredSeconds(server, flight)).toEqual([0, 60, 120]);
});
