import { MAX_FIXES_PER_REQUEST } from '@fairpace/domain';
import * as z from 'zod';

import { deviceRoleSchema, flightPlanSchema } from '../flights/schemas/flights.schemas.ts';
import { idSchema, timedPositionSchema, timestampSchema } from '../http/schemas.ts';
import { messageSchema } from '../payloads/message.schemas.ts';
import { flightProgressSchema } from '../payloads/progress.schemas.ts';
import { flightPaceSchema, suspensionSchema } from '../pace/pace.schemas.ts';

const fixSchema = timedPositionSchema.extend({ accuracyMeters: z.number() }).meta({ id: 'Fix' });

export const fixBatchSchema = z
  .object({
    flightId: idSchema,
    fixes: z
      .array(fixSchema)
      .max(MAX_FIXES_PER_REQUEST, `Expected at most ${MAX_FIXES_PER_REQUEST} fixes`),
    version: z
      .int()
      .optional()
      .describe('The version of the last response that the device applied'),
    hasPosition: z
      .boolean()
      .optional()
      .describe('False when location is denied, approximate or switched off. Default: true'),
    needsPace: z.boolean().optional().describe("Adds the flight's pace to the response"),
  })
  .meta({ id: 'FixBatch' });
export type FixBatch = z.infer<typeof fixBatchSchema>;

export const fixBatchResultSchema = z
  .object({
    deviceRole: deviceRoleSchema,
    version: z.int(),
    serverTime: timestampSchema,
    lastFixAt: timestampSchema.nullable(),
    messages: z.array(messageSchema).describe('The unacknowledged messages from staff'),
    suspensions: z.array(suspensionSchema),
    pace: flightPaceSchema.optional(),
    update: z
      .object({ plan: flightPlanSchema, progress: flightProgressSchema })
      .optional()
      .describe(
        'Present when more than the position changed after the version in the request, or the device became the primary one',
      ),
  })
  .meta({ id: 'FixBatchResult' });
export type FixBatchResult = z.infer<typeof fixBatchResultSchema>;
