/** The distance from the median to the upper quartile of a normal distribution, in deviations. */
const QUARTILE_DEVIATIONS = 0.6745;

/** Interpolates between neighbours. NaN without `values`. */
function calculateQuantile(sortedValues: readonly number[], fraction: number): number {
  const position = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(position)] ?? NaN;
  const upper = sortedValues[Math.ceil(position)] ?? NaN;
  return lower + (upper - lower) * (position % 1);
}

function sortNumbers(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** NaN without `values`. */
export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(sortNumbers(values), 0.5);
}

/** The median of `values` and `priorWeight` copies of `prior`, so that few values decide little. */
export function calculateMedianWithPrior(
  values: readonly number[],
  prior: number,
  priorWeight: number,
): number {
  return calculateMedian(values.concat(new Array<number>(priorWeight).fill(prior)));
}

/** A standard deviation from the upper half of `values`, which outliers and fast groups leave alone. */
export function calculateUpperDeviation(values: readonly number[]): number {
  const sortedValues = sortNumbers(values);
  return (
    (calculateQuantile(sortedValues, 0.75) - calculateQuantile(sortedValues, 0.5)) /
    QUARTILE_DEVIATIONS
  );
}
