import { codeField, handicapField, MAX_PLAYERS_PER_FLIGHT, nameField } from '@fairpace/domain';
import * as z from 'zod';

import { genderSchema, teeSetSchema } from '../../courses/cards.schemas.ts';
import { nineSchema, holeCountSchema } from '../../courses/courses.schemas.ts';
import { holeNumberSchema, teeSetIdSchema } from '../../courses/holes.schemas.ts';
import { events, REMOVAL_REASONS } from '../../database/schema/index.ts';
import { idSchema, localDateTimeSchema, timestampSchema } from '../../http/schemas.ts';
import { flightPaceSchema, suspensionSchema } from '../../pace/pace.schemas.ts';
import { undoableCommandSchema } from './commands.schemas.ts';
import { flightProgressSchema } from '../../payloads/progress.schemas.ts';

export const deviceRoleSchema = z.enum(['primary', 'standby']).meta({ id: 'DeviceRole' });
export type DeviceRole = z.infer<typeof deviceRoleSchema>;

export const flightPlanSchema = z
  .object({
    teeTime: timestampSchema,
    startHole: z.int(),
    holeCount: holeCountSchema,
    teeSetId: z.string().nullable(),
    isShotgunStart: z.boolean(),
    groupSize: z.int(),
    usesCarts: z.boolean(),
    closedHoleNumbers: z.array(z.int()),
  })
  .meta({ id: 'FlightPlan' });

const flightPlayerSchema = z
  .object({
    roundId: idSchema,
    userId: idSchema.nullable().describe('Null for a guest'),
    name: z.string(),
    handicap: z.number().nullable(),
    playingHandicap: z.int().nullable(),
    gender: genderSchema.nullish(),
    teeSetId: z.string().nullable(),
    teeSetName: z.string().nullable(),
  })
  .meta({ id: 'FlightPlayer' });
export type FlightPlayer = z.infer<typeof flightPlayerSchema>;

export const flightSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    clubId: idSchema,
    courseId: idSchema,
    courseName: z.string(),
    courseRevision: z.int(),
    event: z
      .object({
        id: idSchema,
        name: z.string(),
        format: z.enum(events.format.enumValues),
        status: z.enum(events.status.enumValues),
      })
      .nullable(),
    plan: flightPlanSchema,
    shotgunLabel: z.string().nullable(),
    players: z.array(flightPlayerSchema),
    progress: flightProgressSchema,
    lastCommand: undoableCommandSchema.nullable().describe('The latest one that can be undone'),
    removalReason: z.enum(REMOVAL_REASONS).nullable(),
    pace: flightPaceSchema,
    suspensions: z.array(suspensionSchema),
    isPositionUnavailable: z.boolean(),
    deviceRole: deviceRoleSchema,
    version: z.int(),
    utcOffsetMinutes: z.number(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'Flight' });
export type Flight = z.infer<typeof flightSchema>;

export const activeFlightSchema = z
  .object({ flight: flightSchema.nullable() })
  .meta({ id: 'ActiveFlight' });
export type ActiveFlight = z.infer<typeof activeFlightSchema>;

const planRequestSchema = z.object({
  id: idSchema.describe('Chosen by the client, so that a repeated request creates one flight'),
  teeTime: timestampSchema.optional().describe('Default: now'),
  localTeeTime: localDateTimeSchema.optional().describe('Takes precedence over teeTime'),
  startHole: holeNumberSchema.optional().describe('Default: 1'),
  holeCount: holeCountSchema.optional().describe('Default: all holes of the course'),
  teeSetId: teeSetIdSchema.nullish(),
  groupSize: z
    .int()
    .min(1)
    .max(MAX_PLAYERS_PER_FLIGHT)
    .optional()
    .describe('Default: the number of players'),
  usesCarts: z.boolean().optional().describe('Default: false'),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

export const flightRequestSchema = planRequestSchema
  .extend({ courseId: idSchema })
  .meta({ id: 'FlightRequest' });
export type FlightRequest = z.infer<typeof flightRequestSchema>;

export const untrackedFlightRequestSchema = planRequestSchema
  .extend({
    playerNames: z.array(nameField).min(1).max(MAX_PLAYERS_PER_FLIGHT),
    currentHole: holeNumberSchema.optional(),
  })
  .meta({ id: 'UntrackedFlightRequest' });
export type UntrackedFlightRequest = z.infer<typeof untrackedFlightRequestSchema>;

export const flightPreviewSchema = z
  .object({
    type: z.literal('flight'),
    courseId: idSchema,
    courseName: z.string(),
    nines: z.array(nineSchema).optional().describe("The course's, which name its holes"),
    teeSets: z.array(teeSetSchema),
    plan: flightPlanSchema,
    utcOffsetMinutes: z.number(),
    playerCount: z.int(),
    guests: z.array(z.object({ roundId: idSchema, name: z.string() })),
  })
  .meta({ id: 'FlightPreview' });
export type FlightPreview = z.infer<typeof flightPreviewSchema>;

export const joinFlightRequestSchema = z
  .object({
    code: codeField,
    guestRoundId: idSchema.optional().describe("The guest's column to take over"),
    teeSetId: teeSetIdSchema.optional().describe("Default: the guest's or the flight's"),
  })
  .meta({ id: 'JoinFlightRequest' });
export type JoinFlightRequest = z.infer<typeof joinFlightRequestSchema>;

export const guestRequestSchema = z
  .object({
    roundId: idSchema.describe('Chosen by the client, so that a repeated request adds one guest'),
    name: nameField,
    handicap: handicapField.nullish(),
    gender: genderSchema.nullish().describe("Selects the tee set's card. Default: the men's"),
    teeSetId: teeSetIdSchema.optional().describe("Default: the flight's"),
  })
  .meta({ id: 'GuestRequest' });
export type GuestRequest = z.infer<typeof guestRequestSchema>;
