import * as z from 'zod';

import { AUTH_ERROR_STATUSES } from './codes/auth.errors.ts';
import { BOOKINGS_ERROR_STATUSES } from './codes/bookings.errors.ts';
import { CLUBS_ERROR_STATUSES } from './codes/clubs.errors.ts';
import { COURSES_ERROR_STATUSES } from './codes/courses.errors.ts';
import { EVENTS_ERROR_STATUSES } from './codes/events.errors.ts';
import { FLIGHTS_ERROR_STATUSES } from './codes/flights.errors.ts';
import { MESSAGES_ERROR_STATUSES } from './codes/messages.errors.ts';
import { ROUNDS_ERROR_STATUSES } from './codes/rounds.errors.ts';
import { SPONSORS_ERROR_STATUSES } from './codes/sponsors.errors.ts';
import { STATISTICS_ERROR_STATUSES } from './codes/statistics.errors.ts';
import { SUSPENSIONS_ERROR_STATUSES } from './codes/suspensions.errors.ts';
import { COMMON_ERROR_STATUSES } from './codes/common.errors.ts';

/** The HTTP status of every error code. The app maps each code to the user's words. */
export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...BOOKINGS_ERROR_STATUSES,
  ...CLUBS_ERROR_STATUSES,
  ...COURSES_ERROR_STATUSES,
  ...EVENTS_ERROR_STATUSES,
  ...FLIGHTS_ERROR_STATUSES,
  ...MESSAGES_ERROR_STATUSES,
  ...ROUNDS_ERROR_STATUSES,
  ...SPONSORS_ERROR_STATUSES,
  ...STATISTICS_ERROR_STATUSES,
  ...SUSPENSIONS_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .meta({ id: 'ErrorResponse' });
