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
