import { VISIT_OUTCOMES } from '@fairpace/domain';
import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant } from './columns.ts';
import { events } from './events.ts';
import { flights } from './flights.ts';

export const SENDER_ROLES = ['golfer', 'marshal', 'organiser'] as const;
export const SKIP_ANSWERS = ['accepted', 'declined'] as const;
export const INTERVENTION_TYPES = ['message', 'dispatched', 'skip', 'visit'] as const;

/** One message to many flights. The row makes a repeated request return the first result. */
export const broadcasts = pgTable('broadcasts', {
  id: uuid().primaryKey(),
  flightCount: integer().notNull().default(0),
});

export const messages = pgTable(
  'messages',
  {
    /** Chosen by the sender, so that a repeated request stores one message. */
    id: uuid().primaryKey().defaultRandom(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    broadcastId: uuid().references(() => broadcasts.id),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    senderRole: text({ enum: SENDER_ROLES }).notNull(),
    /** Null after the sender's account is deleted. */
    body: text(),
    template: text(),
    skipHoleNumber: integer(),
    skipAnswer: text({ enum: SKIP_ANSWERS }),
    sentAt: instant().notNull(),
    ackAt: instant(),
  },
  (table) => [
    index().on(table.flightId),
    index().on(table.fromUserId),
    index('messages_unacknowledged_index')
      .on(table.flightId, table.senderRole)
      .where(isNull(table.ackAt)),
  ],
);

export const interventions = pgTable(
  'interventions',
  {
    /** Chosen by the client. A message or skip request shares it with its message. */
    id: uuid().primaryKey().defaultRandom(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: INTERVENTION_TYPES }).notNull(),
    at: instant().notNull(),
    /** The marshal whom a dispatch names. */
    marshalId: uuid().references(() => users.id),
    outcome: text({ enum: VISIT_OUTCOMES }),
    /** A visit's note, for the club's staff only. */
    note: text(),
  },
  (table) => [index().on(table.flightId)],
);

/** Later tee times for the flights that have not started, as after frost. */
export const startDelays = pgTable('start_delays', {
  /** Chosen by the client. The broadcast that announces the delay has the same id. */
  id: uuid().primaryKey(),
  /** Set when an organiser delayed only this event's flights. */
  eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
  /** 0 after the delay was undone. */
  minutes: integer().notNull(),
  createdByUserId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull(),
});

export const delayedFlights = pgTable(
  'delayed_flights',
  {
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    delayId: uuid()
      .notNull()
      .references(() => startDelays.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.flightId, table.delayId] }), index().on(table.delayId)],
);
