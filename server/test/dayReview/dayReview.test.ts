import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { holeLogs } from '../../src/database/schema/index.ts';
import { HoleTimesService } from '../../src/flights/holeTimes/holeTimes.service.ts';
import { createUser } from '../support/accounts.ts';
import { createLondonCourse } from '../support/courses.ts';
import { createFix, createFlight, postFixes } from '../support/flights.ts';
import { addBooking, createPlayingFlight, getTimeAgo, useFixedClock } from '../support/pace.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

const TODAY = '2127-06-12';

/** The slow flight takes 30 minutes on hole 1, and the golfer's flight waits 13 behind it. */
async function createQueue() {
  const course = await createLondonCourse(server);
  const golfer = await createUser(server);
  const slow = await createPlayingFlight(server, course, ['Pat Reyes'], [40, 10]);
  await addBooking(server, slow);
  const waiting = await createPlayingFlight(server, course, [golfer], [30, 3]);
  return { course, golfer, slow, waiting };
}

async function getDay(course, path = '') {
  const url = `/courses/${course.id}/days/${TODAY}${path}`;
  return (await course.club.admin.api.get(url).expect(200)).body;
}

describe('GET /courses/:courseId/days/:date', () => {
  it('says on which holes each flight was slow or waited, and behind whom', async () => {
    const { course, slow } = await createQueue();

    expect((await getDay(course)).flights).toMatchObject([
      { playerNames: ['Pat Reyes'], holes: [{ state: 'slow', deltaMin: 16 }, {}] },
      {
        holes: [{ state: 'waiting' }, {}],
        explanation: {
          waits: [{ causeType: 'flight', flightId: slow.id, minutes: 13, holeLabels: ['1'] }],
        },
      },
    ]);
  });

  it('estimates a group without a phone, and explains nothing about it', async () => {
    const course = await createLondonCourse(server);
    await createFlight(server, course, ['Lee Novak'], { teeTime: getTimeAgo(20) });

    expect((await getDay(course)).flights).toMatchObject([
      { holes: [{ state: 'estimated' }, { state: 'estimated' }], explanation: null },
    ]);
  });

  it('lists the clock change of its date', async () => {
    const course = await createLondonCourse(server);

    const { body } = await course.club.admin.api.get(`/courses/${course.id}/days/2026-03-29`);

    expect(body.clockChanges).toEqual([
      { at: Date.UTC(2026, 2, 29, 1), previousUtcOffsetMinutes: 0, utcOffsetMinutes: 60 },
    ]);
  });

  it('keeps the waiting that an earlier release stored, and finds its cause', async () => {
    const { course, slow, waiting } = await createQueue();
    await server.app.get(HoleTimesService).storeHoleTimes();
    await server.database
      .update(holeLogs)
      .set({ isSlow: false })
      .where(eq(holeLogs.flightId, slow.id));
    await server.database
      .update(holeLogs)
      .set({ waitMinutes: 11, waitCause: null })
      .where(eq(holeLogs.flightId, waiting.id));

    const { flights } = await getDay(course);

    expect(flights[1].explanation.waits).toMatchObject([{ flightId: slow.id, minutes: 11 }]);
  });
});

describe('GET /courses/:courseId/days/:date/tracks', () => {
  it('has one position a minute, and none after the golfer deleted their data', async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    const flight = await createFlight(server, course, [golfer], { teeTime: getTimeAgo(2) });
    const fixes = [2, 1.5, 1].map((minutes) => createFix(course.holes[0].tee, getTimeAgo(minutes)));
    await postFixes(golfer, flight, fixes).expect(200);
    const tracks = await getDay(course, '/tracks');

    await golfer.api.post('/me/deletion').send({});

    expect(tracks).toMatchObject([
      { flightId: flight.id, times: [expect.any(Number), getTimeAgo(1)] },
    ]);
    expect(await getDay(course, '/tracks')).toEqual([]);
  });
});

describe('GET /flights/:flightId/delay', () => {
  it('explains the waiting without identifying the slow flight', async () => {
    const { golfer, waiting } = await createQueue();

    const { body } = await golfer.api.get(`/flights/${waiting.id}/delay`).expect(200);

    expect(body.explanation.waits).toEqual([
      { causeType: 'flight', minutes: 13, holeLabels: ['1'] },
    ]);
  });
});
