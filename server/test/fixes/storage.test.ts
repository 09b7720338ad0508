import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_DAY, MS_PER_HOUR } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import {
  createFixAt,
  createWaitingFlight,
  FIRST_TEE,
  listStoredSeconds,
  startFlight,
  TEE_TIME,
} from '../support/fixes.ts';
import { createFix, createFlight, postFixes } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course, golfer, flight;

beforeEach(async () => {
  ({ course, golfer, flight } = await createWaitingFlight(server));
});

describe('storage', () => {
  it('keeps the first fix of each 15-second bucket', async () => {
    await postFixes(
      golfer,
      flight,
      [0, 14, 15, 29].map((seconds) => createFixAt(FIRST_TEE, seconds)),
    );

    expect(await listStoredSeconds(server, flight)).toEqual([0, 15]);
  });

  it('stores a repeated batch once', async () => {
    await startFlight(golfer, flight);

    await startFlight(golfer, flight);

    expect(await listStoredSeconds(server, flight)).toEqual([0]);
  });

  it.each([0, -1, 30.1])('drops a fix with accuracy %d', async (accuracyMeters) => {
    await postFixes(golfer, flight, [{ ...createFixAt(FIRST_TEE, 0), accuracyMeters }]).expect(200);

    expect(await listStoredSeconds(server, flight)).toEqual([]);
  });

  it('stores no fix that is far from the course', async () => {
    await startFlight(golfer, flight);

    await postFixes(golfer, flight, [createFixAt(movePoint(FIRST_TEE, 600, 180), 60)]);

    expect(await listStoredSeconds(server, flight)).toEqual([0]);
  });

  it('clamps a future time to now', async () => {
    const { body } = await postFixes(golfer, flight, [
      createFix(FIRST_TEE, Date.now() + MS_PER_HOUR),
    ]);

    expect(body.lastFixAt).toBeLessThanOrEqual(body.serverTime);
  });

  it('stores every fix of concurrent requests for one flight', async () => {
    await Promise.all(
      range(6).map((index) =>
        postFixes(golfer, flight, [createFixAt(FIRST_TEE, index * 15)]).expect(200),
      ),
    );

    expect(await listStoredSeconds(server, flight)).toEqual([0, 15, 30, 45, 60, 75]);
  });

  it('keeps the fixes of concurrent flights apart', async () => {
    const otherGolfer = await createUser(server);
    const otherFlight = await createFlight(server, course, [otherGolfer], { teeTime: TEE_TIME });

    await Promise.all([
      startFlight(golfer, flight),
      postFixes(otherGolfer, otherFlight, [createFixAt(FIRST_TEE, 45)]),
    ]);

    expect([
      await listStoredSeconds(server, flight),
      await listStoredSeconds(server, otherFlight),
    ]).toEqual([[0], [45]]);
  });
});

describe('refusals', () => {
  it('refuses more than 500 fixes', async () => {
    const response = await postFixes(golfer, flight, Array(501).fill(createFixAt(FIRST_TEE, 0)));

    expect(response.body).toMatchObject({
      code: 'invalid_input',
      message: 'Invalid fixes: Expected at most 500 fixes',
    });
  });

  it('writes nothing of a batch with a fix older than 24 hours', async () => {
    const response = await postFixes(golfer, flight, [
      createFixAt(FIRST_TEE, 0),
      createFix(FIRST_TEE, TEE_TIME - MS_PER_DAY),
    ]);

    expect(response.body).toMatchObject({ code: 'input_too_old', params: { limitHours: 24 } });
    expect(await listStoredSeconds(server, flight)).toEqual([]);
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
