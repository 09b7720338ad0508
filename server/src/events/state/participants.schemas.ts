import { GENDERS, PARTICIPANT_STATUSES, participantFields } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema } from '../../http/schemas.ts';

export const participantStatusSchema = z
  .enum(PARTICIPANT_STATUSES)
  .meta({ id: 'ParticipantStatus' });

export const participantRequestSchema = z
  .object(participantFields)
  .meta({ id: 'ParticipantRequest' });
export type ParticipantRequest = z.infer<typeof participantRequestSchema>;

export const participantStatusRequestSchema = z
  .object({ status: participantStatusSchema })
  .meta({ id: 'ParticipantStatusRequest' });
export type ParticipantStatusRequest = z.infer<typeof participantStatusRequestSchema>;

export const participantSchema = participantRequestSchema
  .extend({
    id: idSchema,
    playerNumber: z.int().describe('The number in "Player 17", which other flights see'),
    courseHandicap: z.number().nullable().describe('From a start list that gave no index'),
    gender: z.enum(GENDERS).nullable(),
    team: z.string().nullable(),
    division: z.string().nullable(),
    status: participantStatusSchema,
    flightId: idSchema.nullable(),
    roundId: idSchema.nullable().describe('Null without a flight, like the next two properties'),
    playingHandicap: z.int().nullable(),
    teeSetName: z.string().nullable(),
    accountName: z.string().nullable().describe('The golfer who joined as this participant'),
    hasScores: z.boolean(),
  })
  .meta({ id: 'Participant' });
export type Participant = z.infer<typeof participantSchema>;

export const cardSwapRequestSchema = z
  .object({
    participantId: idSchema,
    roundId: idSchema.describe(
      "The participant's round before the swap, so that a repeated request swaps once",
    ),
    movesAccounts: z
      .boolean()
      .describe('True when each golfer follows their scores to the other name'),
  })
  .meta({ id: 'CardSwapRequest' });
export type CardSwapRequest = z.infer<typeof cardSwapRequestSchema>;

export const mergeRequestSchema = z
  .object({ participantId: idSchema.describe('The entry that stays') })
  .meta({ id: 'ParticipantMergeRequest' });
export type MergeRequest = z.infer<typeof mergeRequestSchema>;
