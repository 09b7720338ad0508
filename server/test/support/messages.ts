import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';

import { createStaff, createUser } from './accounts.ts';
import { createCourse } from './courses.ts';
import { createEvent } from './events.ts';
import { createFlight } from './flights.ts';

/** A course with a marshal, and a golfer's flight that is playing hole 2. */
export async function createFlightWithMarshal(server, courseOverrides) {
  const course = await createCourse(server, undefined, courseOverrides);
  const marshal = await createStaff(server, course.club, 'marshal');
  const golfer = await createUser(server);
  const flight = await createFlight(server, course, [golfer, 'Pat Reyes'], {
    holeLogs: [
      { holeNumber: 1, enteredAt: Date.now() - 18 * MS_PER_MINUTE },
      { holeNumber: 2, enteredAt: Date.now() - 3 * MS_PER_MINUTE },
    ],
  });
  return { course, marshal, golfer, flight };
}

/** A waiting flight of an event that is live today on `course`. */
export async function createEventFlight(server, course) {
  const event = await createEvent(server, { course });
  const eventFlight = await createFlight(server, course, ['Lee Novak'], { eventId: event.id });
  return { organiser: event.organiser, event, eventFlight };
}

export function sendMessage(staff, flight, overrides = {}) {
  return staff.api
    .post(`/flights/${flight.id}/messages`)
    .send({ id: randomUUID(), body: 'Please close the gap', ...overrides });
}

export function acknowledgeMessage(golfer, flight, message, request = {}) {
  return golfer.api
    .post(`/flights/${flight.id}/messages/${message.id}/acknowledgement`)
    .send(request);
}

export async function listMessages(user, flight) {
  const { body } = await user.api.get(`/flights/${flight.id}/messages`).expect(200);
  return body;
}

export async function listInterventions(staff, flight) {
  const { body } = await staff.api.get(`/flights/${flight.id}/interventions`).expect(200);
  return body;
}
