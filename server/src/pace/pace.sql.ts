import { and, eq, isNotNull, ne, not, sql } from 'drizzle-orm';

import { eventParticipants, events, flights, holeLogs, rounds, users } from '../database/schema/index.ts';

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
