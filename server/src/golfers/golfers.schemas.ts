import { FLIGHT_STATUSES, nameField } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.ts';

export const golferSearchQuerySchema = z.object({ search: nameField });
export type GolferSearchQuery = z.infer<typeof golferSearchQuerySchema>;

const golferMatchSchema = z
  .object({
    userId: idSchema
      .nullable()
      .describe('Null for a name from a card or tee sheet, without an account'),
    name: z.string(),
    roundCount: z.int(),
    lastDate: z.string(),
  })
  .meta({ id: 'GolferMatch' });
export type GolferMatch = z.infer<typeof golferMatchSchema>;

export const golferMatchesSchema = z.array(golferMatchSchema);

export const golferQuerySchema = z.object({
  name: nameField,
  userId: idSchema.optional().describe('Selects an account, whatever its name is now'),
});
export type GolferQuery = z.infer<typeof golferQuerySchema>;

const golferRoundSchema = z
  .object({
    flightId: idSchema,
    courseId: idSchema,
    courseName: z.string(),
    teeTime: timestampSchema,
    utcOffsetMinutes: z.number(),
    status: z.enum(FLIGHT_STATUSES),
    completedHoleCount: z.int(),
    totalMinutes: z.number().nullable().describe('Null unless a phone tracked the flight'),
    waitMinutes: z.number().nullable().describe('Null unless the round is attributed'),
    ownDelayMinutes: z
      .number()
      .nullable()
      .describe('Over par time, without waiting. Null likewise'),
  })
  .meta({ id: 'GolferRound' });
export type GolferRound = z.infer<typeof golferRoundSchema>;

export const golferRoundsSchema = z
  .object({
    rounds: z.array(golferRoundSchema).describe('The latest 100, latest first'),
    attributedRoundCount: z.int(),
    minAttributedRoundCount: z.int(),
    means: z
      .object({ waitMinutes: z.number(), ownDelayMinutes: z.number() })
      .nullable()
      .describe('Per 18 holes. Null with fewer than minAttributedRoundCount rounds'),
  })
  .meta({ id: 'GolferRounds' });
export type GolferRounds = z.infer<typeof golferRoundsSchema>;
