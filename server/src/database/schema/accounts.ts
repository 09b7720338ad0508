import { GENDERS } from '@fairpace/domain';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from './columns.ts';
import { createNameSuffixIndex } from './nameIndexes.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a guest, and after deletion. */
    email: text().unique(),
    emailVerifiedAt: instant(),
    displayName: text().notNull(),
    handicap: doublePrecision(),
    /** Selects the card of a tee set. Null selects the men's. */
    gender: text({ enum: GENDERS }),
    passwordHash: text(),
    createdAt: instant().notNull().default(NOW),
    deletionRequestedAt: instant(),
    /** For a guest, who has no account: the flight that their session started in. */
    guestFlightId: uuid(),
    /** Identifies the request that created a guest, so that a repeated one creates no other. */
    guestRequestKeyHash: text().unique('users_guest_request_key_hash_unique'),
  },
  (table) => [
    index('users_guests_index')
      .on(table.guestFlightId)
      .where(sql`guest_flight_id is not null`),
    createNameSuffixIndex('users', 'display_name'),
  ],
);

export const SESSION_END_REASONS = ['password_changed', 'address_claimed'] as const;
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

/** The pages that a magic link can open after signing in. */
export const LINK_DESTINATIONS = ['delete_account'] as const;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    /** Until this time the session can set a password without the current one. */
    passwordResetExpiresAt: instant(),
    expiresAt: instant().notNull(),
    /** Set when an action on another device ended the session. */
    endReason: text({ enum: SESSION_END_REASONS }),
  },
  (table) => [index().on(table.userId)],
);

export const loginTokens = pgTable(
  'login_tokens',
  {
    tokenHash: text().primaryKey(),
    purpose: text({ enum: ['magic_link', 'verification'] }).notNull(),
    email: text().notNull(),
    /** For a verification token: the user whose address changes to `email` when it is redeemed. */
    userId: uuid().references(() => users.id),
    destination: text({ enum: LINK_DESTINATIONS }),
    codeHash: text(),
    codeAttemptCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);
