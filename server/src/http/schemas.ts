import { localTimeField } from '@fairpace/domain';
import * as z from 'zod';

const MAX_TIMESTAMP = Date.UTC(2200, 0);

/** Lower case, because room names and cache keys compare ids as strings. */
export const idSchema = z.uuid().toLowerCase();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** A date in a course's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '2200', 'Expected a year from 1970 to 2199');

/** A time as a user typed it. Only the server knows the UTC offset that the course has then. */
export const localDateTimeSchema = z
  .object({ date: localDateSchema, time: localTimeField })
  .meta({ id: 'LocalDateTime' });

export const latLngSchema = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .meta({ id: 'LatLng' });

export const timedPositionSchema = latLngSchema
  .extend({ at: timestampSchema })
  .meta({ id: 'TimedPosition' });

export const clockChangeSchema = z
  .object({
    at: timestampSchema,
    previousUtcOffsetMinutes: z.int(),
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'ClockChange' });
export type ClockChange = z.infer<typeof clockChangeSchema>;
