import { MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { FlightRecordService } from '../../src/flights/record/flightRecord.service.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFix, createFlight, getFlight, postFixes } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course, tee, primary, standby, flight, firstFixAt;

beforeAll(async () => {
  course = await createCourse(server);
  tee = course.holes[0].tee;
});

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  primary = await createUser(server);
  standby = await createUser(server);
  firstFixAt = Date.now() - MS_PER_MINUTE;
  flight = await createFlight(server, course, [primary, standby], { teeTime: firstFixAt });
  await postFixes(primary, flight, [createFix(tee, firstFixAt)]).expect(200);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function advanceClock(seconds) {
  vi.setSystemTime(Date.now() + seconds * MS_PER_SECOND);
}

async function pollRole(user, options) {
  const { body } = await postFixes(user, flight, [], options).expect(200);
  return body.deviceRole;
}

describe('primary device', () => {
  it('is one of two devices that post their first fixes concurrently', async () => {
    const users = [await createUser(server), await createUser(server)];
    const newFlight = await createFlight(server, course, users);

    const responses = await Promise.all(
      users.map((user) => postFixes(user, newFlight, [createFix(tee)])),
    );

    expect(responses.map(({ body }) => body.deviceRole).sort()).toEqual(['primary', 'standby']);
  });

  it("drops a standby device's fixes", async () => {
    const { body } = await postFixes(standby, flight, [createFix(tee)]);

    expect(body).toMatchObject({ deviceRole: 'standby', lastFixAt: firstFixAt });
  });

  it("does not recalculate for a standby device's slightly older fix", async () => {
    const recalculateRecord = vi.spyOn(server.app.get(FlightRecordService), 'recalculateRecord');
    await postFixes(primary, flight, [createFix(tee)]).expect(200);

    await postFixes(standby, flight, [createFix(tee, Date.now() - 5 * MS_PER_SECOND)]).expect(200);

    expect(recalculateRecord).not.toHaveBeenCalled();
  });

  it.each([
    [60, 'standby'],
    [61, 'primary'],
  ])('makes a device that polls %d s after the last upload %s', async (seconds, expectedRole) => {
    advanceClock(seconds);

    expect(await pollRole(standby)).toBe(expectedRole);
  });

  it('keeps the role while fixes arrive', async () => {
    advanceClock(45);
    await postFixes(primary, flight, [createFix(tee)]);
    advanceClock(45);

    expect(await pollRole(standby)).toBe('standby');
  });

  it('does not keep the role with empty batches', async () => {
    advanceClock(45);
    await pollRole(primary);
    advanceClock(45);

    expect(await pollRole(standby)).toBe('primary');
  });

  it('sends the detector state to the device that takes over', async () => {
    const { version } = await getFlight(standby, flight);
    advanceClock(61);

    const { body } = await postFixes(standby, flight, [], { version });

    expect(body.update.progress.detector.lastFixAt).toBe(firstFixAt);
  });

  it('returns to a replaced device that delivers the only fixes', async () => {
    const queuedFix = createFix(tee);
    advanceClock(90);
    await pollRole(standby);

    const { body } = await postFixes(primary, flight, [queuedFix, createFix(tee)]);

    expect(body).toMatchObject({ deviceRole: 'primary', lastFixAt: Date.now() });
  });

  it('passes to a device that claims it', async () => {
    await standby.api.put(`/flights/${flight.id}/primary-device`).expect(200);

    expect([await pollRole(primary), await pollRole(standby)]).toEqual(['standby', 'primary']);
  });

  it('is released when its user leaves', async () => {
    await primary.api.post(`/flights/${flight.id}/leave`);

    expect(await pollRole(standby)).toBe('primary');
  });
});

describe('no position', () => {
  it('marks the flight when the primary device has no position', async () => {
    await pollRole(primary, { hasPosition: false });

    expect(await getFlight(course.club.admin, flight)).toMatchObject({
      isPositionUnavailable: true,
      progress: { lastFix: null },
    });
  });

  it('does not mark the flight for a standby device', async () => {
    advanceClock(90);

    await pollRole(standby, { hasPosition: false });

    expect(await getFlight(primary, flight)).toMatchObject({
      isPositionUnavailable: false,
      deviceRole: 'primary',
    });
  });

  it('lets a device with a position take over at once', async () => {
    await pollRole(primary, { hasPosition: false });

    await pollRole(standby);

    expect(await getFlight(standby, flight)).toMatchObject({
      isPositionUnavailable: false,
      deviceRole: 'primary',
    });
  });
});
