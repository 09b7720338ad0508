import { DELETED_USER_NAME, GUEST_NAME } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  countDistinct,
  desc,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  not,
  notInArray,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { Database } from '../database/database.ts';
import {
  bookingPlayers,
  courses,
  eventParticipants,
  flights,
  holeLogs,
  rounds,
  users,
} from '../database/schema/index.ts';
import { IS_DRAFT_FLIGHT, IS_MEASURED_HOLE_LOG, PLAYER_NAME } from '../pace/pace.sql.ts';
import type { GolferMatch, GolferQuery } from './golfers.schemas.ts';

const ANONYMOUS_NAMES = [DELETED_USER_NAME, GUEST_NAME];
const MAX_MATCH_COUNT = 30;
const MAX_ROUND_COUNT = 100;

type FlightRow = typeof flights.$inferSelect;

export interface PlayedFlight extends Pick<
  FlightRow,
  'courseId' | 'teeTime' | 'status' | 'placement' | 'holeCount'
> {
  flightId: string;
  courseName: string;
  timeZone: string;
  completedHoleCount: number;
  totalMinutes: number | null;
  /** The remaining fields cover the measured holes. */
  measuredHoleCount: number;
  overParMinutes: number;
  waitMinutes: number;
  unattributedMinutes: number;
}

/** In lower case, without accents and apostrophes. */
function foldName(name: SQLWrapper | string): SQL {
  return sql`regexp_replace(lower(normalize(${name}::text, nfd)), ${"[\u0300-\u036f'’]"}, '', 'g')`;
}

function sumMeasured(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${IS_MEASURED_HOLE_LOG}), 0)`;
}

@Injectable()
export class GolfersRepository {
  constructor(private readonly database: Database) {}

  /** The golfers whose names contain each of `terms`, latest first. */
  searchGolfers(clubId: string, terms: string[]): Promise<GolferMatch[]> {
    const players = this.selectPlayers(clubId);
    const name = sql<string>`max(${players.name})`;
    const lastDate = sql<string>`max(${players.playDate})::text`;
    return this.database.client
      .select({
        userId: players.userId,
        name,
        lastDate,
        roundCount: countDistinct(players.flightId),
      })
      .from(players)
      .groupBy(
        players.userId,
        sql`case when ${players.userId} is null then lower(${players.name}) end`,
      )
      .having(and(...terms.map((term) => sql`strpos(${foldName(name)}, ${foldName(term)}) > 0`)))
      .orderBy(desc(lastDate), name)
      .limit(MAX_MATCH_COUNT);
  }

  listPlayedFlights(clubId: string, { userId, name }: GolferQuery): Promise<PlayedFlight[]> {
    const { client } = this.database;
    const players = this.selectPlayers(clubId);
    const isGolfer = userId
      ? eq(players.userId, userId)
      : and(isNull(players.userId), sql`lower(${players.name}) = lower(${name})`);
    const { courseId, teeTime, status, placement, holeCount } = flights;
    return client
      .select({
        flightId: flights.id,
        courseId,
        teeTime,
        status,
        placement,
        holeCount,
        courseName: courses.name,
        timeZone: courses.timeZone,
        completedHoleCount: sql<number>`count(${holeLogs.leftAt})::int`,
        totalMinutes: sql<number | null>`sum(${holeLogs.elapsedMinutes})`,
        measuredHoleCount: sql<number>`count(*) filter (where ${IS_MEASURED_HOLE_LOG})::int`,
        overParMinutes: sumMeasured(sql`${holeLogs.elapsedMinutes} - ${holeLogs.parTimeMin}`),
        waitMinutes: sumMeasured(holeLogs.waitMinutes),
        unattributedMinutes: sumMeasured(holeLogs.unattributedMinutes),
      })
      .from(flights)
      .innerJoin(courses, eq(courses.id, courseId))
      .leftJoin(holeLogs, eq(holeLogs.flightId, flights.id))
      .where(
        inArray(flights.id, client.select({ id: players.flightId }).from(players).where(isGolfer)),
      )
      .groupBy(flights.id, courses.id)
      .orderBy(desc(teeTime))
      .limit(MAX_ROUND_COUNT);
  }

  /** Each name on a card or on the tee sheet. A booking with a verified address belongs to that account. */
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the subquery's type
  private selectPlayers(clubId: string) {
    const { client } = this.database;
    const isClubFlight = and(
      eq(courses.clubId, clubId),
      isNull(flights.removalReason),
      not(IS_DRAFT_FLIGHT),
    );
    const flightFields = {
      flightId: sql<string>`${flights.id}`.as('player_flight_id'),
      playDate: flights.playDate,
    };
    const cardPlayers = client
      .select({
        ...flightFields,
        userId: rounds.userId,
        name: sql<string>`${PLAYER_NAME}`.as('player_name'),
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
      client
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
    const bookedPlayers = client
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
    return cardPlayers.unionAll(bookedPlayers).as('players');
  }
}
