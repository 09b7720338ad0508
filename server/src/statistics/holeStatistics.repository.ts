import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNotNull, lte, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import type { HeatMapCell, HoleFigures } from './statistics.schemas.ts';
import {
  isFlightInScope,
  isLinkedFlight,
  OVER_PAR_MINUTES,
  selectMean,
  selectTeeHour,
  type StatisticsScope,
} from './statistics.sql.ts';

/** Keeps the standard error within the half-minute step when hole times vary by 2 minutes. */
const MIN_SUGGESTION_FLIGHT_COUNT = 20;

export type HoleAggregate = Omit<HoleFigures, 'holeNumber' | 'holeLabel' | 'par' | 'parTimeMin'> & {
  holeId: string;
};

function isMeasuredOnCourse({ course }: StatisticsScope): SQL | undefined {
  const holeIds = course.holes.map(({ id }) => id);
  return and(inArray(holeLogs.holeId, holeIds), IS_MEASURED_HOLE_LOG);
}

@Injectable()
export class HoleStatisticsRepository {
  constructor(private readonly database: Database) {}

  countStartedFlights(scope: StatisticsScope): Promise<number> {
    return this.database.client.$count(
      flights,
      and(isFlightInScope(scope), isNotNull(flights.startedAt)),
    );
  }

  /**
   * Without a tee sheet, only the gaps between starts show the groups without a phone. With one,
   * the gaps miss those at the end of the day. The larger count applies.
   */
  async calculateTrackedPercent(scope: StatisticsScope): Promise<number | null> {
    const isTracked = eq(flights.placement, 'gps');
    const rows = await this.database.client
      .select({
        trackedCount: sql<number>`count(*) filter (where ${isTracked})::int`,
        untrackedCount: sql<number>`greatest(count(*) filter (where not ${isTracked}),
          sum(${holeLogs.untrackedAheadCount}) filter (where ${isTracked}))::int`,
      })
      .from(flights)
      .leftJoin(holeLogs, and(eq(holeLogs.flightId, flights.id), eq(holeLogs.sequenceIndex, 0)))
      .where(and(isLinkedFlight(scope), lte(flights.teeTime, Date.now())));
    const { trackedCount, untrackedCount } = getSingleRow(rows);
    const groupCount = trackedCount + untrackedCount;
    return groupCount > 0 ? Math.round((100 * trackedCount) / groupCount) : null;
  }

  /**
   * By physical hole. One that no flight played has no row. Playing and waiting leave out the logs
   * behind a group without a phone, whose waiting is not known.
   */
  aggregateHoles(scope: StatisticsScope): Promise<HoleAggregate[]> {
    const { holeId, elapsedMinutes, waitMinutes, isWaitMeasured } = holeLogs;
    const holeOrder = sql`array_position(${sql.param(scope.course.holes.map(({ id }) => id))}::uuid[], ${holeId})`;
    const meanOwnDelayMinutes = selectMean(
      sql`${OVER_PAR_MINUTES} - ${waitMinutes}`,
      isWaitMeasured,
    );
    const unblockedFilter = sql`filter (where ${isWaitMeasured} and ${waitMinutes} = 0)`;
    return this.database.client
      .select({
        holeId,
        flightCount: count(),
        attributedFlightCount: sql<number>`count(*) filter (where ${isWaitMeasured})::int`,
        meanMinutes: selectMean(elapsedMinutes),
        meanPlayingMinutes: selectMean(sql`${elapsedMinutes} - ${waitMinutes}`, isWaitMeasured),
        meanWaitMinutes: selectMean(waitMinutes, isWaitMeasured),
        meanParTimeMinutes: selectMean(holeLogs.parTimeMin),
        meanOwnDelayMinutes,
        bottleneckRank: sql<number | null>`case when ${meanOwnDelayMinutes} is not null then
          row_number() over (order by ${meanOwnDelayMinutes} desc nulls last, ${holeOrder})::int end`,
        unblockedFlightCount: sql<number>`count(*) ${unblockedFilter}::int`,
        suggestedParTimeMin: sql<number | null>`case
          when count(*) ${unblockedFilter} >= ${MIN_SUGGESTION_FLIGHT_COUNT}
          then round(2 * avg(${elapsedMinutes}) ${unblockedFilter}) / 2 end`,
      })
      .from(flights)
      .innerJoin(holeLogs, eq(holeLogs.flightId, flights.id))
      .where(and(isLinkedFlight(scope), isMeasuredOnCourse(scope)))
      .groupBy(holeId);
  }

  listHeatMapCells(
    scope: StatisticsScope,
  ): Promise<(Omit<HeatMapCell, 'holeNumber'> & { holeId: string })[]> {
    const { client } = this.database;
    // Grouping stops PostgreSQL from inlining the time zone conversion into every hole log's row.
    const teeHours = client
      .select({ flightId: flights.id, teeHour: selectTeeHour(scope) })
      .from(flights)
      .where(isLinkedFlight(scope))
      .groupBy(flights.id)
      .as('tee_hours');
    return client
      .select({
        teeHour: teeHours.teeHour,
        holeId: holeLogs.holeId,
        flightCount: count(),
        meanOverParMinutes: selectMean(OVER_PAR_MINUTES),
      })
      .from(teeHours)
      .innerJoin(holeLogs, eq(holeLogs.flightId, teeHours.flightId))
      .where(isMeasuredOnCourse(scope))
      .groupBy((cell) => [cell.teeHour, cell.holeId]);
  }
}
