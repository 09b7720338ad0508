import * as z from 'zod';

import { emailField, listedHandicapField, nameField } from '../fields.ts';
import { MAX_PLAYERS_PER_FLIGHT } from '../limits.ts';
import { DRAW_ORDERS, EVENT_FORMATS, RANKING_BASES, START_TYPES } from './types.ts';

const MIN_DRAWN_FLIGHT_SIZE = 2;
const MAX_DRAW_INTERVAL_MINUTES = 30;

const ALLOWANCE_MESSAGE = 'Enter a whole percentage from 0 to 100';
const FLIGHT_SIZE_MESSAGE = `Choose ${MIN_DRAWN_FLIGHT_SIZE} to ${MAX_PLAYERS_PER_FLIGHT} players`;
const INTERVAL_MESSAGE = `Enter 1 to ${MAX_DRAW_INTERVAL_MINUTES} minutes`;

/** A time of day at the course, as HH:mm. */
export const localTimeField = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 08:30');

export const eventSettingsFields = {
  name: nameField,
  format: z.enum(EVENT_FORMATS),
  rankingBasis: z.enum(RANKING_BASES),
  teeSetId: z.string().nullable(),
  handicapAllowancePercent: z
    .int(ALLOWANCE_MESSAGE)
    .min(0, ALLOWANCE_MESSAGE)
    .max(100, ALLOWANCE_MESSAGE),
  isLiveScoringEnabled: z.boolean(),
  isOpenEntryEnabled: z.boolean(),
};

export const participantFields = {
  name: nameField,
  email: emailField.nullable(),
  handicap: listedHandicapField.nullable(),
  /** Null selects the event's tee set. */
  teeSetId: z.string().nullable(),
};

export const drawFields = {
  startType: z.enum(START_TYPES),
  order: z.enum(DRAW_ORDERS),
  firstLocalTime: localTimeField,
  intervalMinutes: z
    .int(INTERVAL_MESSAGE)
    .min(1, INTERVAL_MESSAGE)
    .max(MAX_DRAW_INTERVAL_MINUTES, INTERVAL_MESSAGE),
  flightSize: z
    .int(FLIGHT_SIZE_MESSAGE)
    .min(MIN_DRAWN_FLIGHT_SIZE, FLIGHT_SIZE_MESSAGE)
    .max(MAX_PLAYERS_PER_FLIGHT, FLIGHT_SIZE_MESSAGE),
};
