import { movePoint } from '@fairpace/domain';
import { chunk, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight, postCommand, postFixes } from '../support/flights.ts';
import { putScore } from '../support/rounds.ts';
import { useTestServer } from '../support/testServer.ts';
import { createTrack, getHoleLogs, START_TIME, toTimestamp } from '../support/tracks.ts';

const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 12, endOnFailure: true };
const PROPERTY_TIMEOUT_MS = 120_000;
const HOLE_NUMBERS = [1, 2, 3, 4];
const FIX_COUNT = HOLE_NUMBERS.length * 24;

const server = useTestServer();

const holeNumber = fc.constantFrom(...HOLE_NUMBERS);
const action = fc.record({
  minute: fc.integer({ min: 1, max: 47 }),
  content: fc.oneof(
    fc.record({ type: fc.constant('score'), holeNumber }),
    fc.record({ type: fc.constant('set_hole'), holeNumber }),
    fc.record({ type: fc.constant('tee_off') }),
  ),
});

/** A phone with one period without GPS, which can be left behind from `stopIndex` on. */
const device = fc.record({
  gapIndex: fc.integer({ min: 1, max: FIX_COUNT }),
  gapLength: fc.nat(30),
  stopIndex: fc.integer({ min: 10, max: 2 * FIX_COUNT }),
  sideMeters: fc.integer({ min: -15, max: 15 }),
  batchSize: fc.integer({ min: 10, max: 50 }),
  actions: fc.uniqueArray(action, { maxLength: 2, selector: ({ minute }) => minute }),
});

/** The device's requests, in the order of its outbox. */
function listRequests(course, settings, deviceIndex) {
  const { gapIndex, gapLength, stopIndex, sideMeters, batchSize, actions } = settings;
  const track = createTrack(course, HOLE_NUMBERS, deviceIndex * 7);
  const fixes = track
    .map((fix, index) => ({
      ...fix,
      ...movePoint(track[Math.min(index, stopIndex)], sideMeters, 90),
    }))
    .filter((_fix, index) => index < gapIndex || index >= gapIndex + gapLength);
  const requests = [
    ...chunk(fixes, batchSize).map((batch) => ({ type: 'fixes', at: batch[0].at, batch })),
    ...actions.map(({ minute, content }) => ({
      ...content,
      at: toTimestamp(minute) + 1 + deviceIndex,
    })),
  ];
  return sortBy(requests, ['at']).map((request) => ({ ...request, deviceIndex }));
}

function sendRequest(user, flight, { deviceIndex, batch, ...request }) {
  if (request.type === 'fixes') return postFixes(user, flight, batch);
  if (request.type !== 'score') return postCommand(user, flight, request);
  const edit = { strokes: 5, editedAt: request.at };
  return putScore(user, flight.rounds[deviceIndex], request.holeNumber, edit);
}

/** Takes the next request from the queue that `choices` names, while both have one. */
function interleaveRequests([first, second], choices) {
  const queues = [[...first], [...second]];
  const chosen = choices.flatMap((isFirst) => queues[isFirst ? 0 : 1].splice(0, 1));
  return [...chosen, ...queues.flat()];
}

it(
  "gives the same hole log for any arrival order of two devices' inputs",
  { timeout: PROPERTY_TIMEOUT_MS },
  async () => {
    const course = await createCourse(server);
    const users = [await createUser(server), await createUser(server)];

    async function playRequests(requests) {
      const flight = await createFlight(server, course, users, { teeTime: START_TIME });
      for (const request of requests)
        await sendRequest(users[request.deviceIndex], flight, request).expect(200);
      return getHoleLogs(users[0], flight);
    }

    const choices = fc.array(fc.boolean(), { minLength: 12, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(fc.tuple(device, device), choices, async (devices, randomChoices) => {
        const queues = devices.map((settings, index) => listRequests(course, settings, index));

        const expectedLogs = await playRequests(queues.flat());

        expect(await playRequests(queues.toReversed().flat())).toEqual(expectedLogs);
        expect(await playRequests(interleaveRequests(queues, randomChoices))).toEqual(expectedLogs);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
