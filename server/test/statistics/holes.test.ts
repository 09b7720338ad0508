import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import {
  ABANDONED_ON_HOLE_3,
  createPastFlights,
  createPastSuspension,
  createQueuedFlights,
  FIRST_TEE_TIME,
  getStatistics,
  useNineHoleCourse,
} from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const course = useNineHoleCourse(server);

describe('hole figures', () => {
  it('split the time into playing and waiting', async () => {
    await createQueuedFlights(server, course);

    const { holes } = await getStatistics(course, 'holes');

    expect(holes[0]).toMatchObject({
      flightCount: 10,
      meanMinutes: 19,
      meanPlayingMinutes: 17.5,
      meanWaitMinutes: 1.5,
      meanParTimeMinutes: 14,
      meanOwnDelayMinutes: 3.5,
    });
  });

  it('rank a slow hole above one with more total delay from waiting', async () => {
    await createQueuedFlights(server, course);

    const { holes } = await getStatistics(course, 'holes');

    expect(holes.map((hole) => hole.bottleneckRank)).toEqual([2, 1, 3, 4, 5, 6, 7, 8, 9]);
  });

  it.each([0, 4])('are null for %d flights', async (flightCount) => {
    await createPastFlights(server, course, Array(flightCount).fill({}));

    const { holes } = await getStatistics(course, 'holes');

    expect(holes).toMatchObject(
      Array(9).fill({ flightCount, meanMinutes: null, bottleneckRank: null }),
    );
  });

  it('keep the par time that applied after it is edited', async () => {
    await createPastFlights(server, course, Array(5).fill({ extraMinutes: { 1: 2 } }));

    await course.club.admin.api
      .put(`/courses/${course.id}/par-times`)
      .send({ parTimes: [{ holeNumber: 1, parTimeMin: 20 }] });

    const { holes } = await getStatistics(course, 'holes');
    expect(holes[0]).toMatchObject({
      parTimeMin: 20,
      meanParTimeMinutes: 14,
      meanOwnDelayMinutes: 2,
    });
  });

  it.each([{ source: 'skipped' }, { isEstimated: true }])(
    'exclude a hole log with %o',
    async (overrides) => {
      const excludedFlight = { extraMinutes: { 2: -16 }, logOverrides: { 2: overrides } };
      await createPastFlights(server, course, [excludedFlight, ...Array(5).fill({})]);

      const { holes } = await getStatistics(course, 'holes');

      expect(holes[1]).toMatchObject({ flightCount: 5, meanMinutes: 17 });
    },
  );

  it('exclude suspended time', async () => {
    await createPastSuspension(server, course, 5, 35);
    await createPastFlights(server, course, [{ extraMinutes: { 1: 35 } }, ...Array(4).fill({})]);

    const { holes } = await getStatistics(course, 'holes');

    expect(holes[0].meanMinutes).toBe(15);
  });

  it('include only the completed holes of an abandoned flight', async () => {
    await createPastFlights(server, course, [ABANDONED_ON_HOLE_3]);

    const { holes } = await getStatistics(course, 'holes');

    expect(holes.map((hole) => hole.flightCount)).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0]);
  });
});

describe('a suggested par time', () => {
  it('is the mean of the flights that did not wait, to half a minute', async () => {
    const blockedFlight = { teeTime: FIRST_TEE_TIME + MS_PER_MINUTE, extraMinutes: { 1: 30 } };
    const flights = [...Array(20).fill({ extraMinutes: { 1: 1.625 } }), blockedFlight];
    await createPastFlights(server, course, flights);

    const { holes } = await getStatistics(course, 'holes');

    expect(holes[0]).toMatchObject({ unblockedFlightCount: 20, suggestedParTimeMin: 15.5 });
  });

  it('is null for 19 flights', async () => {
    await createPastFlights(server, course, Array(19).fill({}));

    const { holes } = await getStatistics(course, 'holes');

    expect(holes[0]).toMatchObject({ unblockedFlightCount: 19, suggestedParTimeMin: null });
  });
});

describe('the heat map', () => {
  it('groups by local hour across a daylight-saving change', async () => {
    // 8:00 UTC from 24 to 29 March. On the 29th that is 9:00 in London.
    const flights = [1, 2, 3, 4, 5, 9].map((minutes, dayIndex) => ({
      teeTime: Date.parse('2026-03-24T08:00Z') + dayIndex * MS_PER_DAY,
      extraMinutes: { 1: minutes },
      playedHoleCount: 1,
    }));
    await createPastFlights(server, course, flights);

    const { heatMap } = await getStatistics(course, 'holes', { from: '2026-03-01' });

    expect(heatMap).toEqual([
      { teeHour: 8, holeNumber: 1, flightCount: 5, meanOverParMinutes: 3 },
      { teeHour: 9, holeNumber: 1, flightCount: 1, meanOverParMinutes: null },
    ]);
  });
});

describe('the tee interval planner', () => {
  it('uses the playing times without waiting', async () => {
    await createQueuedFlights(server, course);

    const { plans } = await getStatistics(course, 'tee-intervals');

    const { roundMinutes, waitMinutes } = plans.find((plan) => plan.teeIntervalMin === 12);
    expect(roundMinutes - waitMinutes).toBeCloseTo(126 + 3.5 + 4);
  });

  it('has no plans while a hole has too few flights', async () => {
    await createPastFlights(server, course, [ABANDONED_ON_HOLE_3, ...Array(4).fill({})]);

    expect(await getStatistics(course, 'tee-intervals')).toEqual({
      teeIntervalMin: 10,
      flightCount: 4,
      plans: null,
    });
  });
});
