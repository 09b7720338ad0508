import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { interventions } from '../../src/database/schema/index.ts';
import { createLondonCourse } from '../support/courses.ts';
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

/** Rounds of 120, 126, 129, 130 and 155 minutes, an hour apart on 1 June. */
const VARIED_ROUNDS = [-6, 0, 3, 4, 29].map((minutes, index) => ({
  teeTime: FIRST_TEE_TIME + index * MS_PER_HOUR,
  extraMinutes: { 1: minutes },
}));

describe('round figures', () => {
  it('give the mean time and the share within par time', async () => {
    await createPastFlights(server, course, VARIED_ROUNDS);

    const { total } = await getStatistics(course, 'rounds');

    expect(total).toMatchObject({
      flightCount: 5,
      meanRoundMinutes: 132,
      meanParTimeMinutes: 126,
      withinParTimePercent: 40,
    });
  });

  it('give the mean waiting per round', async () => {
    await createQueuedFlights(server, course);

    const { total } = await getStatistics(course, 'rounds');

    expect(total.meanWaitMinutes).toBe(1.5);
  });

  it('count rounds in contiguous 10-minute bands', async () => {
    await createPastFlights(server, course, VARIED_ROUNDS);

    const { distribution } = await getStatistics(course, 'rounds');

    expect(distribution).toEqual([
      { fromMinutes: 120, toMinutes: 130, flightCount: 3 },
      { fromMinutes: 130, toMinutes: 140, flightCount: 1 },
      { fromMinutes: 140, toMinutes: 150, flightCount: 0 },
      { fromMinutes: 150, toMinutes: 160, flightCount: 1 },
    ]);
  });

  it('give a mean for each day with enough rounds', async () => {
    await createPastFlights(server, course, [...VARIED_ROUNDS, {}]);

    const { days } = await getStatistics(course, 'rounds');

    expect(days).toMatchObject([
      { date: '2026-06-01', flightCount: 5, meanRoundMinutes: 132 },
      { date: '2026-06-06', flightCount: 1, meanRoundMinutes: null },
    ]);
  });

  it('compare with the preceding range of equal length', async () => {
    await createPastFlights(server, course, [
      ...VARIED_ROUNDS,
      { teeTime: FIRST_TEE_TIME - MS_PER_DAY },
    ]);

    expect(
      await getStatistics(course, 'rounds', { from: '2026-06-04', to: '2026-06-06' }),
    ).toMatchObject({
      total: { flightCount: 0 },
      previousRange: { from: '2026-06-01', to: '2026-06-03' },
      previousTotal: { flightCount: 5, meanRoundMinutes: 132 },
    });
  });

  it('keep nine- and eighteen-hole rounds apart', async () => {
    const fullCourse = await createLondonCourse(server);
    await createPastFlights(server, fullCourse, [
      ...Array(5).fill({}),
      ...Array(6).fill({ holeCount: 9 }),
    ]);

    const eighteenHoles = await getStatistics(fullCourse, 'rounds');
    const nineHoles = await getStatistics(fullCourse, 'rounds', { holeCount: 9 });

    expect(eighteenHoles.total).toMatchObject({ flightCount: 5, meanRoundMinutes: 252 });
    expect(nineHoles.total).toMatchObject({ flightCount: 6, meanRoundMinutes: 126 });
  });

  it.each([
    ['was abandoned', ABANDONED_ON_HOLE_3],
    ['finished early', { playedHoleCount: 8 }],
    ['skipped a hole', { logOverrides: { 4: { source: 'skipped' } } }],
  ])('are null for four rounds and one that %s', async (_description, incompleteFlight) => {
    await createPastFlights(server, course, [incompleteFlight, ...Array(4).fill({})]);

    expect(await getStatistics(course, 'rounds')).toMatchObject({
      total: { flightCount: 4, meanRoundMinutes: null, withinParTimePercent: null },
      distribution: null,
    });
  });

  it('exclude the halfway break', async () => {
    const breakEndsAt = FIRST_TEE_TIME + (14 + 20) * MS_PER_MINUTE;
    const flightWithBreak = { extraMinutes: { 2: 20 }, logOverrides: { 2: { breakEndsAt } } };
    await createPastFlights(server, course, [flightWithBreak, ...Array(4).fill({})]);

    const { total } = await getStatistics(course, 'rounds');

    expect(total.meanRoundMinutes).toBe(126);
  });
});

