import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createInput,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import {
  BACKGROUND_FIX_INTERVAL_MS,
  isAccuracyAcceptable,
  isFixDue,
  isFixReportable,
} from './fixFilter.ts';

describe('isAccuracyAcceptable', () => {
  it.each([
    [null, false],
    [-1, false],
    [0, false],
    [0.5, true],
    [30, true],
    [30.1, false],
  ])('for %s m is %s', (accuracyMeters, expected) => {
    expect(isAccuracyAcceptable(accuracyMeters)).toBe(expected);
  });
});

describe('isFixDue', () => {
  it.each([
    [14.9, false],
    [15, true],
    [-1, false],
  ])('%d s after the start of an interval is %s', (seconds, expected) => {
    expect(isFixDue(toTimestamp(seconds), toTimestamp(0))).toBe(expected);
  });

  it.each([
    [29, false],
    [30, true],
  ])('in the background, after %d s is %s', (seconds, expected) => {
    expect(isFixDue(toTimestamp(seconds), toTimestamp(0), BACKGROUND_FIX_INTERVAL_MS)).toBe(
      expected,
    );
  });
});

describe('isFixReportable', () => {
  const context = createContext();
  const teeOff = createInput('tee_off', 0);

  it.each([
    [59, true],
    [61, false],
  ])('before the start, %d m from the first hole is %s', (meters, expected) => {
    expect(isFixReportable(reduceInputs([]), createFix(0, [-meters, 150]), context)).toBe(expected);
  });

  it.each([
    [2, true],
    [3, false],
  ])('before the start, on hole %d is %s', (holeNumber, expected) => {
    expect(
      isFixReportable(reduceInputs([]), createFix(0, getPosition(holeNumber, 150)), context),
    ).toBe(expected);
  });

  it.each([
    [495, true],
    [505, false],
  ])('in play, %d m from the nearest hole is %s', (meters, expected) => {
    expect(isFixReportable(reduceInputs([teeOff]), createFix(60, [-meters, 150]), context)).toBe(
      expected,
    );
  });

  it('applies the smaller radius to a late fix from before the start', () => {
    expect(isFixReportable(reduceInputs([teeOff]), createFix(-60, [-200, 0]), context)).toBe(false);
  });

  it('rejects a fix after the finish', () => {
    const progress = reduceInputs([teeOff, createInput('finish', 60)]);

    expect(isFixReportable(progress, createFix(75, getTee(1)), context)).toBe(false);
  });
});
