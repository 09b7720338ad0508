import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { selectPlayerNames } from '../pace/pace.sql.ts';
import type { PastFlight } from './statistics.schemas.ts';
import {
  DELTA_MINUTES,
  isFlightInScope,
  roundToHundredths,
  type StatisticsScope,
} from './statistics.sql.ts';

interface Page {
  firstFlightId: string | undefined;
  limit: number;
}

@Injectable()
export class PastFlightsRepository {
  constructor(private readonly database: Database) {}

  /** The flights that teed off and are no longer playing, latest first. All without `page`. */
  listPastFlights(scope: StatisticsScope, page?: Page): Promise<PastFlight[]> {
    const { client } = this.database;
    const totals = client
      .select({
        holeCount: count(holeLogs.leftAt).as('completed_hole_count'),
        minutes: roundToHundredths(sql`sum(${holeLogs.elapsedMinutes})`).as('minutes'),
        deltaMin: roundToHundredths(sql`sum(${DELTA_MINUTES})`).as('delta_min'),
        waitMinutes: roundToHundredths(sql`sum(${holeLogs.waitMinutes})`).as('wait_minutes'),
      })
      .from(holeLogs)
      .where(eq(holeLogs.flightId, flights.id))
      .as('totals');
    const utcOffset = sql`${flights.teeTime} at time zone ${scope.course.timeZone} - ${flights.teeTime} at time zone 'UTC'`;

    const query = client
      .select({
        id: flights.id,
        teeTime: flights.teeTime,
        utcOffsetMinutes: sql<number>`date_part('epoch', ${utcOffset})::int / 60`,
        shotgunLabel: flights.shotgunLabel,
        // The driver parses JSON faster than a PostgreSQL array.
        playerNames: sql<string[]>`to_json(${selectPlayerNames(flights.id)})`,
        isAbandoned: eq(flights.status, 'abandoned').mapWith(Boolean),
        holeCount: flights.holeCount,
        completedHoleCount: totals.holeCount,
        totalMinutes: totals.minutes,
        deltaMin: totals.deltaMin,
        waitMinutes: totals.waitMinutes,
      })
      .from(flights)
      .crossJoinLateral(totals)
      .where(
        and(
          isFlightInScope(scope),
          inArray(flights.status, ['finished', 'abandoned']),
          isNotNull(flights.startedAt),
          page?.firstFlightId ? this.isAtOrAfterCursor(page.firstFlightId) : undefined,
        ),
      )
      // The date comes first so that a page reads the index in order and stops early.
      .orderBy(desc(flights.playDate), desc(flights.teeTime), desc(flights.id));
    return page ? query.limit(page.limit) : query;
  }

  private isAtOrAfterCursor(flightId: string): SQL {
    const { playDate, teeTime, id } = flights;
    const cursorKey = this.database.client
      .select({ playDate, teeTime, id })
      .from(flights)
      .where(eq(id, flightId));
    return sql`(${playDate}, ${teeTime}, ${id}) <= ${cursorKey}`;
  }
}
