import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createInput,
  createSuspension,
  createWalk,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { detectMissedStart, INITIAL_MISSED_START_STATE } from './missedStart.ts';

function createThirdHoleWalk(startSeconds) {
  return createWalk([startSeconds, startSeconds + 120], getPosition(3, 60), getPosition(3, 160));
}

function findCommand(positions, { earlierInputs = [], context = createContext() } = {}) {
  const progress = reduceInputs(earlierInputs, context);
  return positions.reduce(
    (state, position) => detectMissedStart(state, position, progress, context),
    INITIAL_MISSED_START_STATE,
  ).command;
}

describe('a flight without a fix on its first two holes', () => {
  it('tees off at its tee time after 2 minutes of play on a later hole', () => {
    expect(findCommand(createThirdHoleWalk(1800))).toEqual({ type: 'tee_off', at: toTimestamp(0) });
  });

  it('is then recovered, with every unobserved hole estimated', () => {
    const progress = reduceInputs([
      findCommand(createThirdHoleWalk(1800)),
      createWalk([1935, 2055], getPosition(3, 170), getPosition(3, 240)),
    ]);

    expect(progress.holeLogs).toMatchObject([
      { holeNumber: 1, enteredAt: toTimestamp(0), isEstimated: true },
      { holeNumber: 2, isEstimated: true },
      { holeNumber: 3, source: 'recovered', isEstimated: true },
    ]);
  });

  it('keeps its evidence through an inaccurate position', () => {
    const inaccuratePosition = { ...createFix(1850, [-900, 0]), accuracyMeters: 80 };

    expect(
      findCommand(createThirdHoleWalk(1800).toSpliced(4, 0, inaccuratePosition)),
    ).not.toBeNull();
  });

  it('tees off no earlier than its last command', () => {
    const earlierInputs = [createInput('finish', 60), createInput('resume', 90)];

    expect(findCommand(createThirdHoleWalk(1800), { earlierInputs }).at).toBe(toTimestamp(90));
  });
});

describe('a waiting flight', () => {
  it.each([
    ['stays in a house beside a tee', createWalk([1800, 3600], getTee(3), getTee(3))],
    ['walks along a hole before its tee time', createThirdHoleWalk(-600)],
    ['walks along a hole that it had no time to reach', createThirdHoleWalk(600)],
    ['walks towards a tee', createWalk([1800, 1920], getPosition(3, 160), getPosition(3, 60))],
  ])('does not start when it %s', (_description, positions) => {
    expect(findCommand(positions)).toBeNull();
  });

  it('does not start on the way to shelter during a suspension', () => {
    const context = createContext({ suspensions: [createSuspension(1700)] });

    expect(findCommand(createThirdHoleWalk(1800), { context })).toBeNull();
  });
});
