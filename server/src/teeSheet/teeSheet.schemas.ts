import {
  bookingFields,
  CLEARANCE_STATUSES,
  codeField,
  MAX_BOOKINGS_PER_REQUEST,
} from '@fairpace/domain';
import * as z from 'zod';

import { holeNumberSchema } from '../courses/holes.schemas.ts';
import { idSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';

export const teeSheetQuerySchema = z.object({
  date: localDateSchema.optional().describe('Default: today at the course'),
  scope: z
    .enum(['day', 'tee'])
    .default('day')
    .describe('tee lists only the groups that started in the last 30 minutes'),
});
export type TeeSheetQuery = z.infer<typeof teeSheetQuerySchema>;

const groupSchema = z
  .object({
    id: idSchema.describe("The flight's id"),
    code: z.string(),
    courseId: idSchema,
    teeId: idSchema.describe('The physical hole on which the group starts'),
    teeTime: timestampSchema,
    utcOffsetMinutes: z.number(),
    startHole: z.int(),
    shotgunLabel: z.string().nullable(),
    holeCount: bookingFields.holeCount,
    usesCarts: z.boolean(),
    players: z
      .array(
        z.object({
          name: z.string(),
          email: z.string().nullable(),
          handicap: z.number().nullable(),
        }),
      )
      .describe("The booking's players, or else those on the flight's card"),
    mergedFlightIds: z.array(idSchema).describe('The flights that were merged into this one'),
    eventName: z.string().nullable(),
    parTimeMinutes: z.number(),
    absence: z.enum(['no_show', 'cancelled']).nullable(),
    isCheckedIn: z.boolean().describe('A golfer has joined with a phone'),
    isTracked: z.boolean().describe('A phone has placed the group on the course'),
    isOnTee: z.boolean(),
    teedOffAt: timestampSchema.nullable(),
    clearance: z.object({
      status: z.enum(CLEARANCE_STATUSES),
      distanceMeters: z.number().nullable(),
    }),
  })
  .meta({ id: 'TeeSheetGroup' });
export type TeeSheetGroup = z.infer<typeof groupSchema>;

export const teeSheetSchema = z
  .object({
    date: localDateSchema,
    teeIntervalMin: z.int(),
    suspendedAt: timestampSchema.optional().describe('Present while play is suspended'),
    courses: z
      .array(
        z
          .object({
            id: idSchema,
            name: z.string(),
            holes: z.array(z.object({ id: idSchema, number: z.int(), label: z.string() })),
          })
          .meta({ id: 'TeeSheetCourse' }),
      )
      .describe('The course, and those that share a nine with it'),
    groups: z.array(groupSchema).describe('By tee time'),
  })
  .meta({ id: 'TeeSheet' });
export type TeeSheet = z.infer<typeof teeSheetSchema>;

export const bookingRequestSchema = z
  .object({
    ...bookingFields,
    id: idSchema.describe("A flight's id, or one that the client chose for a new group"),
    courseId: idSchema,
    startHole: holeNumberSchema,
  })
  .meta({ id: 'GroupBooking' });

export const bookingsRequestSchema = z
  .object({
    date: localDateSchema,
    bookings: z.array(bookingRequestSchema).min(1).max(MAX_BOOKINGS_PER_REQUEST),
  })
  .meta({ id: 'BookingsRequest' });
export type BookingsRequest = z.infer<typeof bookingsRequestSchema>;

export const ABSENCES = ['no_show', 'cancelled', 'removed'] as const;

export const absenceRequestSchema = z
  .object({
    flightIds: z.array(idSchema).min(1).max(MAX_BOOKINGS_PER_REQUEST),
    absence: z
      .enum(ABSENCES)
      .nullable()
      .describe('`removed` also takes a group off the sheet. Null restores it'),
  })
  .meta({ id: 'AbsenceRequest' });
export type AbsenceRequest = z.infer<typeof absenceRequestSchema>;

export const teeTimesRequestSchema = z
  .object({
    flights: z
      .array(z.object({ id: idSchema, teeTime: timestampSchema }))
      .min(1)
      .max(MAX_BOOKINGS_PER_REQUEST)
      .describe('Applied together, so that two groups can swap their times'),
  })
  .meta({ id: 'TeeTimesRequest' });
export type TeeTimesRequest = z.infer<typeof teeTimesRequestSchema>;

export const mergeRequestSchema = z
  .object({ flightIds: z.array(idSchema).length(2) })
  .meta({ id: 'FlightMergeRequest' });
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

export const mergeResultSchema = z
  .object({ keptFlightId: idSchema, mergedFlightId: idSchema })
  .meta({ id: 'FlightMerge' });
export type MergeResult = z.infer<typeof mergeResultSchema>;

export const posterRequestSchema = z
  .object({ replacedCode: codeField.optional().describe('Ends this code and issues another') })
  .meta({ id: 'PosterRequest' });
export type PosterRequest = z.infer<typeof posterRequestSchema>;

export const posterSchema = z.object({ code: z.string() }).meta({ id: 'Poster' });
export type Poster = z.infer<typeof posterSchema>;
