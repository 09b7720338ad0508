import {
  EVENT_FORMATS,
  EVENT_STATUSES,
  GENDERS,
  PARTICIPANT_STATUSES,
  type Rank,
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
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant } from './columns.ts';
import { courses } from './courses.ts';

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
    /** Replaces the calculated rank in a closed event from which a handicap was erased. */
    frozenRank: jsonb().$type<Rank>(),
  },
  (table) => [index().on(table.eventId), index().on(table.email)],
);
