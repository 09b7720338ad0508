import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHoleWalk,
  createStay,
  createSuspension,
  createWalk,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { calculateDeltaMinutes } from '../../pace/delta.ts';

const CLUBHOUSE = [-300, 0];
const RESUMED_SECONDS = 3600;

/** Plays 200 m of hole 1 in 16 minutes, which is 2 over its par time, and then takes shelter. */
const INTERRUPTED_HOLE = [
  ...createWalk([0, 960], getTee(1), getPosition(1, 200)),
  ...createStay([1500, RESUMED_SECONDS], CLUBHOUSE),
];

function getDeltaMinutes(progress, { suspensions }, seconds) {
  return calculateDeltaMinutes(progress.holeLogs, suspensions, toTimestamp(seconds));
}

describe('after a suspension', () => {
  const context = createContext({ suspensions: [createSuspension(961, RESUMED_SECONDS + 1)] });
  const walkBack = createWalk([3615, 4260], CLUBHOUSE, getPosition(1, 200));

  it('the clock stands during a walk back of 11 minutes', () => {
    const progress = reduceInputs([INTERRUPTED_HOLE, walkBack], context);

    expect(getDeltaMinutes(progress, context, 4170)).toBeCloseTo(2, 1);
  });

  it('the clock runs once the flight is back where it stopped', () => {
    const progress = reduceInputs(
      [INTERRUPTED_HOLE, createFix(4260, getPosition(1, 195))],
      context,
    );

    expect(getDeltaMinutes(progress, context, 4260 + 180)).toBeCloseTo(5, 1);
  });

  it('the clock runs after 20 minutes for a flight that does not go back', () => {
    const progress = reduceInputs([INTERRUPTED_HOLE, createStay([3615, 5100], CLUBHOUSE)], context);

    expect(getDeltaMinutes(progress, context, 5100)).toBeCloseTo(7, 1);
  });

  it('the clock runs once the flight plays from a ball beyond its stop', () => {
    const play = createWalk([3900, 3960], getPosition(1, 240), getPosition(1, 295));

    const progress = reduceInputs([INTERRUPTED_HOLE, play], context);

    expect(progress.holeLogs[0].absences[0].endedAt).toBe(toTimestamp(3960));
  });

  it('passing the last green on the way back does not finish the round', () => {
    const lastHoleContext = { ...context, plan: { ...context.plan, holeCount: 2 } };
    const play = [createHoleWalk(1), createWalk([330, 960], getTee(2), getPosition(2, 100))];
    const pastGreen = createWalk([3615, 4200], getPosition(2, 400), getPosition(2, 100));

    expect(reduceInputs([...play, pastGreen], lastHoleContext).status).toBe('playing');
  });
});
