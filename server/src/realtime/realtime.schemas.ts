import * as z from 'zod';

import { idSchema, timedPositionSchema, timestampSchema } from '../http/schemas.ts';
import { messageSchema } from '../payloads/message.schemas.ts';
import { flightPaceSchema, suspensionSchema } from '../pace/pace.schemas.ts';
import { flightProgressSchema } from '../payloads/progress.schemas.ts';
import { scoreEntrySchema } from '../payloads/scoreEntry.schemas.ts';

const changeVersionSchema = z
  .int()
  .describe("The flight's version at its last change other than a position");

const flightUpdateSchema = z
  .object({
    flightId: idSchema,
    courseId: idSchema,
    version: z.int(),
    changeVersion: changeVersionSchema,
    lastFix: timedPositionSchema.nullable(),
    isPositionOnly: z.boolean().describe('When false, clients refetch the flight'),
  })
  .meta({ id: 'FlightUpdate' });
export type FlightUpdate = z.infer<typeof flightUpdateSchema>;

const trackingReportSchema = z
  .object({
    flightId: idSchema,
    changeVersion: changeVersionSchema,
    serverTime: timestampSchema,
    lastFix: timedPositionSchema,
    pace: flightPaceSchema,
    suspensions: z.array(suspensionSchema),
  })
  .meta({
    id: 'TrackingReport',
    description:
      "Sent to the partners of the tracking phone, in place of their own uploads' responses",
  });

const progressUpdateSchema = z
  .object({
    flightId: idSchema,
    version: z.int(),
    previousChangeVersion: z.int().describe('A client with an older version lacks another change'),
    progress: flightProgressSchema,
  })
  .meta({
    id: 'ProgressUpdate',
    description: 'Precedes the flight:update of a hole change that fixes caused',
  });

/** The time of the change, for events about data that has no version counter. */
const version = timestampSchema;

/** The payload of every Socket.IO event, by event name. Clients send no events. */
export const socketEventsSchema = z
  .object({
    'flight:update': z.object({ flights: z.array(flightUpdateSchema) }),
    'flight:progress': progressUpdateSchema,
    'flight:report': trackingReportSchema,
    'message:new': z.object({ message: messageSchema, version }),
    'message:ack': z.object({ message: messageSchema, version }),
    'intervention:new': z.object({ flightId: idSchema, version }),
    'scorecard:update': z.object({
      flightId: idSchema,
      savedEntry: z
        .object({ roundId: idSchema, entry: scoreEntrySchema })
        .optional()
        .describe("Present after a player's edit, which clients can merge without a refetch"),
      version,
    }),
    'leaderboard:update': z.object({
      eventId: idSchema,
      isScoreOnly: z.boolean().describe("True when only a player's scores changed"),
      version,
    }),
    'course:update': z.object({
      courseId: idSchema,
      change: z.enum(['setup', 'flags', 'sponsors', 'suspension', 'sighting']),
      suspension: suspensionSchema.optional().describe('The suspension that started or ended'),
      version,
    }),
    'marshalling:update': z.object({ version }),
    'teeSheet:update': z.object({ version }),
    'access:update': z.object({ version }),
  })
  .meta({ id: 'SocketEvents' });
export type SocketEvents = z.infer<typeof socketEventsSchema>;

/**
 * - `flight:` its players
 * - `course:` the players of its recent flights, for events without personal data
 * - `club:` its marshals and admins
 * - `event:` its organiser
 * - `event-players:` the players of its recent flights
 * - `user:` every socket of one user
 */
export type Room = `${'flight' | 'course' | 'club' | 'event' | 'event-players' | 'user'}:${string}`;
