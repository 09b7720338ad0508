import { FLIGHT_STATUSES, MISS_SIDES } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, localDateSchema } from '../../http/schemas.ts';
import { flightPaceSchema } from '../../pace/pace.schemas.ts';
import { sponsorSchema } from '../../sponsors/sponsors.schemas.ts';
import { playerCardSchema } from '../scores/scores.schemas.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

const roundTotalsSchema = z
  .object({
    holeCount: z.int(),
    par: z.int(),
    thru: z.int(),
    isComplete: z.boolean(),
    gross: z.int(),
    toPar: z.int(),
    net: z.int(),
    netToPar: z.int(),
    fairwayPoints: z.int(),
    recordedFairwayCount: z.int(),
    remainingFairwayCount: z.int(),
    greenInRegulationCount: z.int(),
    recordedGreenCount: z.int(),
    putts: z.int().nullable(),
    penalties: z.int(),
  })
  .meta({ id: 'RoundTotals' });

const roundTimeSchema = flightPaceSchema
  .pick({ deltaMin: true, paceStatus: true })
  .extend({
    totalMinutes: z.number().describe('Without suspensions and the halfway break'),
    holes: z.array(
      z.object({
        holeNumber: z.int(),
        overParMinutes: z.number().nullable().describe('Null for a hole that was not timed'),
      }),
    ),
  })
  .meta({ id: 'RoundTime' });
export type RoundTime = z.infer<typeof roundTimeSchema>;

const pastRoundSchema = z
  .object({
    id: idSchema,
    flightId: idSchema,
    flightStatus: z.enum(FLIGHT_STATUSES),
    hasLeft: z
      .boolean()
      .describe("A player who left can read only their own card, not the flight's"),
    courseId: idSchema,
    courseName: z.string(),
    teeSetName: z.string().nullable(),
    playDate: localDateSchema,
    event: z.object({ id: idSchema, name: z.string() }).nullable(),
    totals: roundTotalsSchema,
    time: roundTimeSchema.nullable().describe('Null when the clock never started'),
    waitMinutes: z.number().nullable().describe('Null when unknown, or for a player who left'),
    isPersonalBest: z.boolean(),
  })
  .meta({ id: 'PastRound' });
export type PastRound = z.infer<typeof pastRoundSchema>;

export const pastRoundsQuerySchema = z.object({
  cursor: idSchema.optional().describe("The previous page's nextCursor"),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PastRoundsQuery = z.infer<typeof pastRoundsQuerySchema>;

export const pastRoundsPageSchema = z
  .object({ rounds: z.array(pastRoundSchema), nextCursor: idSchema.nullable() })
  .meta({ id: 'PastRoundsPage' });
export type PastRoundsPage = z.infer<typeof pastRoundsPageSchema>;

export const roundSummarySchema = pastRoundSchema
  .extend({
    card: playerCardSchema,
    averageFairwayPoints: z
      .number()
      .nullable()
      .describe(
        "The hit rate of the golfer's earlier rounds, times this round's recorded fairways",
      ),
    sponsors: z.array(sponsorSchema).describe("The event's sponsors come first"),
  })
  .meta({ id: 'RoundSummary' });
export type RoundSummary = z.infer<typeof roundSummarySchema>;

const fairwayInsightSchema = z
  .object({
    strokesSavedPerHole: z.number().describe('Can be zero or negative'),
    usualMissSide: z.enum(MISS_SIDES).nullable(),
    hitCount: z.int(),
    missCount: z.int(),
  })
  .meta({ id: 'FairwayInsight' });

export const golferStatisticsSchema = z
  .object({
    holeCount: z.int().describe('The length of the rounds in the averages'),
    averageScore: z.number().nullable(),
    averageTotalMinutes: z.number().nullable(),
    fairwayHitRate: z.number().nullable().describe('From 0 to 1'),
    fairwayInsight: fairwayInsightSchema.nullable(),
  })
  .meta({ id: 'GolferStatistics' });
export type GolferStatistics = z.infer<typeof golferStatisticsSchema>;
