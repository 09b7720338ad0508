import { RANKING_BASES } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { sponsorSchema } from '../../sponsors/sponsors.schemas.ts';
import { contestEntrySchema, contestSchema } from './contests.schemas.ts';
import { eventHeaderSchema } from '../events.schemas.ts';
import { participantStatusSchema } from '../state/participants.schemas.ts';

const standingSchema = z.object({
  playerNumber: z.int(),
  position: z.int().nullable().describe('Null when unranked'),
  isTied: z.boolean(),
  isDecidedByCountback: z.boolean(),
  status: participantStatusSchema,
  value: z.int().nullable().describe('The score to par or the points that rank this row'),
  isNoReturn: z.boolean().describe('True when a hole of stroke play was not holed out'),
  thru: z.int().describe('The card is complete when this equals holeCount'),
  holeCount: z.int(),
  gross: z.int(),
  toPar: z.int(),
  net: z.int(),
  netToPar: z.int(),
  isNetUnknown: z
    .boolean()
    .describe(
      "True for a deleted account, whose net, netToPar and points are not the player's result",
    ),
  points: z.int().describe('Stableford points'),
  fairwayPoints: z.int(),
});

const boardSchema = z
  .object({
    division: z.string().nullable().describe('Null for the whole field'),
    basis: z.enum(RANKING_BASES),
  })
  .meta({ id: 'Board' });

const boardChoiceFields = {
  boards: z.array(boardSchema),
  boardIndex: z.int().describe('The board that the rows belong to'),
};

export const boardQuerySchema = z.object({
  boardIndex: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe("An index into a response's boards"),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

const clubhouseRowSchema = standingSchema
  .extend({
    name: z.string(),
    playingHandicap: z.int().nullable(),
    players: z.array(z.object({ name: z.string() })),
  })
  .meta({ id: 'ClubhouseRow' });

const leaderboardRowSchema = clubhouseRowSchema
  .extend({
    participantId: idSchema,
    flightId: idSchema.nullable(),
    roundId: idSchema.nullable(),
    handicap: z.number().nullable().describe('Null for a team'),
    division: z.string().nullable(),
    isConfirmed: z.boolean(),
    players: z.array(
      z.object({
        participantId: idSchema,
        name: z.string(),
        roundId: idSchema.nullable(),
        status: participantStatusSchema,
      }),
    ),
  })
  .meta({ id: 'LeaderboardRow' });

export const leaderboardSchema = z
  .object({
    event: eventHeaderSchema,
    ...boardChoiceFields,
    rows: z.array(leaderboardRowSchema),
    sponsors: z.array(sponsorSchema),
  })
  .meta({ id: 'Leaderboard' });
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const incompleteCardSchema = leaderboardRowSchema
  .pick({ participantId: true, name: true, flightId: true, roundId: true, thru: true })
  .extend({ missingHoleNumbers: z.array(z.int()) })
  .meta({ id: 'IncompleteCard' });
export type IncompleteCard = z.infer<typeof incompleteCardSchema>;

const isVisibleSchema = z
  .boolean()
  .describe('False, with no rows, while live scoring is off and the event is not closed');

export const rankingQuerySchema = boardQuerySchema.extend({
  scope: z
    .enum(['nearby', 'all'])
    .default('nearby')
    .describe("nearby: the leaders, the caller's flight and the rows next to the caller"),
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const eventRankingSchema = z
  .object({
    event: eventHeaderSchema,
    isVisible: isVisibleSchema,
    ...boardChoiceFields,
    rankedCount: z.int(),
    participantCount: z.int().describe('The players or teams on the board'),
    rows: z.array(
      standingSchema
        .extend({
          name: z
            .string()
            .nullable()
            .describe('Null in another flight, unless team names are public'),
          isOwn: z.boolean(),
        })
        .meta({ id: 'EventRankingRow' }),
    ),
  })
  .meta({ id: 'EventRanking' });
export type EventRanking = z.infer<typeof eventRankingSchema>;

export const clubhouseLinkSchema = z
  .object({ url: z.string().describe('Returned only once. It replaces any earlier link') })
  .meta({ id: 'ClubhouseLink' });
export type ClubhouseLink = z.infer<typeof clubhouseLinkSchema>;

export const clubhouseRequestSchema = z
  .object({ token: z.string() })
  .meta({ id: 'ClubhouseRequest' });
export type ClubhouseRequest = z.infer<typeof clubhouseRequestSchema>;

export const clubhouseLeaderboardSchema = z
  .object({
    event: eventHeaderSchema,
    isVisible: isVisibleSchema,
    rows: z.array(clubhouseRowSchema),
    otherBoards: z
      .array(boardSchema.extend({ rows: z.array(clubhouseRowSchema) }))
      .describe('With divisions: each of them, and the leaders on the other basis'),
    contests: z.array(
      contestSchema
        .extend({
          leader: contestEntrySchema.omit({ participantId: true }).nullable(),
          isConfirmed: z.boolean(),
        })
        .meta({ id: 'ClubhouseContest' }),
    ),
    sponsors: z.array(sponsorSchema),
  })
  .meta({ id: 'ClubhouseLeaderboard' });
export type ClubhouseLeaderboard = z.infer<typeof clubhouseLeaderboardSchema>;

const MAX_PRIZE_COUNT = 20;
const prizeCountSchema = z.coerce.number().int().min(0).max(MAX_PRIZE_COUNT);

export const prizeQuerySchema = z.object({
  overallCount: prizeCountSchema,
  divisionCount: prizeCountSchema.describe('For each division'),
  otherBasisCount: prizeCountSchema.describe('For the gross scores of a net event, or the reverse'),
  limit: z.enum(['one_per_player', 'none']),
});
export type PrizeQuery = z.infer<typeof prizeQuerySchema>;

export const prizeListSchema = boardSchema
  .extend({ winners: z.array(z.object({ prizePosition: z.int(), row: clubhouseRowSchema })) })
  .meta({ id: 'PrizeList' });
export type PrizeList = z.infer<typeof prizeListSchema>;
