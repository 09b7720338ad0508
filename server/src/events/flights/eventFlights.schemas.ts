import { drawFields, localTimeField, MAX_PARTICIPANTS_PER_EVENT } from '@fairpace/domain';
import * as z from 'zod';

import { holeNumberSchema } from '../../courses/holes.schemas.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { participantSchema } from '../state/participants.schemas.ts';

export const startSlotSchema = z
  .object({ teeTime: timestampSchema, startHole: z.int(), shotgunLabel: z.string().nullable() })
  .meta({ id: 'StartSlot' });

export const startSheetSchema = z
  .object({
    flights: z.array(
      startSlotSchema
        .extend({
          id: idSchema,
          utcOffsetMinutes: z.number(),
          code: z.string(),
          hasStarted: z.boolean(),
          participants: z.array(participantSchema),
        })
        .meta({ id: 'StartSheetFlight' }),
    ),
    closedHoleNumbers: z.array(z.int()).describe('The holes that no card counts'),
    unassignedParticipants: z.array(participantSchema),
    utcOffsetMinutes: z.number(),
  })
  .meta({ id: 'StartSheet' });
export type StartSheet = z.infer<typeof startSheetSchema>;

export const drawRequestSchema = z.object(drawFields).meta({ id: 'DrawRequest' });
export type DrawRequest = z.infer<typeof drawRequestSchema>;

export const eventFlightRequestSchema = z
  .object({
    localTime: localTimeField,
    startHole: holeNumberSchema,
    shotgunLetter: z.enum(['A', 'B']).nullable(),
  })
  .meta({ id: 'EventFlightRequest' });
export type EventFlightRequest = z.infer<typeof eventFlightRequestSchema>;

export const holeClosureRequestSchema = z
  .object({ holeNumber: holeNumberSchema, isClosed: z.boolean() })
  .meta({ id: 'HoleClosureRequest' });
export type HoleClosureRequest = z.infer<typeof holeClosureRequestSchema>;

const assignmentSchema = z
  .object({ participantId: idSchema, flightId: idSchema.nullable() })
  .meta({ id: 'FlightAssignment' });
export type FlightAssignment = z.infer<typeof assignmentSchema>;

export const assignmentsRequestSchema = z
  .object({
    assignments: z
      .array(assignmentSchema)
      .max(MAX_PARTICIPANTS_PER_EVENT)
      .describe('Applied together: one moves a player, two swap or replace players'),
  })
  .meta({ id: 'FlightAssignmentsRequest' });
export type AssignmentsRequest = z.infer<typeof assignmentsRequestSchema>;
