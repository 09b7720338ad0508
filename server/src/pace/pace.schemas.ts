import { DELAY_CAUSES, HOLE_LOG_SOURCES, PACE_STATUSES } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, timestampSchema } from '../http/schemas.ts';

export const holeLogSchema = z
  .object({
    holeNumber: z.int(),
    enteredAt: timestampSchema,
    leftAt: timestampSchema.nullable(),
    parTimeMin: z.number(),
    source: z.enum(HOLE_LOG_SOURCES),
    isEstimated: z.boolean(),
    breakEndsAt: timestampSchema.nullable(),
  })
  .meta({ id: 'HoleLog' });

export const suspensionSchema = z
  .object({
    id: idSchema,
    reason: z.string(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Suspension' });
export type CourseSuspension = z.infer<typeof suspensionSchema>;

export const flightPaceSchema = z
  .object({
    deltaMin: z.number(),
    paceStatus: z.enum(PACE_STATUSES).meta({ id: 'PaceStatus' }),
    gapAheadMin: z.number().nullable().describe('Null without a flight ahead'),
    waitMinutes: z.number(),
    ownDelayMinutes: z.number(),
    delayCause: z.enum(DELAY_CAUSES).meta({ id: 'DelayCause' }),
    blockedFlightCount: z.int(),
    forecastFinishAt: timestampSchema
      .nullable()
      .describe('Null unless the flight is playing, and while play is suspended'),
    nextTeeWaitMinutes: z.number().nullable().describe('Null without a forecast or a next hole'),
  })
  .meta({ id: 'FlightPace' });
