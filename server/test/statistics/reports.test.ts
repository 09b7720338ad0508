import { describe, expect, it } from 'vitest';

import { statisticsTableSchema } from '../../src/statistics/statistics.schemas.ts';
import { createClub } from '../support/accounts.ts';
import {
  ABANDONED_ON_HOLE_3,
  createNineHoleCourse,
  createPastFlights,
  createQueuedFlights,
  FIRST_TEE_TIME,
  getStatistics,
  requestStatistics,
  useNineHoleCourse,
} from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const course = useNineHoleCourse(server);

describe('the date range', () => {
  it('covers all 25 local hours of the day on which daylight saving ends', async () => {
    const teeTimes = ['24T22:59', '24T23:00', '25T23:59', '26T00:00'].map((time) =>
      Date.parse(`2026-10-${time}Z`),
    );
    await createPastFlights(
      server,
      course,
      teeTimes.map((teeTime) => ({ teeTime })),
    );

    const { flights } = await getStatistics(course, 'flights', {
      from: '2026-10-25',
      to: '2026-10-25',
    });

    expect(flights).toMatchObject([
      { teeTime: teeTimes[2], utcOffsetMinutes: 0 },
      { teeTime: teeTimes[1], utcOffsetMinutes: 60 },
    ]);
  });

  it('defaults to 30 days', async () => {
    const { range } = await getStatistics(course, 'holes', { from: undefined, to: '2026-06-12' });

    expect(range).toEqual({ from: '2026-05-14', to: '2026-06-12' });
  });

  it.each(['2026-07-01', '2025-06-29'])('is rejected from %s to 2026-06-30', async (from) => {
    const { body } = await requestStatistics(course, 'holes', { from }).expect(400);

    expect(body).toMatchObject({ code: 'invalid_date_range', params: { limitDays: 366 } });
  });
});

describe('past flights', () => {
  it('list finished and abandoned flights, latest first', async () => {
    await createPastFlights(server, course, [
      { players: ['Pat Reyes', 'Lee Novak'], extraMinutes: { 1: -3 } },
      ABANDONED_ON_HOLE_3,
      { playedHoleCount: 0, progress: { status: 'abandoned' } },
    ]);

    const { flights } = await getStatistics(course, 'flights');

    expect(flights).toMatchObject([
      { isAbandoned: true, completedHoleCount: 2, totalMinutes: 31, deltaMin: 0 },
      {
        playerNames: ['Pat Reyes', 'Lee Novak'],
        isAbandoned: false,
        totalMinutes: 123,
        deltaMin: -3,
      },
    ]);
  });

  it.each([
    [
      'the hole on which a flight stopped early',
      { extraMinutes: { 9: -13 }, logOverrides: { 9: { isEstimated: true } } },
    ],
    [
      'a hole that a manual change bypassed',
      {
        extraMinutes: { 1: -13 },
        logOverrides: { 1: { isEstimated: true }, 2: { source: 'manual' } },
      },
    ],
  ])('gain no time on %s', async (_description, options) => {
    await createPastFlights(server, course, [options]);

    const { flights } = await getStatistics(course, 'flights');

    expect(flights[0].deltaMin).toBe(0);
  });

  it('are paged without loss or repetition when tee times are equal', async () => {
    await createPastFlights(server, course, Array(52).fill({ teeTime: FIRST_TEE_TIME }));

    const firstPage = await getStatistics(course, 'flights');
    const secondPage = await getStatistics(course, 'flights', { cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ flights: [{}, {}], nextCursor: null });
    expect(new Set([...firstPage.flights, ...secondPage.flights].map(({ id }) => id)).size).toBe(
      52,
    );
  });
});

describe('the CSV export', () => {
  it('holds the figures of each table', async () => {
    await createQueuedFlights(server, course);

    const firstRows = {};
    for (const table of statisticsTableSchema.options) {
      const { text } = await requestStatistics(course, `exports/${table}`).expect(200);
      firstRows[table] = text.split('\r\n')[1];
    }

    expect(firstRows).toEqual({
      holes: '1,4,10,19,17.5,1.5,14,3.5,2,5,14,',
      'heat-map': '9:00,1,10,5',
      'round-times': '130,140,10',
      days: '2026-06-01,2,,,,',
      'late-starts': '9:00,10,0,0,0',
      interventions: 'Message,0,',
      'tee-intervals': '7,68,212.35,78.8',
      flights: '2026-06-05 09:10,,Finished,9,9,138,12,3',
    });
  });

  it("escapes a formula in a player's name and keeps a negative delta numeric", async () => {
    await createPastFlights(server, course, [{ players: ['=Zoë'], extraMinutes: { 1: -2.5 } }]);

    const { text } = await requestStatistics(course, 'exports/flights');

    expect(text).toContain("2026-06-01 09:00,'=Zoë,Finished,9,9,123.5,-2.5,0");
  });

  it('is named after the course, the table and the range', async () => {
    const { headers } = await requestStatistics(course, 'exports/holes');

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition':
        'attachment; filename="heron-lakes-holes-2026-06-01-to-2026-06-30.csv"',
    });
  });
});

describe('isolation', () => {
  it("excludes another course's flights", async () => {
    await createPastFlights(server, course, [{}]);
    await createPastFlights(server, await createNineHoleCourse(server), [{}]);

    expect((await getStatistics(course, 'holes')).flightCount).toBe(1);
  });

  it.each(['holes', 'rounds', 'tee-intervals', 'flights', 'exports/flights'])(
    "forbids %s to another club's admin",
    async (resource) => {
      const { status } = await requestStatistics(
        { ...course, club: await createClub(server) },
        resource,
      );

      expect(status).toBe(403);
    },
  );
});
