import { and, type Column, eq, isNotNull, isNull, ne, not, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import {
  eventParticipants,
  events,
  flights,
  holeLogs,
  rounds,
  users,
} from '../database/schema/index.ts';

/** A hole log whose stored minutes count in statistics and in the forecast's hole times. */
export const IS_MEASURED_HOLE_LOG = and(
  isNotNull(holeLogs.elapsedMinutes),
  ne(holeLogs.source, 'skipped'),
  not(holeLogs.isEstimated),
);

const IS_DRAFT_EVENT_OF_FLIGHT = and(eq(events.id, flights.eventId), eq(events.status, 'draft'));

export const IS_DRAFT_FLIGHT = sql<boolean>`exists (select from ${events} where ${IS_DRAFT_EVENT_OF_FLIGHT})`;

/** For a query of `rounds` with left joins to `users` and `eventParticipants`. */
export const PLAYER_NAME = sql<string>`coalesce(${eventParticipants.name}, ${users.displayName}, ${rounds.guestName})`;

/** The names of a flight's current players, in the order in which they joined. */
export function selectPlayerNames(flightId: Column): SQL<string[]> {
  const names = new QueryBuilder()
    .select({ name: PLAYER_NAME })
    .from(rounds)
    .leftJoin(users, eq(users.id, rounds.userId))
    .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
    .where(and(eq(rounds.flightId, flightId), isNull(rounds.leftAt)))
    .orderBy(rounds.sequenceNumber);
  return sql`array${names}`;
}
