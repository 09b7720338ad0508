import { Injectable } from '@nestjs/common';
import {
  and,
  countDistinct,
  desc,
  eq,
  inArray,
  isNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, flights, holeLogs } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import { CLUB_PLAYER, selectClubPlayers } from './clubPlayers.sql.ts';
import type { GolferMatch, GolferQuery } from './golfers.schemas.ts';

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
    const name = sql<string>`max(${CLUB_PLAYER.name})`;
    const lastDate = sql<string>`max(${CLUB_PLAYER.playDate})::text`;
    return this.database.client
      .select({
        userId: CLUB_PLAYER.userId,
        name,
        lastDate,
        roundCount: countDistinct(CLUB_PLAYER.flightId),
      })
      .from(selectClubPlayers(clubId))
      .groupBy(
        CLUB_PLAYER.userId,
        sql`case when ${CLUB_PLAYER.userId} is null then lower(${CLUB_PLAYER.name}) end`,
      )
      .having(and(...terms.map((term) => sql`strpos(${foldName(name)}, ${foldName(term)}) > 0`)))
      .orderBy(desc(lastDate), name)
      .limit(MAX_MATCH_COUNT);
  }

  listPlayedFlights(clubId: string, { userId, name }: GolferQuery): Promise<PlayedFlight[]> {
    const { client } = this.database;
    const isGolfer = userId
      ? eq(CLUB_PLAYER.userId, userId)
      : and(isNull(CLUB_PLAYER.userId), sql`lower(${CLUB_PLAYER.name}) = lower(${name})`);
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
        inArray(
          flights.id,
          client
            .select({ id: CLUB_PLAYER.flightId })
            .from(selectClubPlayers(clubId))
            .where(isGolfer),
        ),
      )
      .groupBy(flights.id, courses.id)
      .orderBy(desc(teeTime))
      .limit(MAX_ROUND_COUNT);
  }
}
