import { codeField } from '@fairpace/domain';
import * as z from 'zod';

import { teeSetSchema } from '../courses/cards.schemas.ts';
import { holeNumberSchema, teeSetIdSchema } from '../courses/holes.schemas.ts';
import { flightRequestSchema } from '../flights/schemas/flights.schemas.ts';
import { idSchema, timestampSchema } from '../http/schemas.ts';

/** It stands in for the flight's id, which a golfer outside the flight never receives. */
const bookingStartSchema = z
  .object({ courseId: idSchema, teeTime: timestampSchema, startHole: holeNumberSchema })
  .meta({ id: 'BookingStart' });
export type BookingStart = z.infer<typeof bookingStartSchema>;

export const teeTimeSchema = bookingStartSchema
  .extend({
    courseName: z.string(),
    startHoleLabel: z.string(),
    holeCount: z.int(),
    groupSize: z.int().nullable().describe('Null when nobody has given it'),
    usesCarts: z.boolean(),
    teeSets: z.array(teeSetSchema),
    utcOffsetMinutes: z.number(),
    isTaken: z.boolean().describe('Somebody has joined, so only its own code admits others'),
  })
  .meta({ id: 'TeeTime' });
export type TeeTime = z.infer<typeof teeTimeSchema>;

const playerIdSchema = z
  .string()
  .describe("A guest column's round id, or a booked player's index before anyone has joined");

const listedPlayerSchema = z.object({ id: playerIdSchema, name: z.string() });
export type ListedPlayer = z.infer<typeof listedPlayerSchema>;

export const codeRequestSchema = z.object({ code: codeField }).meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const teeTimeOfferSchema = z
  .object({
    source: z.enum(['poster', 'booking', 'flight']).describe('`booking` until somebody joins'),
    clubName: z.string(),
    teeTimes: z.array(teeTimeSchema).describe("A poster's coming times, or the code's one flight"),
    players: z.array(listedPlayerSchema).describe('The free names. Empty for a poster'),
  })
  .meta({ id: 'TeeTimeOffer' });
export type TeeTimeOffer = z.infer<typeof teeTimeOfferSchema>;

export const bookingRequestSchema = flightRequestSchema
  .pick({ groupSize: true, usesCarts: true })
  .extend({
    code: codeField.optional().describe("A flight's or a poster's code"),
    start: bookingStartSchema.optional().describe("Required without a flight's code"),
    playerId: playerIdSchema.optional(),
    teeSetId: teeSetIdSchema.optional(),
  })
  .meta({ id: 'BookingRequest' });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const ownBookingSchema = teeTimeSchema
  .extend({ code: z.string(), ownName: z.string(), playerNames: z.array(z.string()) })
  .meta({ id: 'OwnBooking' });
export type OwnBooking = z.infer<typeof ownBookingSchema>;
