import { isNotNil, mean } from 'es-toolkit';

import type { TrendRound } from '@/api/generated';
import { formatDelta, formatNumber } from '@/utils';

export interface Trend {
  label: string;
  /** What the figure measures, after its value. */
  unit: string;
  /** What the golfer must record to see it. */
  invitation: string;
  getValue: (round: TrendRound) => number | null;
  formatValue: (value: number, fractionDigits?: number) => string;
  isLowerBetter: boolean;
}

/** The number of latest rounds that is compared with as many before them. */
export const COMPARED_ROUND_COUNT = 5;

const toPercent = (rate: number | null): number | null => (rate === null ? null : rate * 100);
const formatPercentage = (value: number): string => `${formatNumber(value)}%`;

export const SCORE_TREND: Trend = {
  label: 'Score',
  unit: 'to par, per 18 holes',
  invitation: 'Score every hole of a round, and your trend starts here.',
  getValue: ({ toPar }) => toPar,
  formatValue: formatDelta,
  isLowerBetter: true,
};

export const TRENDS: Trend[] = [
  SCORE_TREND,
  {
    label: 'Fairways',
    unit: 'of fairways hit',
    invitation: 'Mark each tee shot as left, hit or right to follow your hit rate.',
    getValue: ({ fairwayHitRate }) => toPercent(fairwayHitRate),
    formatValue: formatPercentage,
    isLowerBetter: false,
  },
  {
    label: 'Greens',
    unit: 'of greens in regulation',
    invitation: 'Record your putts, and we work out your greens in regulation.',
    getValue: ({ greenHitRate }) => toPercent(greenHitRate),
    formatValue: formatPercentage,
    isLowerBetter: false,
  },
  {
    label: 'Putts',
    unit: 'putts per 18 holes',
    invitation: 'Record your putts to see how your putting develops.',
    getValue: ({ putts }) => putts,
    formatValue: formatNumber,
    isLowerBetter: true,
  },
];

export function listTrendValues(trend: Trend, rounds: TrendRound[]): number[] {
  return rounds.map(trend.getValue).filter(isNotNil);
}

/** The mean of the latest values minus that of those before. Null with too few values. */
export function calculateChange(values: number[]): number | null {
  if (values.length < 2 * COMPARED_ROUND_COUNT) return null;
  const latest = values.slice(-COMPARED_ROUND_COUNT);
  return mean(latest) - mean(values.slice(-2 * COMPARED_ROUND_COUNT, -COMPARED_ROUND_COUNT));
}
