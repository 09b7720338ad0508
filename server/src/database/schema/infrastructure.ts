import { bigint, bigserial, integer, pgTable, timestamp, varchar } from 'drizzle-orm/pg-core';

import { bytea } from './columns.ts';

/** The layout that @socket.io/postgres-adapter requires. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
