import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight, getFlight, postFixes } from '../support/flights.ts';
import {
  acknowledgeMessage,
  createEventFlight,
  createFlightWithMarshal,
  listMessages,
} from '../support/messages.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function suspendPlay({ marshal, course }, id = randomUUID(), scope = undefined) {
  return marshal.api
    .post(`/courses/${course.id}/suspensions`)
    .send({ id, reason: 'Lightning', scope });
}

function resumePlay({ marshal, course, suspension }) {
  return marshal.api.post(`/courses/${course.id}/suspensions/${suspension.id}/end`);
}

function acknowledgeSuspension({ golfer, flight, suspension }) {
  return golfer.api
    .post(`/flights/${flight.id}/suspensions/${suspension.id}/acknowledgement`)
    .send({});
}

async function getAcknowledgements({ marshal, course, suspension }) {
  const path = `/courses/${course.id}/suspensions/${suspension.id}/acknowledgements`;
  const { body } = await marshal.api.get(path).expect(200);
  return body;
}

async function createSuspendedFlight() {
  const fixture = await createFlightWithMarshal(server);
  const { body: suspension } = await suspendPlay(fixture).expect(200);
  return { ...fixture, suspension };
}

describe('suspending play', () => {
  it('notifies players, staff and the organiser', async () => {
    const fixture = await createFlightWithMarshal(server);
    const { organiser } = await createEventFlight(server, fixture.course);
    const users = [fixture.golfer, fixture.marshal, organiser];
    const connections = await Promise.all(users.map((user) => connectSocket(server, user)));

    await suspendPlay(fixture).expect(200);

    const events = await Promise.all(
      connections.map((connection) => connection.waitForEvent('course:update')),
    );
    expect(events).toMatchObject(
      Array(3).fill({ change: 'suspension', suspension: { reason: 'Lightning', endedAt: null } }),
    );
  });

  it("shows in the golfer's flight", async () => {
    const { golfer, flight } = await createSuspendedFlight();

    const { suspensions } = await getFlight(golfer, flight);

    expect(suspensions).toMatchObject([{ reason: 'Lightning', endedAt: null }]);
  });

  it('reaches a phone without a socket through POST /fixes', async () => {
    const { golfer, flight } = await createSuspendedFlight();

    const { body } = await postFixes(golfer, flight, []);

    expect(body.messages).toMatchObject([{ body: 'Play is suspended: Lightning' }]);
  });

  it('accepts one of two concurrent suspensions', async () => {
    const fixture = await createFlightWithMarshal(server);

    const responses = await Promise.all([suspendPlay(fixture), suspendPlay(fixture)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listMessages(fixture.golfer, fixture.flight)).toHaveLength(1);
  });

  it('does not suspend again when the request is repeated after play resumed', async () => {
    const fixture = await createSuspendedFlight();
    const { body: endedSuspension } = await resumePlay(fixture);

    await suspendPlay(fixture, fixture.suspension.id).expect(200, endedSuspension);

    expect((await getFlight(fixture.golfer, fixture.flight)).suspensions).toMatchObject([
      endedSuspension,
    ]);
  });

  it("is forbidden to another club's marshal", async () => {
    const { course } = await createFlightWithMarshal(server);
    const { marshal } = await createFlightWithMarshal(server);

    const { status } = await suspendPlay({ marshal, course });

    expect(status).toBe(403);
  });
});

describe('resuming play', () => {
  it('tells each flight once when the request is repeated', async () => {
    const fixture = await createSuspendedFlight();
    const { body: endedSuspension } = await resumePlay(fixture);

    await resumePlay(fixture).expect(200, endedSuspension);

    expect(await listMessages(fixture.golfer, fixture.flight)).toMatchObject([
      { template: 'play_suspended' },
      { template: 'play_resumed' },
    ]);
  });

  it('leaves a later suspension active when the request is repeated', async () => {
    const fixture = await createSuspendedFlight();
    await resumePlay(fixture);
    await suspendPlay(fixture);

    await resumePlay(fixture).expect(200);

    const { suspensions } = await getFlight(fixture.golfer, fixture.flight);
    expect(suspensions).toMatchObject([{ endedAt: expect.any(Number) }, { endedAt: null }]);
  });

  it("does not end another course's suspension", async () => {
    const { golfer, flight, suspension } = await createSuspendedFlight();
    const { marshal, course } = await createFlightWithMarshal(server);

    await resumePlay({ marshal, course, suspension }).expect(404);

    expect((await getFlight(golfer, flight)).suspensions).toMatchObject([{ endedAt: null }]);
  });
});

describe('acknowledgements', () => {
  it('list the flights that have not acknowledged, with or without a phone', async () => {
    const fixture = await createSuspendedFlight();
    await createFlight(server, fixture.course, ['Lee Novak']);

    expect(await getAcknowledgements(fixture)).toMatchObject({
      acknowledgedFlightCount: 0,
      unacknowledgedFlights: [
        { playerNames: ['Alex Moreau', 'Pat Reyes'], currentHole: 2, hasPhone: true },
        { playerNames: ['Lee Novak'], status: 'waiting', hasPhone: false },
      ],
    });
  });

  it.each([
    ['is due in two hours', 2],
    ['has had the time to finish', -6],
  ])('leave out a group without a phone that %s', async (_description, hours) => {
    const fixture = await createSuspendedFlight();
    const teeTime = Date.now() + hours * MS_PER_HOUR;
    await createFlight(server, fixture.course, ['Lee Novak'], { teeTime });

    expect((await getAcknowledgements(fixture)).unacknowledgedFlights).toHaveLength(1);
  });

  it('count a repeated acknowledgement once and acknowledge the message', async () => {
    const fixture = await createSuspendedFlight();
    await acknowledgeSuspension(fixture);

    await acknowledgeSuspension(fixture).expect(204);

    expect(await getAcknowledgements(fixture)).toMatchObject({
      acknowledgedFlightCount: 1,
      unacknowledgedFlights: [],
    });
    expect(await listMessages(fixture.golfer, fixture.flight)).toMatchObject([
      { ackAt: expect.any(Number) },
    ]);
  });

  it('count an acknowledgement of the message', async () => {
    const fixture = await createSuspendedFlight();
    const [message] = await listMessages(fixture.golfer, fixture.flight);

    await acknowledgeMessage(fixture.golfer, fixture.flight, message);

    expect((await getAcknowledgements(fixture)).unacknowledgedFlights).toEqual([]);
  });

  it('count a flight that was created during the suspension', async () => {
    const fixture = await createSuspendedFlight();
    const golfer = await createUser(server);
    const flight = await createFlight(server, fixture.course, [golfer]);

    await acknowledgeSuspension({ ...fixture, golfer, flight }).expect(204);

    expect((await getAcknowledgements(fixture)).acknowledgedFlightCount).toBe(1);
  });

  it("reject another course's suspension", async () => {
    const { suspension } = await createSuspendedFlight();
    const { golfer, flight } = await createFlightWithMarshal(server);

    const { status } = await acknowledgeSuspension({ golfer, flight, suspension });

    expect(status).toBe(404);
  });
});

describe('a club with several courses', () => {
  /** `other` plays another course of the club, on which `isNineShared` puts the first one's back nine. */
  async function createTwoCourses({ isNineShared }) {
    const fixture = await createFlightWithMarshal(server);
    const nines = isNineShared ? [fixture.course.nines[1]] : [];
    const course = await createCourse(server, fixture.course.club, { nines });
    const golfer = await createUser(server);
    const flight = await createFlight(server, course, [golfer]);
    return { fixture, other: { ...fixture, course, golfer, flight } };
  }

  async function listSuspensions({ golfer, flight }) {
    return (await getFlight(golfer, flight)).suspensions;
  }

  it('tells the flights of every course by default', async () => {
    const { fixture, other } = await createTwoCourses({ isNineShared: false });

    const { body: suspension } = await suspendPlay(fixture).expect(200);

    const { body } = await postFixes(other.golfer, other.flight, []);
    expect(body.messages).toMatchObject([{ broadcastId: suspension.id }]);
    expect(await listSuspensions(other)).toMatchObject([{ id: suspension.id, endedAt: null }]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'limited to a course, covers one that shares a nine: %s',
    async (isNineShared, expectedCount) => {
      const { fixture, other } = await createTwoCourses({ isNineShared });

      await suspendPlay(fixture, randomUUID(), 'course').expect(200);

      expect(await listSuspensions(other)).toHaveLength(expectedCount);
    },
  );

  it('resumes every course from any of them', async () => {
    const { fixture, other } = await createTwoCourses({ isNineShared: false });
    const { body: suspension } = await suspendPlay(fixture);

    await resumePlay({ ...other, suspension }).expect(200);

    expect(await listSuspensions(fixture)).toMatchObject([{ endedAt: expect.any(Number) }]);
  });

  it('lists each unacknowledged flight of the club once', async () => {
    const { fixture } = await createTwoCourses({ isNineShared: true });
    const { body: suspension } = await suspendPlay(fixture);

    const { unacknowledgedFlights } = await getAcknowledgements({ ...fixture, suspension });

    expect(unacknowledgedFlights).toHaveLength(2);
  });
});
