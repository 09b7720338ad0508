import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, localDateSchema } from '../http/schemas.ts';
import {
  dateRangeSchema,
  holeStatisticsSchema,
  roundStatisticsSchema,
} from '../statistics/statistics.schemas.ts';

export const comparisonQuerySchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
  otherFrom: localDateSchema,
  otherTo: localDateSchema,
  days: z
    .enum(['weekdays', 'weekends', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'])
    .optional(),
  groupSize: z.coerce.number().int().min(1).max(MAX_PLAYERS_PER_FLIGHT).optional(),
  transport: z.enum(['walking', 'carts']).optional(),
  play: z.enum(['events', 'general']).optional(),
});
export type ComparisonQuery = z.infer<typeof comparisonQuerySchema>;
export type FlightFilters = Pick<ComparisonQuery, 'days' | 'groupSize' | 'transport' | 'play'>;

export const COMPARED_MEASURES = [
  'round_minutes',
  'wait_minutes',
  'within_par_time_percent',
] as const;
export type ComparedMeasure = (typeof COMPARED_MEASURES)[number];

const sampleSchema = z
  .object({
    mean: z.number().nullable().describe('Null when too few flights support it'),
    flightCount: z.int(),
    dayCount: z.int(),
  })
  .meta({ id: 'PeriodSample' });

const differenceSchema = z
  .object({
    measure: z.enum(COMPARED_MEASURES),
    period: sampleSchema,
    otherPeriod: sampleSchema,
    difference: z.number().nullable().describe('The period minus the other period'),
    margin: z
      .number()
      .nullable()
      .describe('A smaller difference is within noise, at 95%. Null with too few days'),
  })
  .meta({ id: 'PeriodDifference' });
export type PeriodDifference = z.infer<typeof differenceSchema>;

export const comparisonSchema = z
  .object({ differences: z.array(differenceSchema) })
  .meta({ id: 'PeriodComparison' });
export type PeriodComparison = z.infer<typeof comparisonSchema>;

export const weeklyReportQuerySchema = z.object({
  date: localDateSchema.optional().describe('Any date of the week. Default: the last full week'),
});
export type WeeklyReportQuery = z.infer<typeof weeklyReportQuerySchema>;

const reportItemSchema = z
  .object({ label: z.string(), value: z.string(), detail: z.string() })
  .meta({ id: 'ReportItem' });
export type ReportItem = z.infer<typeof reportItemSchema>;

export const weeklyReportSchema = z
  .object({
    range: dateRangeSchema.describe('Monday to Sunday'),
    items: z
      .array(reportItemSchema)
      .describe('Worded by the server, so that screen, paper and e-mail agree. Empty without play'),
    days: roundStatisticsSchema.shape.days,
    holes: holeStatisticsSchema.shape.holes,
  })
  .meta({ id: 'WeeklyReport' });
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

export const reportSubscriptionSchema = z
  .object({ isSubscribed: z.boolean() })
  .meta({ id: 'ReportSubscription' });
export type ReportSubscription = z.infer<typeof reportSubscriptionSchema>;

export const unsubscribeRequestSchema = z
  .object({ token: idSchema })
  .meta({ id: 'UnsubscribeRequest' });
export type UnsubscribeRequest = z.infer<typeof unsubscribeRequestSchema>;
