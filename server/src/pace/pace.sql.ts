import type { PaceFlight } from '@fairpace/domain';
import { and, type Column, eq, isNotNull, isNull, ne, not, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import {
  bookingPlayers,
  bookings,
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

const IS_SCHEDULED_BY_STAFF = isNull(flights.createdByUserId);

export const PLACEMENT = sql<PaceFlight['placement']>`case
  when ${and(eq(flights.placement, 'none'), IS_SCHEDULED_BY_STAFF)} then 'staff'
  else ${flights.placement} end`;

/** A flight that GPS or staff placed on the course. No other counts in a history or a statistic. */
export const IS_PLACED_FLIGHT = and(sql`${PLACEMENT} <> 'none'`, isNull(flights.removalReason));

export const BOOKING = sql<PaceFlight['booking']>`case
  when exists (select from ${bookings} where ${eq(bookings.flightId, flights.id)}) then 'tee_sheet'
  when ${and(isNotNull(flights.eventId), IS_SCHEDULED_BY_STAFF)} then 'event' end`;

const IS_DRAFT_EVENT_OF_FLIGHT = and(eq(events.id, flights.eventId), eq(events.status, 'draft'));

export const IS_DRAFT_FLIGHT = sql<boolean>`exists (select from ${events} where ${IS_DRAFT_EVENT_OF_FLIGHT})`;

/** Without deleted users, whose request in progress must not store another position. */
export const PLAYER_IDS = sql<string[]>`to_json(array(
  select ${rounds.userId}
  from ${rounds}
  join ${users} on ${users.id} = ${rounds.userId}
  where ${rounds.flightId} = ${flights.id}
    and ${users.deletionRequestedAt} is null
    and ${rounds.leftAt} is null))`;

/** For a query of `rounds` with left joins to `users` and `eventParticipants`. */
export const PLAYER_NAME = sql<string>`coalesce(${eventParticipants.name}, ${users.displayName}, ${rounds.guestName})`;

/** For staff: the names on a flight's booking, or else its current players in joining order. */
export function selectPlayerNames(flightId: Column): SQL<string[]> {
  const names = new QueryBuilder()
    .select({ name: PLAYER_NAME })
    .from(rounds)
    .leftJoin(users, eq(users.id, rounds.userId))
    .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
    .where(and(eq(rounds.flightId, flightId), isNull(rounds.leftAt)))
    .orderBy(rounds.sequenceNumber);
  const bookedNames = new QueryBuilder()
    .select({ name: bookingPlayers.name })
    .from(bookingPlayers)
    .where(eq(bookingPlayers.flightId, flightId))
    .orderBy(bookingPlayers.sequenceIndex);
  return sql`coalesce(nullif(array${bookedNames}, '{}'), array${names})`;
}
