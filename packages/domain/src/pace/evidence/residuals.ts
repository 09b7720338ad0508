/**
 * One flight's values of one measure, as logarithms of the value over its norm. Each is the sum of
 * an effect of the flight and the noise of the hole, both Gaussian.
 */
export interface Residuals {
  /** At index i, the weighted sum of the values of the first i visits. */
  valueSums: number[];
  weightSums: number[];
  /** The variance of a value with weight 1. */
  holeVariance: number;
  /** The variance that does not fall with the number of holes. */
  flightVariance: number;
}

/** The visits from `startIndex` to before `endIndex`, with a change of pace at `onsetIndex`. */
export interface VisitWindow {
  startIndex: number;
  onsetIndex: number;
  endIndex: number;
}

export function createResiduals(holeVariance: number, flightVariance: number): Residuals {
  return { valueSums: [0], weightSums: [0], holeVariance, flightVariance };
}

/** Appends the next visit. One without a value has `weight` 0. */
export function appendResidual(residuals: Residuals, value: number, weight: number): void {
  const { valueSums, weightSums } = residuals;
  valueSums.push((valueSums.at(-1) ?? 0) + value * weight);
  weightSums.push((weightSums.at(-1) ?? 0) + weight);
}

function sumRange(sums: readonly number[], startIndex: number, endIndex: number): number {
  return (sums[endIndex] ?? 0) - (sums[startIndex] ?? 0);
}

export function sumWeights(
  residuals: Residuals | null,
  { onsetIndex, endIndex }: VisitWindow,
): number {
  return residuals ? sumRange(residuals.weightSums, onsetIndex, endIndex) : 0;
}

/**
 * The log-likelihood ratio of a rise by `shift` at the window's onset against no rise. The visits
 * before the onset show the flight's own effect, so a flight is also compared with itself.
 */
export function calculateShiftLogRatio(
  residuals: Residuals | null,
  { startIndex, onsetIndex, endIndex }: VisitWindow,
  shift: number,
): number {
  if (!residuals || shift === 0) return 0;
  const { valueSums, weightSums, holeVariance, flightVariance } = residuals;
  const shiftedWeight = sumRange(weightSums, onsetIndex, endIndex);
  const totalWeight = sumRange(weightSums, startIndex, endIndex);
  // The share of each value's sum that the flight's effect explains on the shifted visits.
  const effectShare =
    (shiftedWeight * flightVariance) / (holeVariance + totalWeight * flightVariance);
  const observedSum =
    sumRange(valueSums, onsetIndex, endIndex) -
    effectShare * sumRange(valueSums, startIndex, endIndex);
  const expectedSum = shift * shiftedWeight * (1 - effectShare);
  return (shift * (observedSum - expectedSum / 2)) / holeVariance;
}
