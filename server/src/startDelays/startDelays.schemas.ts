import { startDelayMinutesField } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.ts';
import { requestIdSchema } from '../messages/messages.schemas.ts';

const MAX_KNOWN_DELAY_COUNT = 100;

export const startDelayRequestSchema = z
  .object({
    id: requestIdSchema,
    minutes: startDelayMinutesField,
    firstTeeTime: timestampSchema
      .optional()
      .describe(
        'Groups without a phone and with an earlier tee time have gone, and stay as they are',
      ),
    knownDelayIds: z
      .array(idSchema)
      .max(MAX_KNOWN_DELAY_COUNT)
      .optional()
      .describe('The delays that the user saw. The request is refused if another is in force'),
  })
  .meta({ id: 'StartDelayRequest' });
export type StartDelayRequest = z.infer<typeof startDelayRequestSchema>;

export const startDelayChangeSchema = z
  .object({ minutes: z.int().min(0).describe('The new, shorter length. 0 undoes the delay') })
  .meta({ id: 'StartDelayChange' });
export type StartDelayChange = z.infer<typeof startDelayChangeSchema>;

export const startDelaySchema = z
  .object({
    id: idSchema,
    minutes: z.int(),
    authorName: z.string(),
    createdAt: timestampSchema,
    utcOffsetMinutes: z.int(),
    flightCount: z.int().describe('The delayed flights that still wait'),
    canChange: z.boolean().describe("False when an organiser reads a delay by the club's staff"),
  })
  .meta({ id: 'StartDelay' });
export type StartDelay = z.infer<typeof startDelaySchema>;
