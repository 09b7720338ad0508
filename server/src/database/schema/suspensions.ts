import { isNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns.ts';
import { courses } from './courses.ts';
import { flights } from './flights.ts';

/** One row for each course that a suspension covers. */
export const suspensions = pgTable(
  'suspensions',
  {
    /** Chosen by the client. The broadcast that announces the suspension has the same id. */
    id: uuid().notNull().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.courseId] }),
    index().on(table.courseId, table.endedAt),
    uniqueIndex('suspensions_active_index').on(table.courseId).where(isNull(table.endedAt)),
  ],
);

export const suspensionAcknowledgements = pgTable(
  'suspension_acknowledgements',
  {
    suspensionId: uuid().notNull(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    acknowledgedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.suspensionId, table.flightId] })],
);
