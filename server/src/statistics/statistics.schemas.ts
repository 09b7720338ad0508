import * as z from 'zod';

import { holeCountSchema } from '../courses/courses.schemas.ts';
import { idSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';
import { interventionTypeSchema } from '../messages/messages.schemas.ts';

const flightCount = z.int().describe('The sample size of the sibling figures');
const figure = z.number().nullable().describe('Null when too few flights support it');
const teeHour = z.int().describe("The hour of the tee time, 0 to 23, in the course's time zone");

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .meta({ id: 'DateRange' });
export type DateRange = z.infer<typeof dateRangeSchema>;

export const dateRangeQuerySchema = z.object({
  from: localDateSchema.optional().describe('Inclusive. Defaults to a range of 30 days'),
  to: localDateSchema.optional().describe('Inclusive. Defaults to today at the course'),
});
export type DateRangeQuery = z.infer<typeof dateRangeQuerySchema>;

export const roundStatisticsQuerySchema = dateRangeQuerySchema.extend({
  holeCount: z.coerce
    .number()
    .pipe(holeCountSchema)
    .optional()
    .describe("The length of the rounds, 9 or 18. Defaults to the course's"),
});
export type RoundStatisticsQuery = z.infer<typeof roundStatisticsQuerySchema>;

export const pastFlightsQuerySchema = dateRangeQuerySchema.extend({
  cursor: idSchema.optional().describe("The previous page's nextCursor"),
});
export type PastFlightsQuery = z.infer<typeof pastFlightsQuerySchema>;

export const statisticsTableSchema = z
  .enum([
    'holes',
    'heat-map',
    'round-times',
    'days',
    'late-starts',
    'interventions',
    'tee-intervals',
    'flights',
  ])
  .meta({ id: 'StatisticsTable' });
export type StatisticsTable = z.infer<typeof statisticsTableSchema>;

const holeFiguresSchema = z
  .object({
    holeNumber: z.int(),
    holeLabel: z.string(),
    par: z.int(),
    parTimeMin: z.number().describe("Today's par time"),
    flightCount,
    attributedFlightCount: z.int().describe('The sample size of playing, waiting and the rank'),
    meanMinutes: figure,
    meanPlayingMinutes: figure,
    meanWaitMinutes: figure,
    meanParTimeMinutes: figure.describe('The mean of the par times that applied'),
    meanOwnDelayMinutes: figure.describe('The mean of time - waiting - par time'),
    bottleneckRank: figure.describe('1 for the highest meanOwnDelayMinutes'),
    unblockedFlightCount: z.int().describe('The flights that did not wait on this hole'),
    suggestedParTimeMin: figure,
  })
  .meta({ id: 'HoleFigures' });
export type HoleFigures = z.infer<typeof holeFiguresSchema>;

const heatMapCellSchema = z
  .object({ teeHour, holeNumber: z.int(), flightCount, meanOverParMinutes: figure })
  .meta({ id: 'HeatMapCell' });
export type HeatMapCell = z.infer<typeof heatMapCellSchema>;

export const holeStatisticsSchema = z
  .object({
    range: dateRangeSchema,
    flightCount: z.int().describe('The flights that teed off in the range'),
    trackedPercent: z
      .int()
      .nullable()
      .describe('Of the known and inferred groups. Null without any'),
    holes: z.array(holeFiguresSchema),
    heatMap: z.array(heatMapCellSchema).describe('A cell without flights is absent'),
  })
  .meta({ id: 'HoleStatistics' });
export type HoleStatistics = z.infer<typeof holeStatisticsSchema>;

const roundFiguresSchema = z
  .object({
    flightCount,
    meanRoundMinutes: figure,
    meanParTimeMinutes: figure,
    meanWaitMinutes: figure,
    withinParTimePercent: figure,
  })
  .meta({ id: 'RoundFigures' });
export type RoundFigures = z.infer<typeof roundFiguresSchema>;

const dayFiguresSchema = roundFiguresSchema
  .extend({ date: localDateSchema })
  .meta({ id: 'DayFigures' });
export type DayFigures = z.infer<typeof dayFiguresSchema>;

const roundTimeBandSchema = z
  .object({ fromMinutes: z.int(), toMinutes: z.int().describe('Exclusive'), flightCount })
  .meta({ id: 'RoundTimeBand' });
export type RoundTimeBand = z.infer<typeof roundTimeBandSchema>;

const startFiguresSchema = z
  .object({
    flightCount,
    lateFlightCount: z.int(),
    latePercent: figure,
    meanStartDelayMinutes: figure,
  })
  .meta({ id: 'StartFigures' });

const hourlyStartFiguresSchema = startFiguresSchema
  .extend({ teeHour })
  .meta({ id: 'HourlyStartFigures' });
export type HourlyStartFigures = z.infer<typeof hourlyStartFiguresSchema>;

const lateStartsSchema = z
  .object({
    thresholdMinutes: z.int().describe('A longer start delay is late'),
    total: startFiguresSchema,
    hours: z.array(hourlyStartFiguresSchema),
  })
  .meta({ id: 'LateStarts' });
export type LateStarts = z.infer<typeof lateStartsSchema>;

const interventionEffectSchema = z
  .object({
    type: interventionTypeSchema,
    flightCount,
    meanDeltaChangeMinutes: figure.describe('Over the next three holes. Negative is time gained'),
  })
  .meta({ id: 'InterventionEffect' });
export type InterventionEffect = z.infer<typeof interventionEffectSchema>;

export const roundStatisticsSchema = z
  .object({
    range: dateRangeSchema,
    holeCount: holeCountSchema,
    total: roundFiguresSchema,
    previousRange: dateRangeSchema,
    previousTotal: roundFiguresSchema,
    distribution: z.array(roundTimeBandSchema).nullable(),
    days: z.array(dayFiguresSchema).describe('A day without a complete round is absent'),
    lateStarts: lateStartsSchema,
    interventions: z.array(interventionEffectSchema),
  })
  .meta({ id: 'RoundStatistics' });
export type RoundStatistics = z.infer<typeof roundStatisticsSchema>;

const teeIntervalPlanSchema = z
  .object({
    teeIntervalMin: z.int(),
    flightCount: z.int().describe('Flights per day'),
    roundMinutes: z.number(),
    waitMinutes: z.number(),
  })
  .meta({ id: 'TeeIntervalPlan' });

export const teeIntervalPlansSchema = z
  .object({
    teeIntervalMin: z.int().describe("The course's current interval"),
    flightCount: z.int().describe('The number of flights on the least played hole'),
    plans: z
      .array(teeIntervalPlanSchema)
      .nullable()
      .describe('Null when a hole has too few flights'),
  })
  .meta({ id: 'TeeIntervalPlans' });
export type TeeIntervalPlans = z.infer<typeof teeIntervalPlansSchema>;

const pastFlightSchema = z
  .object({
    id: idSchema,
    teeTime: timestampSchema,
    utcOffsetMinutes: z.int(),
    shotgunLabel: z.string().nullable(),
    playerNames: z.array(z.string()),
    isAbandoned: z.boolean(),
    holeCount: holeCountSchema,
    completedHoleCount: z.int(),
    totalMinutes: z.number().nullable().describe('Over the completed holes, like the next two'),
    deltaMin: z.number().nullable(),
    waitMinutes: z.number().nullable(),
  })
  .meta({ id: 'PastFlight' });
export type PastFlight = z.infer<typeof pastFlightSchema>;

export const pastFlightsPageSchema = z
  .object({ flights: z.array(pastFlightSchema), nextCursor: idSchema.nullable() })
  .meta({ id: 'PastFlightsPage' });
export type PastFlightsPage = z.infer<typeof pastFlightsPageSchema>;
