import { MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import { FlightProgressService } from '../../src/flights/record/flightProgress.service.ts';
import { createStaff, createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEvent } from '../support/events.ts';
import { createFix, createFlight, getFlight, postCommand, postFixes } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const TEE_TIME = Date.now() - 30 * MS_PER_MINUTE;
let course, marshal, golfer, flight;

beforeAll(async () => {
  course = await createCourse(server);
  marshal = await createStaff(server, course.club, 'marshal');
});

beforeEach(async () => {
  golfer = await createUser(server);
  flight = await createFlight(server, course, [golfer], { teeTime: TEE_TIME, holeCount: 9 });
});

async function getStatusAfterJob(checkedFlight = flight) {
  await server.app.get(FlightProgressService).abandonInactiveFlights();
  return (await getFlight(marshal, checkedFlight)).progress.status;
}

it.each([
  [21, 'abandoned'],
  [18, 'playing'],
])('leaves a flight whose last fix is %d minutes old %s', async (minutes, expectedStatus) => {
  await postFixes(golfer, flight, [
    createFix(course.holes[0].tee, Date.now() - minutes * MS_PER_MINUTE),
  ]);

  expect(await getStatusAfterJob()).toBe(expectedStatus);
});

it('keeps a flight without a position after 30 minutes', async () => {
  await postCommand(golfer, flight, { type: 'tee_off', at: TEE_TIME });

  expect(await getStatusAfterJob()).toBe('playing');
});

it.each([
  ['live', 'abandoned'],
  ['draft', 'waiting'],
])(
  'leaves a flight of a %s event %s 3 hours after its tee time',
  async (status, expectedStatus) => {
    const event = await createEvent(server, { course, status });
    const eventFlight = await createFlight(server, course, [golfer], {
      eventId: event.id,
      teeTime: Date.now() - 3 * MS_PER_HOUR,
    });

    expect(await getStatusAfterJob(eventFlight)).toBe(expectedStatus);
  },
);

it.each([
  [3, 'waiting'],
  [33, 'abandoned'],
])(
  'leaves a group without a phone, %d hours after its tee time, %s',
  async (hours, expectedStatus) => {
    const group = await createFlight(server, course, ['Kim'], {
      teeTime: Date.now() - hours * MS_PER_HOUR,
    });

    expect(await getStatusAfterJob(group)).toBe(expectedStatus);
  },
);
