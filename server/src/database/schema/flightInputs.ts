import type { FlightRecord, RecordedInput } from '@fairpace/domain';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from './columns.ts';
import { flights } from './flights.ts';

export const AUTHOR_ROLES = ['player', 'staff'] as const;

/** Every recorded input but a fix. None holds a position. */
export type StoredCommand = Exclude<RecordedInput, { type: 'fix' }>;

export const fixes = pgTable(
  'fixes',
  {
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    /** The index of the 15-second interval since the Unix epoch that contains `recordedAt`. */
    bucket: integer().notNull(),
    /** The id of the session that uploaded it. */
    deviceId: uuid().notNull(),
    userId: uuid().notNull(),
    recordedAt: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyMeters: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.flightId, table.bucket, table.deviceId] }),
    index().on(table.userId),
    index().using('brin', table.recordedAt),
  ],
);

export const flightCommands = pgTable(
  'flight_commands',
  {
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    /** Chosen by the client. */
    id: uuid().notNull(),
    /** Orders commands that have the same `recordedAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedByDefaultAsIdentity({
      name: 'flight_commands_sequence_number_seq',
    }),
    recordedAt: instant().notNull(),
    input: jsonb().$type<StoredCommand>().notNull(),
    /** Null for a score, and after the author's account was deleted. */
    authorId: uuid(),
    authorRole: text({ enum: AUTHOR_ROLES }).notNull(),
    undoneAt: instant(),
    /** True once the flight's baseline includes its effect, so that it cannot be undone. */
    isInBaseline: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.flightId, table.id] }),
    index().on(table.authorId).where(isNotNull(table.authorId)),
  ],
);

/** Where a recalculation starts, for a flight whose earlier inputs are not all stored. */
export const flightBaselines = pgTable('flight_baselines', {
  flightId: uuid()
    .primaryKey()
    .references(() => flights.id, { onDelete: 'cascade' }),
  record: jsonb().$type<FlightRecord>().notNull(),
});
