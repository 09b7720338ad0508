import { HELP_REASONS } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, latLngSchema, timestampSchema } from '../http/schemas.ts';

const helpReasonSchema = z.enum(HELP_REASONS).meta({ id: 'HelpReason' });

export const helpRequestSchema = z
  .object({
    reason: helpReasonSchema,
    position: latLngSchema.nullable().describe('Discarded when it is off the course'),
    calledAt: timestampSchema.optional().describe('When the golfer called. Default: now'),
  })
  .meta({ id: 'HelpRequest' });
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const helpStatusSchema = z
  .object({
    isStaffOnDuty: z.boolean().describe("True when a staff member's phone receives alerts now"),
    call: z
      .object({
        id: idSchema,
        reason: helpReasonSchema,
        calledAt: timestampSchema,
        isTaken: z.boolean(),
      })
      .nullable()
      .describe("The flight's open call, or one that was taken recently"),
  })
  .meta({ id: 'HelpStatus' });
export type HelpStatus = z.infer<typeof helpStatusSchema>;

export const helpCallSchema = z
  .object({
    id: idSchema,
    flightId: idSchema,
    courseId: idSchema,
    callerName: z.string(),
    reason: helpReasonSchema,
    position: latLngSchema.nullable(),
    holeLabel: z.string().nullable().describe("The flight's current hole"),
    calledAt: timestampSchema,
    takenBy: z.object({ userId: idSchema, name: z.string() }).nullable(),
  })
  .meta({ id: 'HelpCall' });
export type HelpCall = z.infer<typeof helpCallSchema>;

export const helpClaimSchema = z
  .object({ isTaken: z.boolean().describe('False hands a call that the caller took back') })
  .meta({ id: 'HelpClaim' });
export type HelpClaim = z.infer<typeof helpClaimSchema>;
