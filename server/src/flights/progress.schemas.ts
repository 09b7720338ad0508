import { FLIGHT_STATUSES, type FlightProgress, PROVISIONAL_STARTS } from '@fairpace/domain';
import * as z from 'zod';

import { timedPositionSchema, timestampSchema } from '../http/schemas.ts';
import { holeLogSchema } from '../pace/pace.schemas.ts';

const nullableTimestampSchema = timestampSchema.nullable();

const detectorStateSchema = z
  .object({
    isTeePending: z.boolean(),
    greenVisit: z.object({ lastFixAt: timestampSchema, wasOnGreen: z.boolean() }).nullable(),
    revert: z
      .object({ holeIndex: z.int(), greenFixCount: z.int(), isRangeLimited: z.boolean() })
      .nullable(),
    recovery: z
      .object({
        holeIndex: z.int(),
        firstFixAt: timestampSchema,
        minProgressMeters: z.number(),
        isEstimated: z.boolean(),
      })
      .nullable(),
    recoveredFromIndex: z.int().nullable(),
    blockedIndex: z.int().nullable(),
    lastFixAt: nullableTimestampSchema,
    lastCommand: z
      .union([
        z.object({ type: z.enum(['tee_off', 'finish', 'resume']), at: timestampSchema }),
        z.object({
          type: z.enum(['set_hole', 'skip_hole']),
          at: timestampSchema,
          holeNumber: z.int(),
        }),
      ])
      .nullable(),
    lastActionAt: nullableTimestampSchema,
    firstScoreAt: nullableTimestampSchema,
    teeVisitAt: nullableTimestampSchema,
    provisionalStart: z.enum(PROVISIONAL_STARTS).nullable(),
    estimatedEntryIndexes: z.array(z.int()),
    isFinishProvisional: z.boolean(),
  })
  .meta({ id: 'DetectorState' });

export const flightProgressSchema = z
  .object({
    status: z.enum(FLIGHT_STATUSES),
    holeLogs: z.array(holeLogSchema),
    finishedAt: nullableTimestampSchema,
    lastFix: timedPositionSchema.nullable(),
    detector: detectorStateSchema,
  })
  .meta({ id: 'FlightProgress' }) satisfies z.ZodType<FlightProgress>;
