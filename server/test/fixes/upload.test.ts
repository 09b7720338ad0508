import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { fixes, flights, messages, suspensions } from '../../src/database/schema/index.ts';
import { FixesService } from '../../src/fixes/fixes.service.ts';
import { FlightProgressService } from '../../src/flights/flightProgress.service.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFix, createFlight, getFlight, postCommand, postFixes } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const TEE_TIME = (Math.floor(Date.now() / MS_PER_MINUTE) - 10) * MS_PER_MINUTE;
let course, firstTee, fairway, golfer, flight;

beforeAll(async () => {
  course = await createCourse(server);
  firstTee = course.holes[0].tee;
  fairway = movePoint(firstTee, 150, 0);
});

beforeEach(async () => {
  golfer = await createUser(server);
  flight = await createFlight(server, course, [golfer], { teeTime: TEE_TIME });
});

function createFixAt(point, seconds) {
  return createFix(point, TEE_TIME + seconds * 1000);
}

async function startFlight() {
  const { body } = await postFixes(golfer, flight, [createFixAt(firstTee, 0)]).expect(200);
  return body;
}

async function listStoredSeconds(flightId = flight.id) {
  const rows = await server.database
    .select()
    .from(fixes)
    .where(eq(fixes.flightId, flightId))
    .orderBy(fixes.bucket);
  return rows.map((row) => (row.recordedAt - TEE_TIME) / 1000);
}

describe('detection', () => {
  it('writes a hole log for a fix on the second tee', async () => {
    await startFlight();

    await postFixes(golfer, flight, [createFixAt(movePoint(course.holes[1].tee, 20, 0), 120.007)]);

    expect((await getFlight(golfer, flight)).progress.holeLogs).toMatchObject([
      { holeNumber: 1, enteredAt: TEE_TIME, leftAt: TEE_TIME + 120_007, parTimeMin: 14 },
      { holeNumber: 2, enteredAt: TEE_TIME + 120_007, leftAt: null, source: 'gps' },
    ]);
  });

  it('deletes the hole log of a reverted change', async () => {
    const { greenCentre } = course.holes[0];
    await postFixes(golfer, flight, [
      createFixAt(firstTee, 0),
      createFixAt(course.holes[1].tee, 60),
    ]);

    await postFixes(golfer, flight, [createFixAt(greenCentre, 90), createFixAt(greenCentre, 105)]);

    expect((await getFlight(golfer, flight)).progress.holeLogs).toMatchObject([
      { holeNumber: 1, leftAt: null },
    ]);
  });

  it('sorts a batch by recorded time', async () => {
    const { body } = await postFixes(golfer, flight, [
      createFixAt(fairway, 90),
      createFixAt(firstTee, 30),
    ]);

    expect(body.update.progress.holeLogs).toMatchObject([{ enteredAt: TEE_TIME + 30_000 }]);
  });

  it('stores a fix older than the detector state without changing the hole', async () => {
    await postFixes(golfer, flight, [createFixAt(firstTee, 0), createFixAt(fairway, 120)]);

    const { body } = await postFixes(golfer, flight, [createFixAt(course.holes[1].tee, 60)]);

    expect(body.update.progress.holeLogs).toHaveLength(1);
    expect(await listStoredSeconds()).toEqual([0, 60, 120]);
  });
});

describe('storage', () => {
  it('keeps the first fix of each 15-second bucket', async () => {
    await postFixes(
      golfer,
      flight,
      [0, 14, 15, 29].map((seconds) => createFixAt(firstTee, seconds)),
    );

    expect(await listStoredSeconds()).toEqual([0, 15]);
  });

  it('stores a repeated batch once', async () => {
    await startFlight();

    await startFlight();

    expect(await listStoredSeconds()).toEqual([0]);
  });

  it.each([0, -1, 30.1])('drops a fix with accuracy %d', async (accuracyMeters) => {
    await postFixes(golfer, flight, [{ ...createFixAt(firstTee, 0), accuracyMeters }]).expect(200);

    expect(await listStoredSeconds()).toEqual([]);
  });

  it('stores no fix that is far from the course', async () => {
    await startFlight();

    await postFixes(golfer, flight, [createFixAt(movePoint(firstTee, 600, 180), 60)]);

    expect(await listStoredSeconds()).toEqual([0]);
  });

  it('clamps a future time to now', async () => {
    const { body } = await postFixes(golfer, flight, [
      createFix(firstTee, Date.now() + MS_PER_HOUR),
    ]);

    expect(body.lastFixAt).toBeLessThanOrEqual(body.serverTime);
  });

  it('stores every fix of concurrent requests for one flight', async () => {
    await Promise.all(
      range(6).map((index) =>
        postFixes(golfer, flight, [createFixAt(firstTee, index * 15)]).expect(200),
      ),
    );

    expect(await listStoredSeconds()).toEqual([0, 15, 30, 45, 60, 75]);
  });

  it('keeps the fixes of concurrent flights apart', async () => {
    const otherGolfer = await createUser(server);
    const otherFlight = await createFlight(server, course, [otherGolfer], { teeTime: TEE_TIME });

    await Promise.all([
      startFlight(),
      postFixes(otherGolfer, otherFlight, [createFixAt(firstTee, 45)]),
    ]);

    expect([await listStoredSeconds(), await listStoredSeconds(otherFlight.id)]).toEqual([
      [0],
      [45],
    ]);
  });
});

