import { FAIRWAY_RESULTS, SCORE_STATUSES, scoreFieldsSchema } from '@fairpace/domain';
import * as z from 'zod';

import { timestampSchema } from '../http/schemas.ts';

const scoreEditSchema = scoreFieldsSchema
  .extend({ editedAt: timestampSchema })
  .meta({ id: 'ScoreEdit' });

export const holeResultSchema = z
  .object({
    status: z.enum(SCORE_STATUSES).meta({ id: 'ScoreStatus' }),
    strokes: z.int().nullable(),
    putts: z.int().nullable(),
    fairway: z.enum(FAIRWAY_RESULTS).nullable(),
    penalties: z.int().nullable(),
  })
  .meta({ id: 'HoleResult' });

export const scoreEntrySchema = holeResultSchema
  .extend({
    holeNumber: z.int(),
    edits: z
      .array(scoreEditSchema)
      .describe('Lets a client merge its unsent edits as the server will'),
    contestMeters: z.number().nullable(),
    fixedStrokes: z
      .int()
      .nullish()
      .describe('What a pick-up or skip counts since its handicap was erased'),
    skippedAt: timestampSchema.nullable(),
    correctedAt: timestampSchema.nullable().describe('A corrected entry is locked'),
    correctedByName: z.string().nullable(),
  })
  .meta({ id: 'ScoreEntry' });
