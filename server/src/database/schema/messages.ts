import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant } from './columns.ts';
import { flights } from './flights.ts';

export const messages = pgTable(
  'messages',
  {
    /** Chosen by the sender, so that a repeated request stores one message. */
    id: uuid().primaryKey(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    senderRole: text({ enum: ['golfer', 'marshal', 'organiser'] }).notNull(),
    /** Null after the sender's account is deleted. */
    body: text(),
    template: text(),
    skipHoleNumber: integer(),
    sentAt: instant().notNull(),
    ackAt: instant(),
  },
  (table) => [index().on(table.flightId), index().on(table.fromUserId)],
);

export const interventions = pgTable(
  'interventions',
  {
    id: uuid().primaryKey().defaultRandom(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: ['message', 'dispatched', 'skip'] }).notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.flightId)],
);
