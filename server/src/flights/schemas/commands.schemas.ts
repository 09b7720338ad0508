import * as z from 'zod';

import { holeNumberSchema } from '../../courses/holes.schemas.ts';
import { AUTHOR_ROLES } from '../../database/schema/index.ts';
import { idSchema, localDateTimeSchema, timestampSchema } from '../../http/schemas.ts';

export const UNDOABLE_COMMAND_TYPES = [
  'tee_off',
  'finish',
  'resume',
  'return_to_waiting',
  'set_hole',
  'correct_start_time',
] as const;

export const undoableCommandSchema = z
  .object({
    id: idSchema,
    type: z.enum(UNDOABLE_COMMAND_TYPES),
    at: timestampSchema,
    holeNumber: z.int().nullable(),
    authorRole: z.enum(AUTHOR_ROLES),
  })
  .meta({ id: 'UndoableCommand' });
export type UndoableCommand = z.infer<typeof undoableCommandSchema>;

const commandIdSchema = idSchema
  .optional()
  .describe('Chosen by the client, so that a repeated request acts once');

const commandSchema = z.object({
  id: commandIdSchema,
  at: timestampSchema.optional().describe('When the user acted. Default: now'),
});

export const flightCommandRequestSchema = z
  .discriminatedUnion('type', [
    commandSchema.extend({ type: z.enum(['tee_off', 'finish', 'resume', 'return_to_waiting']) }),
    commandSchema.extend({ type: z.literal('set_hole'), holeNumber: holeNumberSchema }),
  ])
  .meta({ id: 'FlightCommandRequest' });
export type FlightCommandRequest = z.infer<typeof flightCommandRequestSchema>;

export const startTimeRequestSchema = z
  .object({ id: commandIdSchema, startedAt: timestampSchema })
  .meta({ id: 'StartTimeRequest' });
export type StartTimeRequest = z.infer<typeof startTimeRequestSchema>;

export const planChangeRequestSchema = z
  .object({
    teeTime: timestampSchema.optional().describe('Until the flight has left its first tee'),
    localTeeTime: localDateTimeSchema.optional().describe('Takes precedence over teeTime'),
    startHole: holeNumberSchema.optional(),
  })
  .meta({ id: 'PlanChangeRequest' });
export type PlanChangeRequest = z.infer<typeof planChangeRequestSchema>;
