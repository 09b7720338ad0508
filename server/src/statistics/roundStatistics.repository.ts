import { Injectable } from '@nestjs/common';
import { and, count, eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import type { DayFigures, RoundFigures } from './statistics.schemas.ts';
import {
  isFlightInScope,
  roundToHundredths,
  selectMean,
  selectPercent,
  type StatisticsScope,
} from './statistics.sql.ts';

export const BAND_MINUTES = 10;

export interface RoundAggregates {
  total: RoundFigures;
  days: DayFigures[];
  /** The key is the band's lower bound in minutes. A band without flights is absent. */
  flightCountsByBand: Map<number, number>;
}

@Injectable()
export class RoundStatisticsRepository {
  constructor(private readonly database: Database) {}

  /** Aggregates the finished flights of `holeCount` holes that have a measured time on each. */
  async aggregateRounds(scope: StatisticsScope, holeCount: 9 | 18): Promise<RoundAggregates> {
    const { client } = this.database;
    // The sums are rounded so that floating-point error cannot move a round across a boundary.
    const round = client
      .select({
        minutes: roundToHundredths(sql`sum(${holeLogs.elapsedMinutes})`).as('minutes'),
        parMinutes: roundToHundredths(sql`sum(${holeLogs.parTimeMin})`).as('par_minutes'),
        waitMinutes: sql`sum(${holeLogs.waitMinutes})`.as('wait_minutes'),
      })
      .from(holeLogs)
      .where(and(eq(holeLogs.flightId, flights.id), IS_MEASURED_HOLE_LOG))
      .having(eq(count(), holeCount))
      .as('round');

    // Grouping sets give the total, the days and the bands from one scan of the hole logs.
    const rows = await client
      .select({
        date: sql<string | null>`${flights.playDate}`,
        bandIndex: sql<number | null>`floor(${round.minutes} / ${BAND_MINUTES})`.as('band_index'),
        figures: {
          flightCount: count(),
          meanRoundMinutes: selectMean(round.minutes),
          meanParTimeMinutes: selectMean(round.parMinutes),
          meanWaitMinutes: selectMean(round.waitMinutes),
          withinParTimePercent: selectPercent(sql`${round.minutes} <= ${round.parMinutes}`),
        },
      })
      .from(flights)
      .crossJoinLateral(round)
      .where(
        and(
          isFlightInScope(scope),
          eq(flights.status, 'finished'),
          eq(flights.holeCount, holeCount),
        ),
      )
      .groupBy(({ date, bandIndex }) => sql`grouping sets ((), ${date}, ${bandIndex})`)
      .orderBy(flights.playDate);

    return {
      total: getSingleRow(rows.filter((row) => row.date === null && row.bandIndex === null))
        .figures,
      days: rows.flatMap(({ date, figures }) => (date === null ? [] : { date, ...figures })),
      flightCountsByBand: new Map(
        rows.flatMap(({ bandIndex, figures }) =>
          bandIndex === null ? [] : [[bandIndex * BAND_MINUTES, figures.flightCount]],
        ),
      ),
    };
  }
}
