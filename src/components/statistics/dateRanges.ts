import * as z from 'zod';

import type { DateRange } from '@/api/generated';
import { addLocalDays } from '@/utils';

const DEFAULT_DAY_COUNT = 30;

const rangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to);

export function createRecentRange(today: string, dayCount: number): DateRange {
  return { from: addLocalDays(today, 1 - dayCount), to: today };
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
