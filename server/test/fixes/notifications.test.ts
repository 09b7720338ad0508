import { beforeEach, describe, expect, it } from 'vitest';

import { messages, suspensions } from '../../src/database/schema/index.ts';
import {
  createFixAt,
  createWaitingFlight,
  FIRST_FAIRWAY,
  FIRST_TEE,
  startFlight,
  TEE_TIME,
} from '../support/fixes.ts';
import { postCommand, postFixes } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course, golfer, flight;

beforeEach(async () => {
  ({ course, golfer, flight } = await createWaitingFlight(server));
});

describe('response', () => {
  it('omits the progress when only the position changed', async () => {
    const { version } = await startFlight(golfer, flight);

    const { body } = await postFixes(golfer, flight, [createFixAt(FIRST_FAIRWAY, 60)], { version });

    expect(body).toEqual({
      deviceRole: 'primary',
      version: version + 1,
      serverTime: expect.any(Number),
      lastFixAt: TEE_TIME + 60_000,
      messages: [],
      suspensions: [],
    });
  });

  it('carries the progress after staff changed the hole', async () => {
    const { version } = await startFlight(golfer, flight);
    await postCommand(course.club.admin, flight, { type: 'set_hole', holeNumber: 2 });

    const { body } = await postFixes(golfer, flight, [], { version });

    expect(body.update.progress.holeLogs).toMatchObject([{ holeNumber: 1 }, { holeNumber: 2 }]);
  });

  it('carries unacknowledged staff messages', async () => {
    await server.database.insert(messages).values({
      flightId: flight.id,
      fromUserId: course.club.admin.id,
      senderRole: 'marshal',
      body: 'Please close the gap',
      sentAt: Date.now(),
    });

    const { body } = await postFixes(golfer, flight, []);

    expect(body.messages).toMatchObject([{ body: 'Please close the gap' }]);
  });

  it('carries the suspension that pauses detection', async () => {
    await server.database
      .insert(suspensions)
      .values({ courseId: course.id, reason: 'Lightning', startedAt: TEE_TIME });

    const { body } = await postFixes(golfer, flight, [createFixAt(FIRST_TEE, 30)]);

    expect(body).toMatchObject({
      suspensions: [{ reason: 'Lightning', startedAt: TEE_TIME, endedAt: null }],
      update: { progress: { status: 'waiting' } },
    });
  });
});

describe('flight:update', () => {
  it('sends a position to staff and not to the players', async () => {
    const start = await startFlight(golfer, flight);
    const staffSocket = await connectSocket(server, course.club.admin);
    const golferSocket = await connectSocket(server, golfer);

    const { body } = await postFixes(golfer, flight, [createFixAt(FIRST_FAIRWAY, 60)]);

    const event = await staffSocket.waitForEvent('flight:update', (payload) =>
      payload.flights.some((update) => update.flightId === flight.id),
    );
    expect(event.flights).toContainEqual({
      flightId: flight.id,
      courseId: course.id,
      version: body.version,
      changeVersion: start.version,
      lastFix: { ...FIRST_FAIRWAY, at: TEE_TIME + 60_000 },
      isPositionOnly: true,
    });
    expect(golferSocket.events.filter(({ name }) => name === 'flight:update')).toEqual([]);
  });

  it('sends a hole change to the players', async () => {
    const socket = await connectSocket(server, golfer);

    await startFlight(golfer, flight);

    expect(await socket.waitForEvent('flight:update')).toMatchObject({
      flights: [{ flightId: flight.id, isPositionOnly: false }],
    });
  });
});
