import type { FairwayResult, ScoreEdit, ScoreStatus } from '@fairpace/domain';
import {
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant, NOW } from './columns.ts';
import { flights, rounds } from './flights.ts';

/** A cleared entry keeps its row, so that an older edit that arrives later cannot restore it. */
export const scoreEntries = pgTable(
  'score_entries',
  {
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    holeNumber: integer().notNull(),
    status: text().$type<ScoreStatus>().notNull(),
    strokes: integer(),
    putts: integer(),
    fairway: text().$type<FairwayResult>(),
    penalties: integer(),
    contestMeters: doublePrecision(),
    /** The net double bogey that the hole counted when its player's handicap was erased. */
    fixedStrokes: integer(),
    edits: jsonb().$type<ScoreEdit[]>().notNull(),
    skippedAt: instant(),
    correctedAt: instant(),
    correctedByUserId: uuid().references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.holeNumber] })],
);

/** Edits that were made before their event closed and arrived after it. */
export const lateScores = pgTable(
  'late_scores',
  {
    id: uuid().primaryKey().defaultRandom(),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    holeNumber: integer().notNull(),
    edit: jsonb().$type<ScoreEdit>().notNull(),
    receivedAt: instant().notNull().default(NOW),
    /** A resolved row stays, so that a repeated request does not make it pending again. */
    status: text({ enum: ['pending', 'applied', 'dismissed'] })
      .notNull()
      .default('pending'),
  },
  (table) => [unique('late_scores_edit_unique').on(table.roundId, table.holeNumber, table.edit)],
);

/** A flight's card before a change of its starting hole, for scores that were still in an outbox. */
export const scoreMoves = pgTable(
  'score_moves',
  {
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    firstHoleNumber: integer().notNull(),
    oldOrder: integer().array().notNull(),
    /** Counted from the old start. */
    scoredHoleNumbers: integer().array().notNull(),
    movedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.flightId, table.firstHoleNumber] })],
);

/** Until when a user shared a flight with a round, before the organiser parted them. */
export const formerPartners = pgTable(
  'former_partners',
  {
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    endedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.userId] })],
);
