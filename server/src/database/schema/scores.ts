import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns.ts';
import { rounds } from './flights.ts';

export const scoreEntries = pgTable(
  'score_entries',
  {
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    holeNumber: integer().notNull(),
    strokes: integer(),
    putts: integer(),
    fairway: text({ enum: ['hit', 'left', 'right', 'na'] }),
    penalties: integer(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.holeNumber] })],
);
