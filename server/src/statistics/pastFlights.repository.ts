import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNotNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { toEpochMs } from '../database/epochTime.ts';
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
  async listPastFlights(scope: StatisticsScope, page?: Page): Promise<PastFlight[]> {
    const { client } = this.database;
    const totals = client
      .select({
        holeCount: sql`count(${holeLogs.leftAt})::int`.as('completed_hole_count'),
        minutes: roundToHundredths(sql`sum(${holeLogs.elapsedMinutes})`).as('minutes'),
        deltaMin: roundToHundredths(sql`sum(${DELTA_MINUTES})`).as('delta_min'),
        waitMinutes: roundToHundredths(sql`sum(${holeLogs.waitMinutes})`).as('wait_minutes'),
      })
      .from(holeLogs)
      .where(eq(holeLogs.flightId, flights.id))
      .as('totals');
    const utcOffset = sql`${flights.teeTime} at time zone ${scope.course.timeZone} - ${flights.teeTime} at time zone 'UTC'`;

    const fields: Record<keyof PastFlight, SQLWrapper> = {
      id: flights.id,
      teeTime: sql`${toEpochMs(flights.teeTime)}::float8`,
      utcOffsetMinutes: sql`date_part('epoch', ${utcOffset})::int / 60`,
      shotgunLabel: flights.shotgunLabel,
      // The driver parses JSON faster than a PostgreSQL array.
      playerNames: sql`to_json(${selectPlayerNames(flights.id)})`,
      isAbandoned: eq(flights.status, 'abandoned'),
      holeCount: flights.holeCount,
      completedHoleCount: totals.holeCount,
      totalMinutes: totals.minutes,
      deltaMin: totals.deltaMin,
      waitMinutes: totals.waitMinutes,
    };
    const query = client
      .select(mapValues(fields, (field, name) => sql`${field}`.as(name)))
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
    // `execute` skips Drizzle's row mapping, which for a season takes as long as the query.
    const { rows } = await client.execute<PastFlight>(page ? query.limit(page.limit) : query);
    return rows;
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
