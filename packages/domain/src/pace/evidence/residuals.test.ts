import { describe, expect, it } from 'vitest';

import { appendResidual, calculateShiftLogRatio, createResiduals } from './residuals.ts';

const SHIFT = 0.2;

/** The ratio for a rise on the last two of `values`, with a hole variance of 0.01. */
function calculateLogRatio(values, { flightVariance = 0, weight = 1 } = {}) {
  const residuals = createResiduals(0.01, flightVariance);
  for (const value of values) appendResidual(residuals, value, weight);
  const window = { startIndex: 0, onsetIndex: values.length - 2, endIndex: values.length };
  return calculateShiftLogRatio(residuals, window, SHIFT);
}

describe('calculateShiftLogRatio', () => {
  it.each([
    [0, -4],
    [0.1, 0],
    [0.2, 4],
  ])('for two values of %d is %d', (value, expectedRatio) => {
    expect(calculateLogRatio([value, value])).toBeCloseTo(expectedRatio);
  });

  it('scales with the weight of the values', () => {
    expect(calculateLogRatio([0.2, 0.2], { weight: 0.5 })).toBeCloseTo(2);
  });

  it('is smaller when flights differ from each other', () => {
    expect(calculateLogRatio([0.2, 0.2], { flightVariance: 0.005 })).toBeCloseTo(2);
  });

  it('is 0 halfway between a rise and the level of the earlier holes', () => {
    const values = [0.3, 0.3, 0.4, 0.4];

    expect(calculateLogRatio(values, { flightVariance: 1000 })).toBeCloseTo(0);
  });
});
