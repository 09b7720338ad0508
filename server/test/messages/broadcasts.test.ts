import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import {
  createEventFlight,
  createFlightWithMarshal,
  listInterventions,
  listMessages,
} from '../support/messages.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function sendBroadcast(user, scopePath, id = randomUUID()) {
  return user.api.post(`${scopePath}/broadcasts`).send({ id, body: 'Buggies on paths only' });
}

describe('a broadcast', () => {
  it("reaches the course's players and is not an intervention", async () => {
    const { course, marshal, golfer, flight } = await createFlightWithMarshal(server);
    const connection = await connectSocket(server, golfer);

    await sendBroadcast(marshal, `/courses/${course.id}`).expect(200, { flightCount: 1 });

    const { message } = await connection.waitForEvent('message:new');
    expect(message.body).toBe('Buggies on paths only');
    expect(await listInterventions(marshal, flight)).toEqual([]);
  });

  it.each([
    { status: 'waiting', hasStarted: false, messageCount: 1 },
    { status: 'abandoned', hasStarted: true, messageCount: 1 },
    { status: 'abandoned', hasStarted: false, messageCount: 0 },
    { status: 'finished', hasStarted: true, messageCount: 0 },
  ])(
    'sends $messageCount messages to a flight with status $status, hasStarted $hasStarted',
    async ({ status, hasStarted, messageCount }) => {
      const { course, marshal } = await createFlightWithMarshal(server);
      const holeLogs = hasStarted ? [{ holeNumber: 1, enteredAt: Date.now() - MS_PER_MINUTE }] : [];
      const flight = await createFlight(server, course, ['Lee'], {
        holeLogs,
        progress: { status },
      });

      await sendBroadcast(marshal, `/courses/${course.id}`);

      expect(await listMessages(marshal, flight)).toHaveLength(messageCount);
    },
  );

  it('is sent once when the request is repeated', async () => {
    const { course, marshal, flight } = await createFlightWithMarshal(server);
    const id = randomUUID();
    await sendBroadcast(marshal, `/courses/${course.id}`, id);

    await sendBroadcast(marshal, `/courses/${course.id}`, id).expect(200, { flightCount: 1 });

    expect(await listMessages(marshal, flight)).toHaveLength(1);
  });

  it('does not count a group without a phone', async () => {
    const { course, marshal } = await createFlightWithMarshal(server);
    await createFlight(server, course, ['Lee']);

    const { body } = await sendBroadcast(marshal, `/courses/${course.id}`);

    expect(body).toEqual({ flightCount: 1 });
  });

  it('reports no flights on an empty course', async () => {
    const course = await createCourse(server);

    const { body } = await sendBroadcast(course.club.admin, `/courses/${course.id}`);

    expect(body).toEqual({ flightCount: 0 });
  });

  it("goes from an organiser to the event's flights only", async () => {
    const { course, marshal, flight } = await createFlightWithMarshal(server);
    const { organiser, event, eventFlight } = await createEventFlight(server, course);

    await sendBroadcast(organiser, `/events/${event.id}`).expect(200);

    expect(await listMessages(marshal, eventFlight)).toMatchObject([{ senderRole: 'organiser' }]);
    expect(await listMessages(marshal, flight)).toEqual([]);
  });

  it('cannot go from an organiser to the whole course', async () => {
    const { course } = await createFlightWithMarshal(server);
    const { organiser } = await createEventFlight(server, course);

    const { status } = await sendBroadcast(organiser, `/courses/${course.id}`);

    expect(status).toBe(403);
  });
});
