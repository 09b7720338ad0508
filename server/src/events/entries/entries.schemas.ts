import { codeField } from '@fairpace/domain';
import * as z from 'zod';

import { holeNumberSchema } from '../../courses/holes.schemas.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { eventHeaderSchema } from '../events.schemas.ts';
import { startSlotSchema } from '../flights/eventFlights.schemas.ts';

export const entryLookupRequestSchema = z
  .object({ code: codeField.describe("An event's code, or the code of one of its flights") })
  .meta({ id: 'EventEntryLookupRequest' });
export type EntryLookupRequest = z.infer<typeof entryLookupRequestSchema>;

export const entryPreviewSchema = z
  .object({
    event: eventHeaderSchema,
    isOpenEntryEnabled: z.boolean(),
    utcOffsetMinutes: z.number(),
    ownParticipantId: idSchema
      .nullable()
      .describe('The participant whom the caller joined as, or who has their verified address'),
    flight: startSlotSchema
      .extend({
        participants: z.array(z.object({ id: idSchema, name: z.string(), isClaimed: z.boolean() })),
      })
      .meta({ id: 'EventEntryFlight' })
      .nullable()
      .describe("The flight with this code, or the caller's own flight for an event code"),
  })
  .meta({ id: 'EventEntryPreview' });
export type EntryPreview = z.infer<typeof entryPreviewSchema>;

export const entryRequestSchema = entryLookupRequestSchema
  .extend({
    participantId: idSchema.optional().describe("With a flight code: the caller's name"),
    newFlight: z
      .object({ teeTime: timestampSchema, startHole: holeNumberSchema })
      .optional()
      .describe('With an event code and open entry: the flight to create if the caller has none'),
  })
  .meta({ id: 'EventEntryRequest' });
export type EntryRequest = z.infer<typeof entryRequestSchema>;
