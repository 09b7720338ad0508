import { Injectable } from '@nestjs/common';
import { and, count, eq, gt, lt, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { flights, holeLogs, suspensions } from '../database/schema/index.ts';
import type { LateStarts } from './statistics.schemas.ts';
import {
  isFlightInScope,
  selectMean,
  selectPercent,
  selectTeeHour,
  type StatisticsScope,
} from './statistics.sql.ts';

const LATE_START_THRESHOLD_MINUTES = 2;

@Injectable()
export class LateStartsRepository {
  constructor(private readonly database: Database) {}

  async aggregateStarts(scope: StatisticsScope): Promise<LateStarts> {
    const { client } = this.database;
    const { teeTime, startedAt } = flights;
    const overlapsStartDelay = and(
      eq(suspensions.courseId, flights.courseId),
      gt(suspensions.endedAt, teeTime),
      lt(suspensions.startedAt, startedAt),
    );
    const suspendedTime = sql`coalesce((
      select sum(least(${suspensions.endedAt}, ${startedAt}) - greatest(${suspensions.startedAt}, ${teeTime}))
      from ${suspensions} where ${overlapsStartDelay}), interval '0')`;
    const delaySeconds = sql`date_part('epoch', ${startedAt} - ${teeTime} - ${suspendedTime})`;

    const starts = client
      .select({
        teeHour: selectTeeHour(scope),
        delayMinutes: sql`greatest(0, ${delaySeconds} / 60)`.as('delay_minutes'),
      })
      .from(flights)
      .innerJoin(holeLogs, and(eq(holeLogs.flightId, flights.id), eq(holeLogs.sequenceIndex, 0)))
      // A start that was not observed is recorded at the tee time, and would count as punctual.
      .where(and(isFlightInScope(scope), eq(holeLogs.isEstimated, false)))
      .as('starts');
    const isLate = gt(starts.delayMinutes, LATE_START_THRESHOLD_MINUTES);

    const rows = await client
      .select({
        teeHour: sql<number | null>`${starts.teeHour}`,
        figures: {
          flightCount: count(),
          lateFlightCount: sql<number>`count(*) filter (where ${isLate})::int`,
          latePercent: selectPercent(isLate),
          meanStartDelayMinutes: selectMean(starts.delayMinutes),
        },
      })
      .from(starts)
      .groupBy(sql`rollup (${starts.teeHour})`)
      .orderBy(({ teeHour }) => teeHour);

    return {
      thresholdMinutes: LATE_START_THRESHOLD_MINUTES,
      total: getSingleRow(rows.filter(({ teeHour }) => teeHour === null)).figures,
      hours: rows.flatMap(({ teeHour, figures }) =>
        teeHour === null ? [] : { teeHour, ...figures },
      ),
    };
  }
}
