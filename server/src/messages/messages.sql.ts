import { and, type Column, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import { messages } from '../database/schema/index.ts';

// Subqueries that other features add to their own reads of a flight, to save a round trip.

export const IS_UNACKNOWLEDGED = and(ne(messages.senderRole, 'golfer'), isNull(messages.ackAt));
export const IS_UNREAD_REPLY = and(eq(messages.senderRole, 'golfer'), isNull(messages.ackAt));

export function hasUnacknowledgedMessages(flightId: Column): SQL<boolean> {
  const condition = and(eq(messages.flightId, flightId), IS_UNACKNOWLEDGED);
  return sql`exists (select from ${messages} where ${condition})`;
}

export function countUnreadReplies(flightId: Column): SQL<number> {
  const condition = and(eq(messages.flightId, flightId), IS_UNREAD_REPLY);
  return sql`(select count(*)::int from ${messages} where ${condition})`;
}
