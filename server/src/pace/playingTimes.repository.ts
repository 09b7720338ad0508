import { Injectable } from '@nestjs/common';
import { and, count, eq, gte, lt, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import type { CourseDay } from './pace.repository.ts';
import { IS_MEASURED_HOLE_LOG } from './pace.sql.ts';

/** Recent enough to follow the season, and a bound on the rows that the query reads. */
const HISTORY_DAYS = 28;
const MIN_HOLE_LOG_COUNT = 20;

@Injectable()
export class PlayingTimesRepository {
  constructor(private readonly database: Database) {}

  /** Mean minutes without waiting before `playDate`, by hole number, where there is enough play. */
  async getMeanPlayingMinutes({ courseId, playDate }: CourseDay): Promise<Map<number, number>> {
    const rows = await this.database.client
      .select({
        holeNumber: holeLogs.holeNumber,
        playingMinutes: sql<number>`avg(${holeLogs.elapsedMinutes} - ${holeLogs.waitMinutes})`,
      })
      .from(holeLogs)
      .innerJoin(flights, eq(flights.id, holeLogs.flightId))
      .where(
        and(
          eq(flights.courseId, courseId),
          gte(flights.playDate, sql`${playDate}::date - ${HISTORY_DAYS}::int`),
          lt(flights.playDate, playDate),
          IS_MEASURED_HOLE_LOG,
        ),
      )
      .groupBy(holeLogs.holeNumber)
      .having(gte(count(), MIN_HOLE_LOG_COUNT));
    return new Map(rows.map((row) => [row.holeNumber, row.playingMinutes]));
  }
}
