import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createInput,
  createSuspension,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { getTrackingStopReason, updateTrackingTimers } from './trackingStop.ts';

const HOME = [-5000, 0];
const PLAYING = reduceInputs([createInput('tee_off', 0)]);

function getReasonAfter(positions, { progress = PLAYING, suspensions = [] } = {}) {
  const context = createContext({ suspensions });
  const timers = positions.reduce(
    (result, position) => updateTrackingTimers(result, position, progress, context),
    { startedAt: toTimestamp(0), awaySince: null },
  );
  return getTrackingStopReason(timers, positions.at(-1).at, progress, context);
}

describe('tracking', () => {
  it('stops when the flight has finished', () => {
    const progress = reduceInputs([createInput('finish', 0)]);

    expect(getReasonAfter([createFix(0, getTee(1))], { progress })).toBe('finished');
  });

  it('stops after 10 minutes away from the course', () => {
    expect(getReasonAfter([createFix(60, HOME), createFix(660, HOME)])).toBe('away_from_course');
  });

  it('continues when the golfer came back in between', () => {
    expect(
      getReasonAfter([createFix(60, HOME), createFix(300, getTee(1)), createFix(660, HOME)]),
    ).toBeNull();
  });

  it('continues away from the course before the start', () => {
    expect(
      getReasonAfter([createFix(60, HOME), createFix(3600, HOME)], { progress: reduceInputs([]) }),
    ).toBeNull();
  });

  it('stops after 8 hours', () => {
    expect(getReasonAfter([createFix(8 * 3600, getTee(1))])).toBe('time_limit');
  });

  it('continues through a suspension', () => {
    const suspensions = [createSuspension(30)];

    expect(
      getReasonAfter([createFix(60, HOME), createFix(8 * 3600, HOME)], { suspensions }),
    ).toBeNull();
  });
});
