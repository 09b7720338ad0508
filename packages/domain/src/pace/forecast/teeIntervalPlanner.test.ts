import { describe, expect, it } from 'vitest';

import { planTeeIntervals, simulateTeeSheet } from './teeIntervalPlanner.ts';

/** The R&A's example of a starting interval that is shorter than the time of a par 3. */
const EXAMPLE_HOLES = [
  { par: 4, playingMinutes: 12 },
  { par: 4, playingMinutes: 12 },
  { par: 3, playingMinutes: 9 },
];

const EVEN_PACE = { paceFactors: [1], deviationMinutes: 0 };

describe('simulateTeeSheet', () => {
  it('makes each group wait a minute longer on the third tee with 8-minute starts', () => {
    const rounds = simulateTeeSheet(EXAMPLE_HOLES, 8, EVEN_PACE).slice(0, 4);

    expect(rounds.map((round) => round.waitMinutesByHole)).toEqual([
      [0, 0, 0],
      [0, 0, 1],
      [0, 0, 2],
      [0, 0, 3],
    ]);
  });

  it.each([
    [3, 17],
    [4, 5],
    [5, 1],
  ])(
    'on a par %i that a flight occupies for 24 minutes, delays a flight 7 minutes behind by %i minutes',
    (par, expectedMinutes) => {
      const [, secondRound] = simulateTeeSheet([{ par, playingMinutes: 26.3 }], 7, EVEN_PACE);

      expect(secondRound.waitMinutesByHole).toEqual([expect.closeTo(expectedMinutes)]);
    },
  );

  it('makes a flight wait behind a slower one', () => {
    // The first flight leaves at minute 18, and the second 1.5 headways of 7 minutes later.
    const variation = { ...EVEN_PACE, paceFactors: [1.5, 1] };

    const [, secondRound] = simulateTeeSheet([{ par: 4, playingMinutes: 12 }], 10, variation);

    expect(secondRound).toEqual({ roundMinutes: 18.5, waitMinutesByHole: [6.5] });
  });
});

describe('planTeeIntervals', () => {
  it('fills eight hours at each interval from 7 to 14 minutes', () => {
    const flightCounts = planTeeIntervals(EXAMPLE_HOLES).map((plan) => plan.flightCount);

    expect(flightCounts).toEqual([68, 60, 53, 48, 43, 40, 36, 34]);
  });

  it('expects some waiting at the interval that just fits the tightest hole', () => {
    const plan = planTeeIntervals(EXAMPLE_HOLES).find(({ teeIntervalMin }) => teeIntervalMin === 9);

    expect(plan.waitMinutes).toBeGreaterThan(2);
  });

  it('gives the playing time at an interval that leaves every hole clear', () => {
    expect(planTeeIntervals(EXAMPLE_HOLES).at(-1)).toMatchObject({
      roundMinutes: expect.closeTo(33, 0),
      waitMinutes: expect.closeTo(0),
    });
  });
});
