import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.ts';
import { instant } from './columns.ts';
import { flights } from './flights.ts';
import { createLowerNameIndex, createNameSuffixIndex } from './nameIndexes.ts';

/** Marks a flight as a group on the club's tee sheet. */
export const bookings = pgTable('bookings', {
  flightId: uuid()
    .primaryKey()
    .references(() => flights.id, { onDelete: 'cascade' }),
  /** The booking system's id. */
  reference: text(),
  /** The start in the last imported file, before delays and swaps. Null if staff added the group. */
  listedTeeTime: instant(),
  listedStartHole: integer(),
});

/** The bookings that someone joined by time alone. That golfer learns the code, so it shows no names. */
export const bookingTimeClaims = pgTable('booking_time_claims', {
  flightId: uuid()
    .primaryKey()
    .references(() => bookings.flightId, { onDelete: 'cascade' }),
});

/** These are not rounds, so a golfer who joins a booking by its time alone sees no names. */
export const bookingPlayers = pgTable(
  'booking_players',
  {
    flightId: uuid()
      .notNull()
      .references(() => bookings.flightId, { onDelete: 'cascade' }),
    sequenceIndex: integer().notNull(),
    name: text().notNull(),
    email: text(),
    handicap: doublePrecision(),
  },
  (table) => [
    primaryKey({ columns: [table.flightId, table.sequenceIndex] }),
    index().on(table.email),
    createNameSuffixIndex('booking_players', 'name'),
    createLowerNameIndex('booking_players', 'name'),
  ],
);

/** The code on a club's first-tee poster. */
export const posters = pgTable('posters', {
  clubId: uuid()
    .primaryKey()
    .references(() => clubs.id),
  code: text().notNull().unique(),
});

/** A flight that staff merged into another, with what it takes to separate them again. */
export const flightMerges = pgTable(
  'flight_merges',
  {
    mergedFlightId: uuid()
      .primaryKey()
      .references(() => flights.id, { onDelete: 'cascade' }),
    keptFlightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    movedRoundIds: uuid().array().notNull(),
    /** The kept flight's values before the merge. */
    previousTeeTime: instant().notNull(),
    previousGroupSize: integer(),
  },
  (table) => [index().on(table.keptFlightId)],
);

/** The columns that a club last chose for files with one header. */
export const sheetMappings = pgTable(
  'sheet_mappings',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    /** A hash, because the row that a user calls the header can hold names. */
    layoutHash: text().notNull(),
    mapping: jsonb().notNull(),
    handicapKind: text({ enum: ['index', 'course'] }),
  },
  (table) => [primaryKey({ columns: [table.clubId, table.layoutHash] })],
);
