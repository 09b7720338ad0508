import { MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createStaff, createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEvent } from '../support/events.ts';
import { createFix, createFlight, postCommand, postFixes } from '../support/flights.ts';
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

function putStartTime(user, startedAt) {
  return user.api.put(`/flights/${flight.id}/start-time`).send({ startedAt });
}

describe('commands', () => {
  it('starts the clock at the recorded time of tee_off', async () => {
    const { body } = await postCommand(golfer, flight, { type: 'tee_off', at: TEE_TIME + 5 });

    expect(body.progress).toMatchObject({
      status: 'playing',
      holeLogs: [{ enteredAt: TEE_TIME + 5 }],
    });
  });

  it('lets a marshal set the hole', async () => {
    const { body } = await postCommand(marshal, flight, { type: 'set_hole', holeNumber: 3 });

    expect(body.progress.holeLogs.at(-1)).toMatchObject({ holeNumber: 3, source: 'manual' });
  });

  it('writes nothing for a repeated command', async () => {
    const command = { type: 'set_hole', holeNumber: 2, at: TEE_TIME + MS_PER_MINUTE };
    await postCommand(golfer, flight, command);
    const { body: before } = await postCommand(marshal, flight, {
      type: 'set_hole',
      holeNumber: 1,
    });

    const { body } = await postCommand(golfer, flight, command);

    expect(body).toMatchObject({ version: before.version, progress: before.progress });
  });

  it('refuses a hole that the flight does not play', async () => {
    const { body } = await postCommand(golfer, flight, { type: 'set_hole', holeNumber: 10 });

    expect(body).toMatchObject({ code: 'invalid_input', params: { path: 'holeNumber' } });
  });

  it('refuses a user outside the flight', async () => {
    expect((await postCommand(await createUser(server), flight, { type: 'finish' })).status).toBe(
      403,
    );
  });

  it('resumes a finished flight', async () => {
    await postCommand(golfer, flight, { type: 'tee_off' });
    await postCommand(golfer, flight, { type: 'finish' });

    const { body } = await postCommand(golfer, flight, { type: 'resume' });

    expect(body.progress).toMatchObject({ status: 'playing', finishedAt: null });
  });

  it('refuses to resume while the player is in another flight', async () => {
    await postCommand(golfer, flight, { type: 'finish' });
    await createFlight(server, course, [golfer]);

    expect((await postCommand(golfer, flight, { type: 'resume' })).body.code).toBe(
      'already_in_flight',
    );
  });

  it('refuses to resume a flight of an earlier day', async () => {
    const oldFlight = await createFlight(server, course, ['Kim'], {
      teeTime: TEE_TIME - 25 * MS_PER_HOUR,
      progress: { status: 'finished' },
    });

    expect((await postCommand(marshal, oldFlight, { type: 'resume' })).body.code).toBe(
      'flight_ended',
    );
  });
});

describe('start time correction', () => {
  it('changes the delta', async () => {
    await postCommand(golfer, flight, { type: 'tee_off', at: TEE_TIME });

    const { body } = await putStartTime(marshal, Date.now() - 5 * MS_PER_MINUTE);

    expect(body.pace).toMatchObject({ deltaMin: 0, paceStatus: 'ok' });
  });

  it('refuses a time after the end of the first hole', async () => {
    const at = TEE_TIME + 10 * MS_PER_MINUTE;
    await postCommand(golfer, flight, { type: 'set_hole', holeNumber: 2, at });

    expect((await putStartTime(marshal, at + 1)).body).toMatchObject({
      code: 'invalid_start_time',
      params: { latest: at },
    });
  });

  it('refuses a player', async () => {
    expect((await putStartTime(golfer, TEE_TIME)).status).toBe(403);
  });
});

describe('a flight of a draft event', () => {
  beforeEach(async () => {
    const event = await createEvent(server, { course, status: 'draft' });
    flight = await createFlight(server, course, [golfer], { eventId: event.id, teeTime: TEE_TIME });
  });

  it('refuses commands', async () => {
    expect((await postCommand(golfer, flight, { type: 'tee_off' })).body.code).toBe(
      'flight_not_live',
    );
  });

  it('ignores fixes', async () => {
    expect(
      (await postFixes(golfer, flight, [createFix(course.holes[0].tee)])).body.lastFixAt,
    ).toBeNull();
  });
});
