import { MS_PER_DAY } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';
import * as z from 'zod';

import type { DateRange } from '@/api/generated';
import { addLocalDays } from '@/utils';

const DEFAULT_DAY_COUNT = 30;
const MAX_MONTH_DAY_COUNT = 31;

const rangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to);

export function createRecentRange(today: string, dayCount: number): DateRange {
  return { from: addLocalDays(today, 1 - dayCount), to: today };
}

/** The calendar month that contains `date`. */
export function getMonthRange(date: string): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  const nextMonthDate = addLocalDays(from, MAX_MONTH_DAY_COUNT);
  return { from, to: addLocalDays(`${nextMonthDate.slice(0, 7)}-01`, -1) };
}

/** The Monday to Sunday that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  const from = addLocalDays(date, -daysSinceMonday);
  return { from, to: addLocalDays(from, 6) };
}

/** The month before a whole month, and otherwise as many days. */
export function getPreviousRange(range: DateRange): DateRange {
  const dayBefore = addLocalDays(range.from, -1);
  if (isEqual(range, getMonthRange(range.from))) return getMonthRange(dayBefore);
  const dayCount = (Date.parse(range.to) - Date.parse(range.from)) / MS_PER_DAY + 1;
  return createRecentRange(dayBefore, dayCount);
}

/** 52 weeks earlier, so that both ranges have the same days of the week. */
export function getRangeYearEarlier({ from, to }: DateRange): DateRange {
  return { from: addLocalDays(from, -52 * 7), to: addLocalDays(to, -52 * 7) };
}

/** Route parameters come from an editable URL, so an invalid range gives the default one. */
export function parseDateRange(params: Partial<DateRange>, today: string): DateRange {
  return rangeSchema.safeParse(params).data ?? createRecentRange(today, DEFAULT_DAY_COUNT);
}

export function listDates({ from, to }: DateRange): string[] {
  const dates = [];
  for (let date = from; date < to; date = addLocalDays(date, 1)) dates.push(date);
  return [...dates, to];
}
