import {
  FAIRWAY_RESULTS,
  MAX_HOLE_COUNT,
  SCORE_STATUSES,
  scoreChangesSchema,
} from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.ts';

const MAX_LATE_EDITS_PER_REQUEST = 5000;

export const holeNumberParameterSchema = z.coerce.number().int().min(1).max(MAX_HOLE_COUNT);

export const scoreEditRequestSchema = scoreChangesSchema
  .safeExtend({
    editedAt: timestampSchema
      .optional()
      .describe('Defaults to now. A future time is clamped to now'),
  })
  .meta({
    id: 'ScoreEditRequest',
    description: 'An omitted field keeps its value; null clears it',
  });
export type ScoreEditRequest = z.infer<typeof scoreEditRequestSchema>;

export const scoreCorrectionSchema = scoreChangesSchema.meta({ id: 'ScoreCorrection' });

const scoreEditSchema = scoreChangesSchema
  .safeExtend({ editedAt: timestampSchema })
  .meta({ id: 'ScoreEdit' });

const holeResultSchema = z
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
    skippedAt: timestampSchema.nullable(),
    correctedAt: timestampSchema.nullable().describe('A corrected entry is locked'),
    correctedByName: z.string().nullable(),
  })
  .meta({ id: 'ScoreEntry' });

export const savedScoreSchema = z
  .object({
    entry: scoreEntrySchema,
    isLate: z
      .boolean()
      .describe('True when the event has closed, so its organiser decides on the edit'),
  })
  .meta({ id: 'SavedScore' });
export type SavedScore = z.infer<typeof savedScoreSchema>;

const cardHoleSchema = z
  .object({ number: z.int(), par: z.int(), strokeIndex: z.int() })
  .meta({ id: 'CardHole' });

export const playerCardSchema = z
  .object({
    roundId: idSchema,
    userId: idSchema.nullable(),
    name: z.string(),
    teeSetName: z.string().nullable(),
    playingHandicap: z.int().nullable(),
    holes: z.array(cardHoleSchema).describe('In playing order'),
    entries: z.array(scoreEntrySchema),
  })
  .meta({ id: 'PlayerCard' });
export type PlayerCard = z.infer<typeof playerCardSchema>;

export const scorecardSchema = z
  .object({
    flightId: idSchema,
    courseName: z.string(),
    editDeadline: timestampSchema
      .nullable()
      .describe('Null until the flight ends or its event closes'),
    players: z.array(playerCardSchema),
  })
  .meta({ id: 'Scorecard' });
export type Scorecard = z.infer<typeof scorecardSchema>;

export const lateScoreSchema = z
  .object({
    editIds: z.array(idSchema),
    roundId: idSchema,
    name: z.string(),
    holeNumber: z.int(),
    par: z.int(),
    isLocked: z.boolean().describe('A late score of a corrected entry can only be dismissed'),
    current: holeResultSchema,
    proposed: holeResultSchema,
    editedAt: timestampSchema,
    receivedAt: timestampSchema,
  })
  .meta({ id: 'LateScore' });
export type LateScore = z.infer<typeof lateScoreSchema>;

export const lateScoreResolutionSchema = z
  .object({
    editIds: z.array(idSchema).min(1).max(MAX_LATE_EDITS_PER_REQUEST),
    status: z.enum(['applied', 'dismissed']),
  })
  .meta({ id: 'LateScoreResolution' });
export type LateScoreResolution = z.infer<typeof lateScoreResolutionSchema>;
