import { codeField } from '@fairpace/domain';
import * as z from 'zod';

import { holeNumberSchema } from '../../courses/holes.schemas.ts';
import { flightPreviewSchema } from '../../flights/schemas/flights.schemas.ts';
import {
  idSchema,
  latLngSchema,
  localDateTimeSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { eventHeaderSchema } from '../events.schemas.ts';
import { startSlotSchema } from '../flights/eventFlights.schemas.ts';
import { participantStatusSchema } from '../state/participants.schemas.ts';

export const codeLookupRequestSchema = z
  .object({ code: codeField.describe("A flight's or an event's code") })
  .meta({ id: 'CodeLookupRequest' });
export type CodeLookupRequest = z.infer<typeof codeLookupRequestSchema>;

export const eventPreviewSchema = z
  .object({
    type: z.literal('event'),
    event: eventHeaderSchema,
    courseCentre: latLngSchema,
    isOpenEntryEnabled: z.boolean(),
    utcOffsetMinutes: z.number(),
    ownParticipantId: idSchema
      .nullable()
      .describe('The participant whom the caller joined as, or who has their verified address'),
    isOwnCardScored: z
      .boolean()
      .describe('The caller can choose another name only until their card has a score'),
    isNameListed: z
      .boolean()
      .describe(
        "True when the caller is not a participant, but one without an account has the caller's name",
      ),
    flight: startSlotSchema
      .extend({
        participants: z.array(
          z.object({
            id: idSchema,
            name: z.string(),
            isClaimed: z.boolean(),
            status: participantStatusSchema,
          }),
        ),
        playerCount: z.int().describe('The participants who count towards the limit of a flight'),
      })
      .meta({ id: 'EventEntryFlight' })
      .nullable()
      .describe("The flight with this code, or the caller's own flight for an event code"),
  })
  .meta({ id: 'EventEntryPreview' });
export type EventPreview = z.infer<typeof eventPreviewSchema>;

export const codePreviewSchema = z
  .discriminatedUnion('type', [flightPreviewSchema, eventPreviewSchema])
  .meta({ id: 'CodePreview' });
export type CodePreview = z.infer<typeof codePreviewSchema>;

export const joinEventRequestSchema = z
  .object({
    code: codeField.describe("An event's code, or the code of one of its flights"),
    participantId: idSchema.optional().describe("With a flight code: the caller's name"),
    newFlight: z
      .object({
        teeTime: timestampSchema,
        localTeeTime: localDateTimeSchema.optional().describe('Takes precedence over teeTime'),
        startHole: holeNumberSchema,
      })
      .optional()
      .describe('With an event code and open entry: the flight to create if the caller has none'),
  })
  .meta({ id: 'EventEntryRequest' });
export type JoinEventRequest = z.infer<typeof joinEventRequestSchema>;
