import { and, type Column, eq, isNotNull, isNull, ne, not, type SQL, sql } from 'drizzle-orm';

import { holeLogs, messages } from '../database/schema/index.ts';

const HAS_LEFT_SKIP_HOLE = and(
  eq(holeLogs.flightId, messages.flightId),
  eq(holeLogs.holeNumber, messages.skipHoleNumber),
  isNotNull(holeLogs.leftAt),
);

/** An unanswered skip request lapses when the flight leaves its hole. */
export const IS_LAPSED = sql`(${isNull(messages.skipAnswer)} and exists (select from ${holeLogs} where ${HAS_LEFT_SKIP_HOLE}))`;

// Subqueries that other features add to their own reads of a flight, to save a round trip.

export const IS_UNACKNOWLEDGED = and(
  ne(messages.senderRole, 'golfer'),
  isNull(messages.ackAt),
  not(IS_LAPSED),
);

export function hasUnacknowledgedMessages(flightId: Column): SQL<boolean> {
  const condition = and(eq(messages.flightId, flightId), IS_UNACKNOWLEDGED);
  return sql`exists (select from ${messages} where ${condition})`;
}
