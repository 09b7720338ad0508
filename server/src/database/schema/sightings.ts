import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns.ts';
import { courses } from './courses.ts';

/** Where staff saw a group without a phone. */
export const sightings = pgTable(
  'sightings',
  {
    id: uuid().primaryKey(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    /** A flight's id, or that of an inferred group, which has no row. */
    groupId: text().notNull(),
    holeNumber: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.courseId, table.at)],
);