describe('late starts', () => {
  it('count delays over 2 minutes, and an early start as no delay', async () => {
    const flights = [-4, 0, 2, 3, 10].map((startDelayMinutes) => ({ startDelayMinutes }));
    await createPastFlights(server, course, flights);

    const { lateStarts } = await getStatistics(course, 'rounds');

    const figures = {
      flightCount: 5,
      lateFlightCount: 2,
      latePercent: 40,
      meanStartDelayMinutes: 3,
    };
    expect(lateStarts).toEqual({
      thresholdMinutes: 2,
      total: figures,
      hours: [{ teeHour: 9, ...figures }],
    });
  });

  it('exclude suspended time', async () => {
    await createPastSuspension(server, course, -10, 30);
    await createPastFlights(server, course, [{ startDelayMinutes: 31 }, ...Array(4).fill({})]);

    const { lateStarts } = await getStatistics(course, 'rounds');

    expect(lateStarts.total).toMatchObject({ lateFlightCount: 0, meanStartDelayMinutes: 0.2 });
  });

  it('exclude a start that was not observed', async () => {
    await createPastFlights(server, course, [{ logOverrides: { 1: { isEstimated: true } } }, {}]);

    const { lateStarts } = await getStatistics(course, 'rounds');

    expect(lateStarts.total.flightCount).toBe(1);
  });
});

describe('the effect of an intervention', () => {
  function createInterventions(flights, type, minutesAfterTeeTime) {
    return server.database.insert(interventions).values(
      flights.map(({ id, teeTime }) => ({
        flightId: id,
        staffId: course.club.admin.id,
        type,
        at: teeTime + minutesAfterTeeTime * MS_PER_MINUTE,
      })),
    );
  }

  it("is the change in delta over the three holes after a flight's first of each type", async () => {
    const extraMinutes = { 1: 6, 2: -1, 3: -2, 4: 0.5, 5: 4 };
    const flights = await createPastFlights(server, course, Array(5).fill({ extraMinutes }));
    await createInterventions(flights, 'message', 10);
    await createInterventions(flights, 'message', 25);
    await createInterventions(flights, 'dispatched', 25);

    expect((await getStatistics(course, 'rounds')).interventions).toEqual([
      { type: 'message', flightCount: 5, meanDeltaChangeMinutes: -2.5 },
      { type: 'dispatched', flightCount: 5, meanDeltaChangeMinutes: 2.5 },
      { type: 'skip', flightCount: 0, meanDeltaChangeMinutes: null },
      { type: 'visit', flightCount: 0, meanDeltaChangeMinutes: null },
    ]);
  });

  it('excludes the skipped hole from the three', async () => {
    const options = { extraMinutes: { 2: -16, 5: -1 }, logOverrides: { 2: { source: 'skipped' } } };
    const flights = await createPastFlights(server, course, Array(5).fill(options));
    await createInterventions(flights, 'skip', 10);

    const statistics = await getStatistics(course, 'rounds');

    expect(statistics.interventions[2].meanDeltaChangeMinutes).toBe(-1);
  });

  it.each([
    ['before the start', -5],
    ['with two holes left', 90],
  ])('is not measured %s', async (_description, minutesAfterTeeTime) => {
    const flights = await createPastFlights(server, course, [{}]);
    await createInterventions(flights, 'message', minutesAfterTeeTime);

    const statistics = await getStatistics(course, 'rounds');

    expect(statistics.interventions[0].flightCount).toBe(0);
  });
});
