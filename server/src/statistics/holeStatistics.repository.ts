import { Injectable } from '@nestjs/common';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import type { HeatMapCell, HoleFigures } from './statistics.schemas.ts';
import {
  isFlightInScope,
  OVER_PAR_MINUTES,
  selectMean,
  selectTeeHour,
  type StatisticsScope,
} from './statistics.sql.ts';

/** Keeps the standard error within the half-minute step when hole times vary by 2 minutes. */
const MIN_SUGGESTION_FLIGHT_COUNT = 20;

export type HoleAggregate = Omit<HoleFigures, 'par' | 'parTimeMin'>;

@Injectable()
export class HoleStatisticsRepository {
  constructor(private readonly database: Database) {}

  countStartedFlights(scope: StatisticsScope): Promise<number> {
    return this.database.client.$count(
      flights,
      and(isFlightInScope(scope), isNotNull(flights.startedAt)),
    );
  }

  /** A hole that no flight played has no row. */
  aggregateHoles(scope: StatisticsScope): Promise<HoleAggregate[]> {
    const { holeNumber, elapsedMinutes, waitMinutes } = holeLogs;
    const meanOwnDelayMinutes = selectMean(sql`${OVER_PAR_MINUTES} - ${waitMinutes}`);
    const unblockedFilter = sql`filter (where ${waitMinutes} = 0)`;
    return this.database.client
      .select({
        holeNumber,
        flightCount: count(),
        meanMinutes: selectMean(elapsedMinutes),
        meanPlayingMinutes: selectMean(sql`${elapsedMinutes} - ${waitMinutes}`),
        meanWaitMinutes: selectMean(waitMinutes),
        meanParTimeMinutes: selectMean(holeLogs.parTimeMin),
        meanOwnDelayMinutes,
        bottleneckRank: sql<number | null>`case when ${meanOwnDelayMinutes} is not null then
          row_number() over (order by ${meanOwnDelayMinutes} desc nulls last, ${holeNumber})::int end`,
        unblockedFlightCount: sql<number>`count(*) ${unblockedFilter}::int`,
        suggestedParTimeMin: sql<number | null>`case
          when count(*) ${unblockedFilter} >= ${MIN_SUGGESTION_FLIGHT_COUNT}
          then round(2 * avg(${elapsedMinutes}) ${unblockedFilter}) / 2 end`,
      })
      .from(flights)
      .innerJoin(holeLogs, eq(holeLogs.flightId, flights.id))
      .where(and(isFlightInScope(scope), IS_MEASURED_HOLE_LOG))
      .groupBy(holeNumber);
  }

  listHeatMapCells(scope: StatisticsScope): Promise<HeatMapCell[]> {
    const { client } = this.database;
    // Grouping stops PostgreSQL from inlining the time zone conversion into every hole log's row.
    const teeHours = client
      .select({ flightId: flights.id, teeHour: selectTeeHour(scope) })
      .from(flights)
      .where(isFlightInScope(scope))
      .groupBy(flights.id)
      .as('tee_hours');
    return client
      .select({
        teeHour: teeHours.teeHour,
        holeNumber: holeLogs.holeNumber,
        flightCount: count(),
        meanOverParMinutes: selectMean(OVER_PAR_MINUTES),
      })
      .from(teeHours)
      .innerJoin(holeLogs, eq(holeLogs.flightId, teeHours.flightId))
      .where(IS_MEASURED_HOLE_LOG)
      .groupBy((cell) => [cell.teeHour, cell.holeNumber])
      .orderBy((cell) => [cell.teeHour, cell.holeNumber]);
  }
}
