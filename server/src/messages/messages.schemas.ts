import * as z from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.ts';

export const messageSchema = z
  .object({
    id: idSchema,
    flightId: idSchema,
    senderRole: z.enum(['golfer', 'marshal', 'organiser']),
    body: z.string().nullable().describe("Null after the sender's account is deleted"),
    template: z.string().nullable(),
    skipHoleNumber: z.int().nullable().describe('The hole that staff ask the flight to skip'),
    sentAt: timestampSchema,
    ackAt: timestampSchema.nullable().describe('When the other side acknowledged or read it'),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;
