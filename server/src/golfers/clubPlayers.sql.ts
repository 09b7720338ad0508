import { DELETED_USER_NAME, GUEST_NAME } from '@fairpace/domain';
import {
  and,
  eq,
  exists,
  isNotNull,
  isNull,
  not,
  notInArray,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { type PgColumn, QueryBuilder } from 'drizzle-orm/pg-core';

import {
  bookingPlayers,
  courses,
  eventParticipants,
  flights,
  rounds,
  users,
} from '../database/schema/index.ts';
import { IS_DRAFT_FLIGHT } from '../pace/pace.sql.ts';

const ANONYMOUS_NAMES = [DELETED_USER_NAME, GUEST_NAME];

/** The columns of `selectClubPlayers`. */
export const CLUB_PLAYER = {
  flightId: sql<string>`players.flight_id`,
  playDate: sql<string>`players.play_date`,
  userId: sql<string | null>`players.user_id`,
  name: sql<string>`players.name`,
};

/** One of the tables that hold a player's name. Each is read by itself, through its own indexes. */
export interface NameSource {
  tables: SQL;
  /** Selects the rows whose name comes from this table. */
  condition: SQL | undefined;
  flightId: PgColumn;
  /** Undefined where no player has an account. */
  userId?: PgColumn;
  name: PgColumn;
}

const IS_ON_CARD = exists(
  new QueryBuilder()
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

/** A booking with a verified address belongs to that account. */
const IS_BOOKED_USER = and(eq(users.email, bookingPlayers.email), isNotNull(users.emailVerifiedAt));

const NAME_SOURCES: NameSource[] = [
  {
    tables: sql`${rounds}`,
    // With a test for each column, PostgreSQL reads all null entries of both columns' indexes.
    condition: isNull(sql`coalesce(${rounds.participantId}, ${rounds.userId})`),
    flightId: rounds.flightId,
    name: rounds.guestName,
  },
  {
    tables: sql`${rounds} join ${users} on ${eq(users.id, rounds.userId)}`,
    condition: and(isNull(rounds.participantId), isNull(users.deletionRequestedAt)),
    flightId: rounds.flightId,
    userId: rounds.userId,
    name: users.displayName,
  },
  {
    tables: sql`${rounds}
      join ${eventParticipants} on ${eq(eventParticipants.id, rounds.participantId)}
      left join ${users} on ${eq(users.id, rounds.userId)}`,
    condition: isNull(users.deletionRequestedAt),
    flightId: rounds.flightId,
    userId: rounds.userId,
    name: eventParticipants.name,
  },
  {
    tables: sql`${bookingPlayers} left join ${users} on ${IS_BOOKED_USER}`,
    condition: and(isNull(users.id), not(IS_ON_CARD)),
    flightId: bookingPlayers.flightId,
    name: bookingPlayers.name,
  },
  {
    tables: sql`${bookingPlayers} join ${users} on ${IS_BOOKED_USER}`,
    condition: and(not(IS_ON_CARD), notInArray(bookingPlayers.name, ANONYMOUS_NAMES)),
    flightId: bookingPlayers.flightId,
    userId: users.id,
    name: users.displayName,
  },
];

/**
 * A `from` item with each name on a card or on the tee sheet that meets one of the conditions from
 * `listConditions`. Each condition gets a query of its own, so no row may meet two.
 */
export function selectClubPlayers(
  clubId: string,
  listConditions: (source: NameSource) => (SQLWrapper | undefined)[],
): SQL {
  const isClubFlight = and(
    eq(courses.clubId, clubId),
    isNull(flights.removalReason),
    not(IS_DRAFT_FLIGHT),
  );
  const queries = NAME_SOURCES.flatMap((source) =>
    listConditions(source).map(
      (condition) => sql`
        select ${flights.id}, ${flights.playDate}, ${source.userId ?? sql`null::uuid`}, ${source.name}
        from ${source.tables}
        join ${flights} on ${eq(flights.id, source.flightId)}
        join ${courses} on ${eq(courses.id, flights.courseId)}
        where ${and(isClubFlight, source.condition, notInArray(source.name, ANONYMOUS_NAMES), condition)}`,
    ),
  );
  return sql`(${sql.join(queries, sql` union all `)}) as players (flight_id, play_date, user_id, name)`;
}
