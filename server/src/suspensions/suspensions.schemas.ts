import { suspensionReasonField } from '@fairpace/domain';
import * as z from 'zod';

import { requestIdSchema } from '../messages/messages.schemas.ts';
import { liveFlightsSchema } from '../pace/pace.schemas.ts';

export const suspensionRequestSchema = z
  .object({
    id: requestIdSchema,
    reason: suspensionReasonField,
    scope: z
      .enum(['club', 'course'])
      .optional()
      .describe('Default: club. A course includes those that share a nine with it'),
  })
  .meta({ id: 'SuspensionRequest' });
export type SuspensionRequest = z.infer<typeof suspensionRequestSchema>;

const unacknowledgedFlightSchema = liveFlightsSchema.shape.flights.element
  .pick({
    id: true,
    status: true,
    teeTime: true,
    utcOffsetMinutes: true,
    shotgunLabel: true,
    currentHole: true,
    currentHoleLabel: true,
    playerNames: true,
    hasPhone: true,
    lastFix: true,
    estimate: true,
  })
  .meta({ id: 'UnacknowledgedFlight' });

export const suspensionAcknowledgementsSchema = z
  .object({
    utcOffsetMinutes: z.int(),
    acknowledgedFlightCount: z.int(),
    unacknowledgedFlights: z
      .array(unacknowledgedFlightSchema)
      .describe('Those that can be on the course or at its first tee, by tee time'),
  })
  .meta({ id: 'SuspensionAcknowledgements' });
export type SuspensionAcknowledgements = z.infer<typeof suspensionAcknowledgementsSchema>;
