import {
  DELAY_CAUSES,
  DELAY_EVIDENCE_TYPES,
  FLIGHT_STATUSES,
  HOLE_LOG_SOURCES,
  PACE_STATUSES,
} from '@fairpace/domain';
import * as z from 'zod';

import {
  idSchema,
  localDateSchema,
  timedPositionSchema,
  timestampSchema,
} from '../http/schemas.ts';
import { delaySectionSchema, groupEstimateSchema, inferredGroupSchema } from './groups.schemas.ts';

export const holeLogSchema = z
  .object({
    holeId: z.string(),
    holeNumber: z.int(),
    enteredAt: timestampSchema,
    leftAt: timestampSchema.nullable(),
    parTimeMin: z.number(),
    source: z.enum(HOLE_LOG_SOURCES),
    isEstimated: z.boolean(),
    breakEndsAt: timestampSchema.nullable(),
    absences: z
      .array(z.object({ startedAt: timestampSchema, endedAt: timestampSchema.nullable() }))
      .optional()
      .describe('From the start of each suspension until the flight was back where it stopped'),
    isAtTurn: z.boolean().optional().describe('Between the ninth green and the next tee'),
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
    gapAheadMin: z
      .number()
      .nullable()
      .describe('Null without a tracked flight ahead, or with a known group in between'),
    waitMinutes: z.number(),
    ownDelayMinutes: z.number(),
    delayCause: z.enum(DELAY_CAUSES).meta({ id: 'DelayCause' }),
    delayEvidence: z.enum(DELAY_EVIDENCE_TYPES).nullish().describe('Set for own_pace'),
    blockedFlightCount: z.int(),
    forecastFinishAt: timestampSchema
      .nullable()
      .describe('Null unless the flight is playing, and while play is suspended'),
    nextTeeWaitMinutes: z.number().nullable().describe('Null without a forecast or a next hole'),
  })
  .meta({ id: 'FlightPace' });

export const liveFlightsQuerySchema = z.object({
  scope: z
    .enum(['day', 'live'])
    .default('day')
    .describe('live omits the flights that ended over an hour ago'),
});
export type LiveFlightsQuery = z.infer<typeof liveFlightsQuerySchema>;

export const flightsAheadQuerySchema = z.object({ flightId: idSchema });
export type FlightsAheadQuery = z.infer<typeof flightsAheadQuerySchema>;

/** Golfers receive it, so it must hold no name, id, code or position. */
const flightAheadSchema = flightPaceSchema
  .pick({ deltaMin: true, paceStatus: true, gapAheadMin: true, delayCause: true })
  .extend({
    holeNumber: z.int(),
    hasPosition: z.boolean().describe('False when the last fix is missing or over 3 minutes old'),
    isEstimated: z.boolean().describe('True for a group without a phone, which has no pace'),
    isBlocking: z.boolean().describe("True for the flight that holds up the caller's flight"),
  })
  .meta({ id: 'FlightAhead' });

export const flightsAheadSchema = z
  .object({
    serverTime: timestampSchema,
    pace: flightPaceSchema,
    delayHoleLabels: z
      .array(z.string())
      .optional()
      .describe("The holes of the delay section that holds up the caller's flight"),
    flights: z.array(flightAheadSchema).describe('Nearest first'),
  })
  .meta({ id: 'FlightsAhead' });
export type FlightsAhead = z.infer<typeof flightsAheadSchema>;

const liveFlightSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    eventId: idSchema.nullable(),
    status: z.enum(FLIGHT_STATUSES),
    teeTime: timestampSchema,
    startHole: z.int(),
    startHoleLabel: z.string(),
    holeCount: z.int(),
    shotgunLabel: z.string().nullable(),
    currentHole: z.int().describe('The starting hole until the flight starts'),
    currentHoleLabel: z.string(),
    utcOffsetMinutes: z.int().describe('At teeTime'),
    isTracked: z.boolean().describe('True once a phone has placed the flight on the course'),
    estimate: groupEstimateSchema.nullable().describe('Set from the start of an untracked group'),
    playerNames: z.array(z.string()),
    holeLogs: z.array(holeLogSchema),
    lastFix: timedPositionSchema.nullable(),
    isPositionUnavailable: z.boolean().describe('True when no device of the flight has a position'),
    version: z.int(),
    pace: flightPaceSchema,
    blockingFlightId: idSchema.nullable().describe('The listed flight that holds this one up'),
    blockingSectionId: z.string().nullable().describe('The delay section that holds it up'),
    unreadReplyCount: z.int(),
    hasPhone: z.boolean().describe('False when no player uses the app'),
    dispatchedAt: timestampSchema.nullable().describe('When a marshal was last dispatched'),
  })
  .meta({ id: 'LiveFlight' });

export const liveFlightsSchema = z
  .object({
    serverTime: timestampSchema,
    date: localDateSchema,
    utcOffsetMinutes: z.int(),
    courseIds: z.array(idSchema).describe('The course and those that share a nine with it'),
    suspensions: z.array(suspensionSchema),
    flights: z.array(liveFlightSchema).describe('Flights of every status, by tee time'),
    inferredGroups: z.array(inferredGroupSchema),
    delaySections: z.array(delaySectionSchema),
  })
  .meta({ id: 'LiveFlights' });
export type LiveFlights = z.infer<typeof liveFlightsSchema>;
