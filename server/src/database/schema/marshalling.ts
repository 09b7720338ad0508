import { EPISODE_TYPES, HELP_REASONS, type LatLng, type TimedPosition } from '@fairpace/domain';
import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { clubs } from './clubs.ts';
import { instant } from './columns.ts';
import { courses } from './courses.ts';
import { flights } from './flights.ts';

/** A member of staff who is on duty. The row is deleted when the duty ends. */
export const duties = pgTable(
  'duties',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    startedAt: instant().notNull(),
    reportedAt: instant().notNull(),
    offCourseSince: instant(),
    /** The latest position on the course. No earlier one is kept. */
    position: jsonb().$type<TimedPosition>(),
  },
  (table) => [index().on(table.clubId)],
);

export const helpCalls = pgTable(
  'help_calls',
  {
    /** Chosen by the client. */
    id: uuid().primaryKey(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    callerId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: HELP_REASONS }).notNull(),
    position: jsonb().$type<LatLng>(),
    calledAt: instant().notNull(),
    takenByUserId: uuid().references(() => users.id),
    /** When staff took the call, or the golfer cancelled it. */
    closedAt: instant(),
  },
  (table) => [
    index().on(table.flightId),
    index('help_calls_open_index').on(table.calledAt).where(isNull(table.closedAt)),
  ],
);

export const delayEpisodes = pgTable(
  'delay_episodes',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    type: text({ enum: EPISODE_TYPES }).notNull(),
    groupIds: text().array().notNull(),
    /** The alert's text. It names tee times and holes, and no golfer. */
    description: text().notNull(),
    startedAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
    alertedAt: instant(),
  },
  (table) => [index().on(table.courseId, table.lastSeenAt)],
);
