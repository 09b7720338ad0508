import { round, sumBy } from 'es-toolkit';

import { MIN_FLIGHT_COUNT } from '../statistics/statistics.sql.ts';
import type { PeriodDifference } from './reports.schemas.ts';

const MIN_DAY_COUNT = 3;
/** Student's t at 97.5% for 2 to 10 degrees of freedom. */
const T_QUANTILES = [4.3, 3.18, 2.78, 2.57, 2.45, 2.36, 2.31, 2.26, 2.23];

/** One day's flights, and the sum of a measure over them. */
export interface DayTotal {
  flightCount: number;
  sum: number;
}

interface Estimate {
  sample: PeriodDifference['period'];
  /** Of the mean. Null with too few days. */
  variance: number | null;
}

/** Flights of one day share its weather and its queues, so the days are the independent units. */
function estimateMean(allDays: DayTotal[]): Estimate {
  const days = allDays.filter((day) => day.flightCount > 0);
  const flightCount = sumBy(days, (day) => day.flightCount);
  const dayCount = days.length;
  if (flightCount < MIN_FLIGHT_COUNT)
    return { sample: { mean: null, flightCount, dayCount }, variance: null };

  const mean = sumBy(days, (day) => day.sum) / flightCount;
  const squaredResiduals = sumBy(days, (day) => (day.sum - day.flightCount * mean) ** 2);
  const variance = ((dayCount / (dayCount - 1)) * squaredResiduals) / flightCount ** 2;
  return {
    sample: { mean: round(mean, 2), flightCount, dayCount },
    variance: dayCount < MIN_DAY_COUNT ? null : variance,
  };
}

function getTQuantile(degreesOfFreedom: number): number {
  // Beyond the table, this series is within 0.01.
  return T_QUANTILES[degreesOfFreedom - 2] ?? 1.96 + 2.6 / degreesOfFreedom;
}

export function compareSamples(
  days: DayTotal[],
  otherDays: DayTotal[],
): Omit<PeriodDifference, 'measure'> {
  const { sample: period, variance } = estimateMean(days);
  const { sample: otherPeriod, variance: otherVariance } = estimateMean(otherDays);
  const quantile = getTQuantile(Math.min(period.dayCount, otherPeriod.dayCount) - 1);
  return {
    period,
    otherPeriod,
    difference:
      period.mean === null || otherPeriod.mean === null
        ? null
        : round(period.mean - otherPeriod.mean, 2),
    margin:
      variance === null || otherVariance === null
        ? null
        : round(quantile * Math.sqrt(variance + otherVariance), 2),
  };
}
