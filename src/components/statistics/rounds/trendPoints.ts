import { keyBy } from 'es-toolkit';

import type { RoundStatistics } from '@/api/generated';
import type { LinePoint } from '@/components/charts/LineChart';
import { formatLocalDate } from '@/utils';

import { listDates } from '../dateRanges';
import { describeDay } from '../wording';

const EMPTY_FIGURES = {
  flightCount: 0,
  meanRoundMinutes: null,
  meanParTimeMinutes: null,
  meanWaitMinutes: null,
  withinParTimePercent: null,
};

/** One point per date from the first day with play, so that a closed day leaves a gap. */
export function listTrendPoints({ range, days }: RoundStatistics): LinePoint[] {
  const daysByDate = keyBy(days, ({ date }) => date);
  return listDates({ from: days[0]?.date ?? range.to, to: range.to }).map((date) => {
    const day = daysByDate[date] ?? { ...EMPTY_FIGURES, date };
    return {
      key: date,
      axisLabel: formatLocalDate(date, 'short'),
      description: describeDay(day),
      value: day.meanRoundMinutes,
      referenceValue: day.meanParTimeMinutes,
    };
  });
}
