import { DELETED_USER_NAME, GUEST_NAME } from '@fairpace/domain';
import { and, eq, exists, isNotNull, isNull, not, notInArray, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import {
  bookingPlayers,
  courses,
  eventParticipants,
  flights,
  rounds,
  users,
} from '../database/schema/index.ts';
import { IS_DRAFT_FLIGHT, PLAYER_NAME } from '../pace/pace.sql.ts';

const ANONYMOUS_NAMES = [DELETED_USER_NAME, GUEST_NAME];

/** The columns of `selectClubPlayers`. */
export const CLUB_PLAYER = {
  flightId: sql<string>`players.flight_id`,
  playDate: sql<string>`players.play_date`,
  userId: sql<string | null>`players.user_id`,
  name: sql<string>`players.name`,
};

/**
 * A `from` item with each name on a card or on the tee sheet. A booking with a verified address
 * belongs to that account.
 */
export function selectClubPlayers(clubId: string): SQL {
  const builder = new QueryBuilder();
  const isClubFlight = and(
    eq(courses.clubId, clubId),
    isNull(flights.removalReason),
    not(IS_DRAFT_FLIGHT),
  );
  const flightFields = { flightId: flights.id, playDate: flights.playDate };
  const cardPlayers = builder
    .select({
      ...flightFields,
      userId: rounds.userId,
      name: PLAYER_NAME,
    })
    .from(rounds)
    .innerJoin(flights, eq(flights.id, rounds.flightId))
    .innerJoin(courses, eq(courses.id, flights.courseId))
    .leftJoin(users, eq(users.id, rounds.userId))
    .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
    .where(
      and(
        isClubFlight,
        isNull(users.deletionRequestedAt),
        notInArray(PLAYER_NAME, ANONYMOUS_NAMES),
      ),
    );
  const isOnCard = exists(
    builder
      .select({ id: rounds.id })
      .from(rounds)
      .leftJoin(users, eq(users.id, rounds.userId))
      .where(
        and(
          eq(rounds.flightId, bookingPlayers.flightId),
          sql`lower(coalesce(${users.displayName}, ${rounds.guestName})) = lower(${bookingPlayers.name})`,
        ),
      ),
  );
  const bookedPlayers = builder
    .select({
      ...flightFields,
      userId: sql<string | null>`${users.id}`,
      name: sql<string>`coalesce(${users.displayName}, ${bookingPlayers.name})`,
    })
    .from(bookingPlayers)
    .leftJoin(users, and(eq(users.email, bookingPlayers.email), isNotNull(users.emailVerifiedAt)))
    .innerJoin(flights, eq(flights.id, bookingPlayers.flightId))
    .innerJoin(courses, eq(courses.id, flights.courseId))
    .where(and(isClubFlight, not(isOnCard), notInArray(bookingPlayers.name, ANONYMOUS_NAMES)));
  return sql`${cardPlayers.unionAll(bookedPlayers)} as players (flight_id, play_date, user_id, name)`;
}
