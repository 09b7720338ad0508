import * as z from 'zod';

import { SENDER_ROLES, SKIP_ANSWERS } from '../database/schema/index.ts';
import { idSchema, timestampSchema } from '../http/schemas.ts';

export const messageSchema = z
  .object({
    id: idSchema,
    flightId: idSchema,
    broadcastId: idSchema.nullable().describe('Set when the message went to many flights'),
    senderRole: z.enum(SENDER_ROLES),
    senderName: z.string().nullable().describe('The golfer who replied. Null for staff'),
    body: z.string().nullable().describe("Null after the sender's account is deleted"),
    template: z
      .string()
      .nullable()
      .describe(
        "The client's template key, or skip_hole, start_delayed, play_suspended or play_resumed",
      ),
    skipHoleNumber: z.int().nullable().describe('The hole that staff ask the flight to skip'),
    skipAnswer: z
      .enum([...SKIP_ANSWERS, 'lapsed'])
      .nullable()
      .describe('lapsed: the flight left the hole without an answer'),
    sentAt: timestampSchema,
    ackAt: timestampSchema.nullable().describe('When the other side acknowledged or read it'),
  })
  .meta({ id: 'Message' });
