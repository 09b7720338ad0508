import { beforeEach, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { buildCourse, createCourse } from '../support/courses.ts';
import { createFixAt, FIRST_FAIRWAY, FIRST_TEE, TEE_TIME } from '../support/fixes.ts';
import { createFlight, postFixes } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let golfer, partner, flight;

beforeEach(async () => {
  [golfer, partner] = [await createUser(server), await createUser(server)];
  flight = await createFlight(server, await createCourse(server), [golfer, partner], {
    teeTime: TEE_TIME,
  });
});

function uploadFix(user, point, seconds) {
  return postFixes(user, flight, [createFixAt(point, seconds)], { needsPace: true }).expect(200);
}

it("sends the tracking phone's position and pace to its partner", async () => {
  const { waitForEvent } = await connectSocket(server, partner);

  const { body } = await uploadFix(golfer, FIRST_TEE, 0);

  expect(await waitForEvent('flight:report')).toMatchObject({
    flightId: flight.id,
    lastFix: { at: TEE_TIME },
    pace: body.pace,
  });
});

it('sends no report for an upload without a new position', async () => {
  await uploadFix(golfer, FIRST_TEE, 0);
  const { waitForEvent } = await connectSocket(server, partner);

  await postFixes(golfer, flight, [], { needsPace: true }).expect(200);
  await uploadFix(golfer, FIRST_FAIRWAY, 60);

  expect((await waitForEvent('flight:report')).lastFix.at).toBe(TEE_TIME + 60_000);
});

it('sends the progress of a hole change before the change is announced', async () => {
  const { body: start } = await uploadFix(golfer, FIRST_TEE, 0);
  const { waitForEvent, events } = await connectSocket(server, partner);
  const [firstHole, secondHole] = buildCourse().holes;
  await uploadFix(golfer, firstHole.greenCentre, 400);

  await uploadFix(golfer, secondHole.tee, 480);

  await waitForEvent('flight:update');
  expect(events.find(({ name }) => name !== 'flight:report')).toMatchObject({
    name: 'flight:progress',
    payload: {
      previousChangeVersion: start.version,
      progress: { holeLogs: [{ holeNumber: 1 }, { holeNumber: 2 }] },
    },
  });
});
