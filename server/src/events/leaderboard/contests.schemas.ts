import { eventSettingsFields } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema } from '../../http/schemas.ts';

export const contestSchema = eventSettingsFields.contests.element;

export const contestEntrySchema = z
  .object({
    participantId: idSchema,
    name: z.string(),
    distanceMeters: z.number().nullable().describe('Null for a winner who entered no distance'),
  })
  .meta({ id: 'ContestEntry' });

export const contestResultSchema = contestSchema
  .extend({
    entries: z.array(contestEntrySchema).describe('Best first'),
    winner: contestEntrySchema.nullable().describe('Null until the organiser confirms one'),
  })
  .meta({ id: 'ContestResult' });
export type ContestResult = z.infer<typeof contestResultSchema>;

export const contestWinnerRequestSchema = z
  .object({ participantId: idSchema.nullable().describe('Null withdraws the confirmation') })
  .meta({ id: 'ContestWinnerRequest' });
export type ContestWinnerRequest = z.infer<typeof contestWinnerRequestSchema>;
