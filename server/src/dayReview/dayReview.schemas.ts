import { HOLE_STATES } from '@fairpace/domain';
import * as z from 'zod';

import { clockChangeSchema, idSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';
import { interventionSchema } from '../messages/messages.schemas.ts';
import { suspensionSchema } from '../pace/pace.schemas.ts';

const waitSchema = z.object({
  causeType: z
    .enum(['flight', 'section', 'queue'])
    .describe('A slow flight, groups without a phone, or a queue that no slow group led'),
  minutes: z.number(),
  holeLabels: z.array(z.string()).describe('The holes with most of it'),
});

/** Golfers receive it, so it must identify no other flight. */
const delayExplanationSchema = z
  .object({
    deltaMin: z.number(),
    waitMinutes: z.number(),
    unattributedMinutes: z.number().describe('Over par time, and either waiting or own play'),
    ownDelayMinutes: z.number(),
    slowHoleLabels: z.array(z.string()).describe('Where the evidence names the flight as slow'),
    waits: z.array(waitSchema).describe('The longest first'),
  })
  .meta({ id: 'DelayExplanation' });

const staffExplanationSchema = delayExplanationSchema
  .extend({
    waits: z.array(
      waitSchema.extend({
        flightId: z.string().nullable().describe('The slow flight, or the one behind the section'),
      }),
    ),
  })
  .meta({ id: 'StaffDelayExplanation' });
export type StaffExplanation = z.infer<typeof staffExplanationSchema>;

export const flightDelaySchema = z
  .object({
    explanation: delayExplanationSchema.nullable().describe('Null for an untracked flight'),
  })
  .meta({ id: 'FlightDelay' });
export type FlightDelay = z.infer<typeof flightDelaySchema>;

const dayHoleSchema = z
  .object({
    holeId: z.string(),
    enteredAt: timestampSchema,
    leftAt: timestampSchema.describe('For the current hole, the time of the response'),
    state: z.enum(HOLE_STATES).meta({ id: 'HoleState' }),
    deltaMin: z.number().nullable().describe("The round's delta at leftAt. Null for an estimate"),
  })
  .meta({ id: 'DayHole' });
export type DayHole = z.infer<typeof dayHoleSchema>;

const dayInterventionSchema = interventionSchema
  .pick({ type: true, outcome: true, staffName: true, at: true })
  .meta({ id: 'DayIntervention' });
export type DayIntervention = z.infer<typeof dayInterventionSchema>;

const dayFlightSchema = z
  .object({
    id: idSchema,
    teeTime: timestampSchema,
    shotgunLabel: z.string().nullable(),
    startHoleLabel: z.string(),
    playerNames: z.array(z.string()),
    holes: z.array(dayHoleSchema),
    roundMinutes: z.number().nullable().describe('Null unless a tracked flight has finished'),
    explanation: staffExplanationSchema.nullable().describe('Null for an untracked flight'),
    interventions: z.array(dayInterventionSchema),
  })
  .meta({ id: 'DayFlight' });
export type DayFlight = z.infer<typeof dayFlightSchema>;

export const dayReviewSchema = z
  .object({
    date: localDateSchema,
    utcOffsetMinutes: z.int().describe('At noon'),
    clockChanges: z.array(clockChangeSchema),
    courseIds: z.array(idSchema).describe('The course and those that share a nine with it'),
    suspensions: z.array(suspensionSchema),
    flights: z.array(dayFlightSchema).describe('Those that have started, by tee time'),
    inferredGroups: z.array(
      z.object({ id: z.string(), teeTime: timestampSchema, holes: z.array(dayHoleSchema) }),
    ),
  })
  .meta({ id: 'DayReview' });
export type DayReview = z.infer<typeof dayReviewSchema>;

export const dayTrackSchema = z
  .object({
    flightId: idSchema,
    times: z.array(timestampSchema).describe('Ascending, at most one a minute'),
    latitudes: z.array(z.number()),
    longitudes: z.array(z.number()),
  })
  .meta({ id: 'DayTrack' });
export type DayTrack = z.infer<typeof dayTrackSchema>;