describe('refusals', () => {
  it('refuses more than 500 fixes', async () => {
    const response = await postFixes(golfer, flight, Array(501).fill(createFixAt(firstTee, 0)));

    expect(response.body).toMatchObject({
      code: 'invalid_input',
      message: 'Invalid fixes: Expected at most 500 fixes',
    });
  });

  it('writes nothing of a batch with a fix older than 24 hours', async () => {
    const response = await postFixes(golfer, flight, [
      createFixAt(firstTee, 0),
      createFix(firstTee, TEE_TIME - MS_PER_DAY),
    ]);

    expect(response.body).toMatchObject({ code: 'input_too_old', params: { limitHours: 24 } });
    expect(await listStoredSeconds()).toEqual([]);
  });

  it('refuses a user who is not a player', async () => {
    const response = await postFixes(course.club.admin, flight, []);

    expect(response.status).toBe(403);
  });

  it('refuses an unknown flight', async () => {
    const response = await postFixes(golfer, { id: randomUUID() }, []);

    expect(response.status).toBe(404);
  });
});

describe('response', () => {
  it('omits the progress when only the position changed', async () => {
    const { version } = await startFlight();

    const { body } = await postFixes(golfer, flight, [createFixAt(fairway, 60)], { version });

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
    const { version } = await startFlight();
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
    const suspendedCourse = await createCourse(server);
    const suspendedFlight = await createFlight(server, suspendedCourse, [golfer], {
      teeTime: TEE_TIME,
    });
    await server.database
      .insert(suspensions)
      .values({ courseId: suspendedCourse.id, reason: 'Lightning', startedAt: TEE_TIME });

    const { body } = await postFixes(golfer, suspendedFlight, [createFixAt(firstTee, 30)]);

    expect(body).toMatchObject({
      suspensions: [{ reason: 'Lightning', startedAt: TEE_TIME, endedAt: null }],
      update: { progress: { status: 'waiting' } },
    });
  });
});

describe('flight:update', () => {
  it('sends a position to staff and not to the players', async () => {
    await startFlight();
    const staffSocket = await connectSocket(server, course.club.admin);
    const golferSocket = await connectSocket(server, golfer);

    const { body } = await postFixes(golfer, flight, [createFixAt(fairway, 60)]);

    const event = await staffSocket.waitForEvent('flight:update', (payload) =>
      payload.flights.some((update) => update.flightId === flight.id),
    );
    expect(event.flights).toContainEqual({
      flightId: flight.id,
      courseId: course.id,
      version: body.version,
      lastFix: { ...fairway, at: TEE_TIME + 60_000 },
      isPositionOnly: true,
    });
    expect(golferSocket.events.filter(({ name }) => name === 'flight:update')).toEqual([]);
  });

  it('sends a hole change to the players', async () => {
    const socket = await connectSocket(server, golfer);

    await startFlight();

    expect(await socket.waitForEvent('flight:update')).toMatchObject({
      flights: [{ flightId: flight.id, isPositionOnly: false }],
    });
  });
});

describe('deletion', () => {
  async function setAge(days) {
    const at = Date.now() - days * MS_PER_DAY;
    await server.database
      .update(fixes)
      .set({ recordedAt: at })
      .where(eq(fixes.flightId, flight.id));
    await server.database.update(flights).set({ teeTime: at }).where(eq(flights.id, flight.id));
  }

  it('deletes positions after 30 days and keeps the hole log', async () => {
    await startFlight();
    await setAge(31);

    await server.app.get(FixesService).deleteExpiredFixes();

    expect(await listStoredSeconds()).toEqual([]);
    expect((await getFlight(golfer, flight)).progress).toMatchObject({
      lastFix: null,
      holeLogs: [{ holeNumber: 1 }],
    });
  });

  it('keeps a fix for 29 days', async () => {
    await startFlight();
    await setAge(29);

    await server.app.get(FixesService).deleteExpiredFixes();

    expect(await listStoredSeconds()).toHaveLength(1);
  });

  it("erases a user's fixes and the flight's last fix", async () => {
    await startFlight();

    await server.app.get(FlightProgressService).erasePositions(golfer.id);

    expect(await listStoredSeconds()).toEqual([]);
    expect(await getFlight(golfer, flight)).toMatchObject({
      deviceRole: 'standby',
      progress: { lastFix: null },
    });
  });
});
