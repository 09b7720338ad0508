import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant, NOW } from './columns.ts';

export const CLUB_ROLES = ['marshal', 'admin', 'organiser'] as const;
export type ClubRole = (typeof CLUB_ROLES)[number];

export const clubs = pgTable('clubs', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  createdAt: instant().notNull().default(NOW),
});

export const clubMemberships = pgTable(
  'club_memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    role: text({ enum: CLUB_ROLES }).notNull(),
    /** The accepted invitation, whose own row is deleted. */
    invitationId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.clubId, table.role] }),
    index().on(table.clubId),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    email: text().notNull(),
    role: text({ enum: CLUB_ROLES }).notNull(),
    tokenHash: text().notNull().unique('invitations_token_hash_unique'),
    /** Null when the operator sent it. */
    senderId: uuid().references(() => users.id),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [unique('invitations_recipient_unique').on(table.clubId, table.email, table.role)],
);
