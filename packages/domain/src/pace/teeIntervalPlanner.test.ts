import { describe, expect, it } from 'vitest';

import { planTeeIntervals, simulateTeeSheet } from './teeIntervalPlanner.ts';

/** The R&A's example of a starting interval that is shorter than the time of a par 3. */
const EXAMPLE_HOLES = [
  { par: 4, playingMinutes: 12 },
  { par: 4, playingMinutes: 12 },
  { par: 3, playingMinutes: 9 },
];

describe('simulateTeeSheet', () => {
  it('makes each group wait a minute longer on the third tee with 8-minute starts', () => {
    const rounds = simulateTeeSheet(EXAMPLE_HOLES, 8).slice(0, 4);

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
      const [, secondRound] = simulateTeeSheet([{ par, playingMinutes: 25.5 }], 7);

      expect(secondRound.waitMinutesByHole).toEqual([expectedMinutes]);
    },
  );
});

describe('planTeeIntervals', () => {
  it('fills eight hours at each interval from 7 to 14 minutes', () => {
    const flightCounts = planTeeIntervals(EXAMPLE_HOLES).map((plan) => plan.flightCount);

    expect(flightCounts).toEqual([68, 60, 53, 48, 43, 40, 36, 34]);
  });

  it('adds waiting only below the interval that the tightest hole sets', () => {
    expect(planTeeIntervals(EXAMPLE_HOLES).slice(1, 3)).toEqual([
      { teeIntervalMin: 8, flightCount: 60, roundMinutes: 62.5, waitMinutes: 29.5 },
      { teeIntervalMin: 9, flightCount: 53, roundMinutes: 33, waitMinutes: 0 },
    ]);
  });
});
