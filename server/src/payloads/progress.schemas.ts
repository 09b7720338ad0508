import {
  FLIGHT_PLACEMENTS,
  FLIGHT_STATUSES,
  type FlightProgress,
  PROVISIONAL_STARTS,
} from '@fairpace/domain';
import * as z from 'zod';

import { timedPositionSchema, timestampSchema } from '../http/schemas.ts';
import { holeLogSchema } from '../pace/pace.schemas.ts';

const nullableTimestampSchema = timestampSchema.nullable();

const stageTrackerSchema = z.object({
  lastFixAt: nullableTimestampSchema,
  greenSeconds: z.number(),
  greensideSeconds: z.number(),
  hasGapAtGreen: z.boolean(),
  segmentStart: z.object({ at: timestampSchema, progressMeters: z.number() }).nullable(),
  segments: z.array(z.object({ meters: z.number(), seconds: z.number() })),
});

const greenApproachSchema = z.object({
  arrivedAt: timestampSchema,
  greenFixCount: z.int(),
  parking: z
    .object({
      startedAt: timestampSchema,
      lastFixAt: timestampSchema,
      fixCount: z.int(),
      teeDistanceMeters: z.number(),
    })
    .optional(),
});

const detectorStateSchema = z
  .object({
    isTeePending: z.boolean(),
    isTeeShotPending: z.boolean(),
    greenApproach: greenApproachSchema.nullable(),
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
    rewind: z
      .object({
        at: timestampSchema,
        holeLogs: z.array(holeLogSchema),
        estimatedEntryIndexes: z.array(z.int()),
        nextTeeFixAt: timestampSchema.optional(),
      })
      .nullable(),
    shelter: z
      .object({ stopProgressMeters: z.number(), minProgressMeters: z.number().nullable() })
      .nullable(),
    holedOutAt: nullableTimestampSchema,
    lastFixAt: nullableTimestampSchema,
    lastCommand: z
      .object({ type: z.string(), at: timestampSchema, holeNumber: z.int().optional() })
      .nullable(),
    lastActionAt: nullableTimestampSchema,
    teeVisitAt: nullableTimestampSchema,
    provisionalStart: z.enum(PROVISIONAL_STARTS).nullable(),
    estimatedEntryIndexes: z.array(z.int()),
    isFinishProvisional: z.boolean(),
    stageTracker: stageTrackerSchema,
  })
  .meta({ id: 'DetectorState' });

export const flightProgressSchema = z
  .object({
    status: z.enum(FLIGHT_STATUSES),
    placement: z.enum(FLIGHT_PLACEMENTS),
    holeLogs: z.array(holeLogSchema),
    finishedAt: nullableTimestampSchema,
    lastFix: timedPositionSchema.nullable(),
    detector: detectorStateSchema,
  })
  .meta({ id: 'FlightProgress' }) satisfies z.ZodType<FlightProgress>;
