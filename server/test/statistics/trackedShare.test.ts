import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { flights } from '../../src/database/schema/index.ts';
import { createLondonCourse } from '../support/courses.ts';
import {
  createPastFlights,
  FIRST_TEE_TIME,
  getStatistics,
  useNineHoleCourse,
} from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const course = useNineHoleCourse(server);

describe('hole statistics', () => {
  it('leave the time behind groups without a phone out of playing, and give the share tracked', async () => {
    const pairs = range(5).flatMap((dayIndex) => {
      const teeTime = FIRST_TEE_TIME + dayIndex * MS_PER_DAY;
      return [{ teeTime }, { teeTime: teeTime + 30 * MS_PER_MINUTE, extraMinutes: { 1: 4 } }];
    });
    await createPastFlights(server, course, pairs);

    const { holes, trackedPercent } = await getStatistics(course, 'holes');

    expect(trackedPercent).toBe(50);
    expect(holes[0]).toMatchObject({
      flightCount: 10,
      meanMinutes: 16,
      attributedFlightCount: 5,
      meanPlayingMinutes: 14,
    });
  });

  it('include the flights of a course that shares the nine', async () => {
    const linkedCourse = await createLondonCourse(server, course.club, {
      holeCount: 9,
      nines: course.nines,
    });
    await createPastFlights(server, linkedCourse, [{}]);

    expect((await getStatistics(course, 'holes')).holes[0].flightCount).toBe(1);
  });

  it.each([
    [
      'that neither GPS nor staff placed',
      () => ({ placement: 'none', createdByUserId: course.club.admin.id }),
    ],
    ['that staff removed', () => ({ removalReason: 'removed' })],
  ])('leave out a flight %s', async (_description, getChanges) => {
    const [flight] = await createPastFlights(server, course, [{}]);
    await server.database.update(flights).set(getChanges()).where(eq(flights.id, flight.id));

    const { flightCount, holes } = await getStatistics(course, 'holes');

    expect([flightCount, holes[0].flightCount]).toEqual([0, 0]);
  });
});
