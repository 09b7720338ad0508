import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { GENDERS, MAX_HOLE_COUNT } from '../course/index.ts';
import { emailField, listedHandicapField, nameField } from '../fields.ts';
import { MAX_PLAYERS_PER_FLIGHT } from '../limits.ts';
import { MAX_DIVISION_LIMIT_COUNT } from './divisions.ts';
import {
  CONTEST_TYPES,
  DIVISION_RULES,
  DRAW_ORDERS,
  EVENT_FORMATS,
  FOUR_BALL_SCORING_METHODS,
  HOLE_SELECTIONS,
  RANKING_BASES,
  START_TYPES,
} from './types.ts';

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
  fourBallScoringMethod: z.enum(FOUR_BALL_SCORING_METHODS),
  isMaximumScore: z.boolean(),
  isCountbackEnabled: z.boolean(),
  holeSelection: z.enum(HOLE_SELECTIONS),
  areTeamNamesPublic: z.boolean(),
  divisionRule: z.enum(DIVISION_RULES),
  divisionHandicapLimits: z
    .array(listedHandicapField)
    .max(MAX_DIVISION_LIMIT_COUNT, `Enter at most ${MAX_DIVISION_LIMIT_COUNT} limits`)
    .refine(
      (limits) => limits.every((limit, index) => limit > (limits[index - 1] ?? -Infinity)),
      'Enter the limits from low to high',
    ),
  contests: z
    .array(
      z.object({ holeNumber: z.int().min(1).max(MAX_HOLE_COUNT), type: z.enum(CONTEST_TYPES) }),
    )
    .max(MAX_HOLE_COUNT)
    .refine(
      (contests) => uniqBy(contests, ({ holeNumber }) => holeNumber).length === contests.length,
      'A hole can have only one contest',
    ),
};

/** The settings that a request can omit, with the values that a new event then gets. */
export const DEFAULT_EVENT_OPTIONS: Pick<
  z.infer<z.ZodObject<typeof eventSettingsFields>>,
  | 'fourBallScoringMethod'
  | 'isMaximumScore'
  | 'isCountbackEnabled'
  | 'holeSelection'
  | 'areTeamNamesPublic'
  | 'divisionRule'
  | 'divisionHandicapLimits'
  | 'contests'
> = {
  fourBallScoringMethod: 'points',
  isMaximumScore: false,
  isCountbackEnabled: true,
  holeSelection: 'all',
  areTeamNamesPublic: false,
  divisionRule: 'none',
  divisionHandicapLimits: [],
  contests: [],
};

export const participantFields = {
  name: nameField,
  email: emailField.nullable(),
  handicap: listedHandicapField.nullable(),
  /** Null selects the event's tee set. */
  teeSetId: z.string().nullable(),
  /** This and the next two keep their stored value when omitted. */
  gender: z.enum(GENDERS).nullish(),
  team: nameField.nullish(),
  division: nameField.nullish(),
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
  /** For the players without a team. It defaults to the format's largest. */
  teamSize: z.int().min(2).max(MAX_PLAYERS_PER_FLIGHT).optional(),
  /** Dissolves the existing teams first. */
  replacesTeams: z.boolean().optional(),
};
