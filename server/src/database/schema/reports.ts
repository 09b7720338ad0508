import { date, foreignKey, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { clubMemberships } from './clubs.ts';
import { courses } from './courses.ts';

/** An admin who gets a course's weekly report by e-mail. It ends with their admin role. */
export const reportSubscriptions = pgTable(
  'report_subscriptions',
  {
    /** Also the token of the link that switches the e-mail off. */
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    clubId: uuid().notNull(),
    role: text({ enum: ['admin'] })
      .notNull()
      .default('admin'),
    /** The Monday of the latest week that needs no more sending. */
    lastWeek: date().notNull(),
  },
  (table) => [
    unique('report_subscriptions_recipient_unique').on(table.userId, table.courseId),
    foreignKey({
      name: 'report_subscriptions_membership_fk',
      columns: [table.userId, table.clubId, table.role],
      foreignColumns: [clubMemberships.userId, clubMemberships.clubId, clubMemberships.role],
    }).onDelete('cascade'),
  ],
);
