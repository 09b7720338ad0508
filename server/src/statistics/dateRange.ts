import { range as createRange } from 'es-toolkit';
import { DateTime } from 'luxon';

import { ApiError } from '../errors/apiError.ts';
import type { DateRange } from './statistics.schemas.ts';

const DEFAULT_RANGE_DAYS = 30;
const MAX_RANGE_DAYS = 366;

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function countDays({ from, to }: DateRange): number {
  return parseDate(to).diff(parseDate(from), 'days').days + 1;
}

function subtractDays(date: string, days: number): string {
  return parseDate(date).minus({ days }).toFormat('yyyy-MM-dd');
}

/** Fills in missing bounds. Throws `invalid_date_range` for a reversed or overlong range. */
export function resolveDateRange(query: Partial<DateRange>, today: string): DateRange {
  const { to = today, from = subtractDays(to, DEFAULT_RANGE_DAYS - 1) } = query;
  const dayCount = countDays({ from, to });
  if (dayCount < 1 || dayCount > MAX_RANGE_DAYS) {
    throw new ApiError(
      'invalid_date_range',
      `The range from ${from} to ${to} must span 1 to ${MAX_RANGE_DAYS} days`,
      { limitDays: MAX_RANGE_DAYS },
    );
  }
  return { from, to };
}

/** The range of equal length that ends on the day before `range` starts. */
export function getPreviousDateRange(range: DateRange): DateRange {
  return { from: subtractDays(range.from, countDays(range)), to: subtractDays(range.from, 1) };
}

/** Consecutive ranges of at most `maxDayCount` days that cover `range`, latest first. */
export function splitDateRange(range: DateRange, maxDayCount: number): DateRange[] {
  const dayCount = countDays(range);
  return createRange(0, dayCount, maxDayCount).map((dayOffset) => ({
    from: subtractDays(range.to, Math.min(dayOffset + maxDayCount, dayCount) - 1),
    to: subtractDays(range.to, dayOffset),
  }));
}
