import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.ts';
import { bytea, instant, NOW } from './columns.ts';
import { events } from './events.ts';

export const sponsorLogos = pgTable('sponsor_logos', {
  /** The SHA-256 digest of `content`, so a logo's URL never serves another image. */
  id: text().primaryKey(),
  /** A PNG image. */
  content: bytea().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  tone: text({ enum: ['light', 'dark'] }).notNull(),
  isOpaque: boolean().notNull(),
  uploadedAt: instant().notNull().default(NOW),
});

export const sponsors = pgTable(
  'sponsors',
  {
    /** Chosen by the client, so that a repeated request stores one sponsor. */
    id: uuid().primaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    /** Null for a sponsor of the whole club. */
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    logoId: text()
      .notNull()
      .references(() => sponsorLogos.id),
    /** Physical holes. One that no course plays any more is ignored. */
    holeIds: uuid().array().notNull(),
    isOnLeaderboard: boolean().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [index().on(table.eventId, table.clubId), index().on(table.logoId)],
);
