import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';

import { generateCode } from '../../src/access/tokens.ts';
import { bookingPlayers, bookings, posters } from '../../src/database/schema/index.ts';
import { createApiClient } from './accounts.ts';
import { createCourse } from './courses.ts';
import { createFlight } from './flights.ts';

/** A booking of Al One and Bea Two in ten minutes, on a new course whose club has a poster. */
export async function createBookedFlight(server, { email = null, ...overrides } = {}) {
  const course = await createCourse(server);
  const flight = await createFlight(server, course, [], {
    teeTime: Date.now() + 10 * MS_PER_MINUTE,
    ...overrides,
  });
  const [flightId, posterCode] = [flight.id, generateCode()];
  await server.database.insert(posters).values({ clubId: course.club.id, code: posterCode });
  await server.database.insert(bookings).values({ flightId });
  await server.database.insert(bookingPlayers).values([
    { flightId, sequenceIndex: 0, name: 'Al One', handicap: 8 },
    { flightId, sequenceIndex: 1, name: 'Bea Two', handicap: 20, email },
  ]);
  const start = { courseId: course.id, teeTime: flight.teeTime, startHole: 1 };
  return { ...flight, course, posterCode, start };
}

export function postGuestSession(server, body) {
  return server.api.post('/auth/guest').send({ requestKey: randomUUID(), ...body });
}

export async function createGuest(server, body) {
  const { token, user } = (await postGuestSession(server, body).expect(200)).body;
  return { ...user, token, api: createApiClient(server, token) };
}
