import { MAX_HOLE_COUNT, messageBodyField, VISIT_OUTCOMES, visitNoteField } from '@fairpace/domain';
import * as z from 'zod';

import { INTERVENTION_TYPES, SKIP_ANSWERS } from '../database/schema/index.ts';
import { idSchema, timestampSchema } from '../http/schemas.ts';
import { messageSchema } from '../payloads/message.schemas.ts';

const MAX_TEMPLATE_LENGTH = 40;
const MAX_READ_MESSAGE_COUNT = 500;

export const requestIdSchema = idSchema.describe(
  'Chosen by the client. A request repeated with the same id takes effect once',
);

const clientTimeSchema = timestampSchema
  .optional()
  .describe('When the user acted, if the request was queued offline. Defaults to now');

export type Message = z.infer<typeof messageSchema>;

export const messageRequestSchema = z
  .object({
    id: requestIdSchema,
    body: messageBodyField,
    template: z.string().max(MAX_TEMPLATE_LENGTH).nullish(),
  })
  .meta({ id: 'MessageRequest' });
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const replyRequestSchema = z
  .object({
    id: requestIdSchema,
    body: messageBodyField,
    sentAt: clientTimeSchema,
    readMessageIds: z
      .array(idSchema)
      .max(MAX_READ_MESSAGE_COUNT)
      .optional()
      .describe(
        'The staff messages that the golfer saw, which the reply acknowledges. Defaults to all before sentAt',
      ),
  })
  .meta({ id: 'ReplyRequest' });
export type ReplyRequest = z.infer<typeof replyRequestSchema>;

export const acknowledgementRequestSchema = z
  .object({ at: clientTimeSchema })
  .meta({ id: 'AcknowledgementRequest' });
export type AcknowledgementRequest = z.infer<typeof acknowledgementRequestSchema>;

export const dispatchRequestSchema = z
  .object({
    id: requestIdSchema,
    marshalId: idSchema.optional().describe('Who is to go. They get an alert'),
  })
  .meta({ id: 'DispatchRequest' });
export type DispatchRequest = z.infer<typeof dispatchRequestSchema>;

export const skipRequestSchema = z
  .object({
    id: requestIdSchema,
    holeNumber: z.int().min(1).max(MAX_HOLE_COUNT).describe("The flight's current hole"),
  })
  .meta({ id: 'SkipRequest' });
export type SkipRequest = z.infer<typeof skipRequestSchema>;

export const skipAnswerRequestSchema = z
  .object({ answer: z.enum(SKIP_ANSWERS), at: clientTimeSchema })
  .meta({ id: 'SkipAnswerRequest' });
export type SkipAnswerRequest = z.infer<typeof skipAnswerRequestSchema>;

const visitOutcomeSchema = z.enum(VISIT_OUTCOMES).meta({ id: 'VisitOutcome' });

export const visitRequestSchema = z
  .object({
    id: requestIdSchema,
    outcome: visitOutcomeSchema,
    note: visitNoteField.nullish(),
    at: clientTimeSchema,
  })
  .meta({ id: 'VisitRequest' });
export type VisitRequest = z.infer<typeof visitRequestSchema>;

export const interventionTypeSchema = z.enum(INTERVENTION_TYPES).meta({ id: 'InterventionType' });

export const interventionSchema = z
  .object({
    id: idSchema,
    type: interventionTypeSchema,
    staffName: z.string(),
    marshalName: z.string().nullable().describe('The marshal whom a dispatch names'),
    outcome: visitOutcomeSchema.nullable(),
    note: z.string().nullable().describe("A visit's note. Null for an organiser"),
    holeNumber: z.int().nullable().describe('The hole that the flight was on, if it was playing'),
    at: timestampSchema,
  })
  .meta({ id: 'Intervention' });
export type Intervention = z.infer<typeof interventionSchema>;
