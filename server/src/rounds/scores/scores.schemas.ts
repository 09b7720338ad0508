import {
  eventSettingsFields,
  MAX_HOLE_COUNT,
  PARTICIPANT_STATUSES,
  scoreChangesSchema,
  scoreFieldsSchema,
} from '@fairpace/domain';
import { pick } from 'es-toolkit';
import * as z from 'zod';

import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { holeResultSchema, scoreEntrySchema } from '../../payloads/scoreEntry.schemas.ts';

const MAX_LATE_EDITS_PER_REQUEST = 5000;
const MAX_PAPER_SCORE_COUNT = 200;

export const holeNumberParameterSchema = z.coerce.number().int().min(1).max(MAX_HOLE_COUNT);

export const scoreEditRequestSchema = scoreChangesSchema
  .safeExtend({
    editedAt: timestampSchema
      .optional()
      .describe('Defaults to now. A future time is clamped to now'),
    firstHoleNumber: z
      .int()
      .min(1)
      .max(MAX_HOLE_COUNT)
      .optional()
      .describe(
        'Of the card that was scored. The edit follows a later change of the starting hole',
      ),
  })
  .meta({
    id: 'ScoreEditRequest',
    description: 'An omitted field keeps its value; null clears it',
  });
export type ScoreEditRequest = z.infer<typeof scoreEditRequestSchema>;

export const scoreCorrectionSchema = scoreChangesSchema.meta({ id: 'ScoreCorrection' });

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
    courseHandicap: z.int().nullable().describe('Null when it equals playingHandicap'),
    status: z.enum(PARTICIPANT_STATUSES),
    hasLeft: z.boolean(),
    teamNumber: z.int().nullable().describe('Equal for the partners of a team'),
    teammateRoundIds: z
      .array(idSchema)
      .describe('The other members of a one-ball team, who share this card'),
    division: z.string().nullable(),
    confirmedAt: timestampSchema.nullable(),
    holes: z.array(cardHoleSchema).describe('In playing order'),
    entries: z.array(scoreEntrySchema),
  })
  .meta({ id: 'PlayerCard' });
export type PlayerCard = z.infer<typeof playerCardSchema>;

const scorecardEventSchema = z
  .object(
    pick(eventSettingsFields, [
      'name',
      'format',
      'rankingBasis',
      'fourBallScoringMethod',
      'isMaximumScore',
    ]),
  )
  .extend({
    contests: z.array(
      eventSettingsFields.contests.element
        .extend({ bestMeters: z.number().nullable().describe('The mark to beat') })
        .meta({ id: 'ScorecardContest' }),
    ),
  })
  .meta({ id: 'ScorecardEvent' });

export const scorecardSchema = z
  .object({
    flightId: idSchema,
    courseName: z.string(),
    editDeadline: timestampSchema
      .nullable()
      .describe('Null until the flight ends or its event closes'),
    event: scorecardEventSchema.nullable(),
    players: z.array(playerCardSchema),
  })
  .meta({ id: 'Scorecard' });
export type Scorecard = z.infer<typeof scorecardSchema>;

export const paperCardsRequestSchema = z
  .object({
    scores: z
      .array(
        z.object({
          roundId: idSchema,
          holeNumber: z.int(),
          strokes: scoreFieldsSchema.shape.strokes.unwrap(),
        }),
      )
      .max(MAX_PAPER_SCORE_COUNT)
      .describe('Each is stored as a correction. Null strokes clear the hole'),
    confirmedRoundIds: z
      .array(idSchema)
      .max(MAX_PAPER_SCORE_COUNT)
      .describe('The cards that were signed'),
  })
  .meta({ id: 'PaperCardsRequest' });
export type PaperCardsRequest = z.infer<typeof paperCardsRequestSchema>;

export const cardConfirmationSchema = z
  .object({
    confirmedAt: timestampSchema.optional().describe('When the player confirmed. Default: now'),
  })
  .meta({ id: 'CardConfirmation' });
export type CardConfirmation = z.infer<typeof cardConfirmationSchema>;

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
