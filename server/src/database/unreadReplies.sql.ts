import { and, type Column, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { messages } from './schema/index.ts';

export const IS_UNREAD_REPLY = and(eq(messages.senderRole, 'golfer'), isNull(messages.ackAt));

export function countUnreadReplies(flightId: Column): SQL<number> {
  const condition = and(eq(messages.flightId, flightId), IS_UNREAD_REPLY);
  return sql`(select count(*)::int from ${messages} where ${condition})`;
}
