import * as z from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { sponsorSchema } from '../../sponsors/sponsors.schemas.ts';
import { eventHeaderSchema } from '../events.schemas.ts';
import { participantStatusSchema } from '../participants/participants.schemas.ts';

const standingSchema = z.object({
  playerNumber: z.int(),
  position: z.int().nullable().describe('Null when unranked'),
  isTied: z.boolean(),
  isDecidedByCountback: z.boolean(),
  status: participantStatusSchema,
  thru: z.int().describe("The card is complete when this equals the event's holeCount"),
  gross: z.int(),
  toPar: z.int(),
  net: z.int(),
  netToPar: z.int(),
  isNetUnknown: z
    .boolean()
    .describe("True for a deleted account, whose net and netToPar are not the player's result"),
  fairwayPoints: z.int(),
});

const clubhouseRowSchema = standingSchema
  .extend({ name: z.string(), playingHandicap: z.int().nullable() })
  .meta({ id: 'ClubhouseRow' });

const leaderboardRowSchema = clubhouseRowSchema
  .extend({
    participantId: idSchema,
    flightId: idSchema.nullable(),
    roundId: idSchema.nullable(),
    handicap: z.number().nullable(),
  })
  .meta({ id: 'LeaderboardRow' });

export const leaderboardSchema = z
  .object({
    event: eventHeaderSchema,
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

export const rankingQuerySchema = z.object({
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
    rankedCount: z.int(),
    participantCount: z.int(),
    rows: z.array(
      standingSchema
        .extend({
          name: z.string().nullable().describe('Null for a player of another flight'),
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
    sponsors: z.array(sponsorSchema),
  })
  .meta({ id: 'ClubhouseLeaderboard' });
export type ClubhouseLeaderboard = z.infer<typeof clubhouseLeaderboardSchema>;
