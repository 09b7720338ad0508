import {
  type Contest,
  CONTEST_TYPES,
  type CourseCards,
  DEFAULT_EVENT_OPTIONS,
  DIVISION_RULES,
  EVENT_FORMATS,
  EVENT_STATUSES,
  type EventResult,
  FOUR_BALL_SCORING_METHODS,
  GENDERS,
  HOLE_SELECTIONS,
  PARTICIPANT_STATUSES,
  RANKING_BASES,
} from '@fairpace/domain';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant } from './columns.ts';
import { courses } from './courses.ts';
import { createLowerNameIndex, createNameSuffixIndex } from './nameIndexes.ts';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    organiserId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    date: date().notNull(),
    code: text().notNull().unique(),
    teeSetId: text(),
    format: text({ enum: EVENT_FORMATS }).notNull(),
    rankingBasis: text({ enum: RANKING_BASES }).notNull().default('gross'),
    handicapAllowancePercent: integer().notNull().default(95),
    status: text({ enum: EVENT_STATUSES }).notNull().default('draft'),
    isLiveScoringEnabled: boolean().notNull().default(true),
    isOpenEntryEnabled: boolean().notNull().default(false),
    fourBallScoringMethod: text({ enum: FOUR_BALL_SCORING_METHODS })
      .notNull()
      .default(DEFAULT_EVENT_OPTIONS.fourBallScoringMethod),
    isMaximumScore: boolean().notNull().default(DEFAULT_EVENT_OPTIONS.isMaximumScore),
    isCountbackEnabled: boolean().notNull().default(DEFAULT_EVENT_OPTIONS.isCountbackEnabled),
    holeSelection: text({ enum: HOLE_SELECTIONS })
      .notNull()
      .default(DEFAULT_EVENT_OPTIONS.holeSelection),
    areTeamNamesPublic: boolean().notNull().default(DEFAULT_EVENT_OPTIONS.areTeamNamesPublic),
    divisionRule: text({ enum: DIVISION_RULES })
      .notNull()
      .default(DEFAULT_EVENT_OPTIONS.divisionRule),
    divisionHandicapLimits: jsonb().$type<number[]>().notNull().default([]),
    contests: jsonb().$type<Contest[]>().notNull().default([]),
    /** The cards of all its players. Null for a draft, which uses the course's. */
    cards: jsonb().$type<CourseCards>(),
    /** The holes that no card counts. Null until the organiser changes them. */
    closedHoleNumbers: integer().array(),
    closedAt: instant(),
    clubhouseTokenHash: text().unique('events_clubhouse_token_hash_unique'),
  },
  (table) => [index().on(table.organiserId)],
);

export const eventParticipants = pgTable(
  'event_participants',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** The number in "Player 17", which golfers of other flights see in place of the name. */
    playerNumber: integer().notNull(),
    name: text().notNull(),
    email: text(),
    handicap: doublePrecision(),
    /** From a start list that gives no index. It is not adjusted for slope and rating again. */
    courseHandicap: doublePrecision(),
    gender: text({ enum: GENDERS }),
    /** Null selects the event's tee set. */
    teeSetId: text(),
    status: text({ enum: PARTICIPANT_STATUSES }).notNull().default('active'),
    team: text(),
    division: text(),
    /** True after the golfer deleted their account. */
    isAnonymized: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.eventId),
    index().on(table.email),
    createNameSuffixIndex('event_participants', 'name'),
    createLowerNameIndex('event_participants', 'name'),
  ],
);

/** Apart from `events`, whose row every score write locks for sharing. */
export const eventVersions = pgTable('event_versions', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
  /** Increases with every change that can affect the standings. */
  version: integer().notNull(),
  /** For each of the latest versions, oldest first: the round whose score changed, or null for any other change. */
  changedRoundIds: jsonb().$type<(string | null)[]>().notNull().default([]),
});

/** The result of a closed event. */
export const eventResults = pgTable('event_results', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
  result: jsonb().$type<EventResult>().notNull(),
});

export const contestWinners = pgTable(
  'contest_winners',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    holeNumber: integer().notNull(),
    type: text({ enum: CONTEST_TYPES }).notNull(),
    participantId: uuid()
      .notNull()
      .references(() => eventParticipants.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.holeNumber] })],
);
