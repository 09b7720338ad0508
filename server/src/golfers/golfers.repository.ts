import { Injectable } from '@nestjs/common';
import { and, countDistinct, desc, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, flights, holeLogs } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import { CLUB_PLAYER, selectClubPlayers } from './clubPlayers.sql.ts';
import type { GolferMatch } from './golfers.schemas.ts';
import {
  containsTerms,
  type Golfer,
  hasSuffixesWithTerms,
  listGolferConditions,
} from './playerConditions.sql.ts';

const RECENT_FLIGHT_COUNT = 500;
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

function sumMeasured(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${IS_MEASURED_HOLE_LOG}), 0)`;
}

@Injectable()
export class GolfersRepository {
  constructor(private readonly database: Database) {}

  /** The golfers of the club's latest flights whose names contain each of `terms`. */
  listRecentMatches(clubId: string, terms: string[], limit: number): Promise<GolferMatch[]> {
    const { client } = this.database;
    const courseFlights = client
      .select({ id: flights.id, playDate: flights.playDate })
      .from(flights)
      .where(eq(flights.courseId, courses.id))
      .orderBy(desc(flights.playDate))
      .limit(RECENT_FLIGHT_COUNT)
      .as('course_flights');
    const flightIds = client
      .select({ id: courseFlights.id })
      .from(courses)
      .crossJoinLateral(courseFlights)
      .where(eq(courses.clubId, clubId))
      .orderBy(desc(courseFlights.playDate))
      .limit(RECENT_FLIGHT_COUNT);
    const players = selectClubPlayers(clubId, ({ flightId, name }) => [
      and(sql`${flightId} = any(array${flightIds})`, containsTerms(name, terms)),
    ]);
    return this.groupPlayers(players, limit);
  }

  /** The golfers whose names contain each of `terms`. It counts only the rounds with such a name. */
  listMatches(clubId: string, terms: string[], limit: number): Promise<GolferMatch[]> {
    const players = selectClubPlayers(clubId, ({ name }) => [hasSuffixesWithTerms(name, terms)]);
    return this.groupPlayers(players, limit);
  }

  /** Counts all of the rounds of `golfers`. */
  summarizeGolfers(clubId: string, golfers: Golfer[]): Promise<GolferMatch[]> {
    const players = selectClubPlayers(clubId, (source) => listGolferConditions(source, golfers));
    return this.groupPlayers(players, golfers.length);
  }

  listPlayedFlights(clubId: string, golfer: Golfer): Promise<PlayedFlight[]> {
    const { client } = this.database;
    const players = selectClubPlayers(clubId, (source) => listGolferConditions(source, [golfer]));
    // Selected first, so that only the returned flights have their hole logs read.
    const flightIds = client
      .select({ id: flights.id })
      .from(flights)
      .where(inArray(flights.id, client.select({ id: CLUB_PLAYER.flightId }).from(players)))
      .orderBy(desc(flights.teeTime))
      .limit(MAX_ROUND_COUNT);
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
      .where(inArray(flights.id, flightIds))
      .groupBy(flights.id, courses.id)
      .orderBy(desc(teeTime));
  }

  /** Latest first. */
  private groupPlayers(players: SQL, limit: number): Promise<GolferMatch[]> {
    const name = sql<string>`max(${CLUB_PLAYER.name})`;
    const lastDate = sql<string>`max(${CLUB_PLAYER.playDate})::text`;
    return this.database.client
      .select({
        userId: CLUB_PLAYER.userId,
        name,
        lastDate,
        roundCount: countDistinct(CLUB_PLAYER.flightId),
      })
      .from(players)
      .groupBy(
        CLUB_PLAYER.userId,
        sql`case when ${CLUB_PLAYER.userId} is null then lower(${CLUB_PLAYER.name}) end`,
      )
      .orderBy(desc(lastDate), name)
      .limit(limit);
  }
}
