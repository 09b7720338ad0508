import {
  type HoleHistory,
  MIN_CART_METERS_PER_SECOND,
  MIN_GREEN_SECONDS,
  MIN_MOVING_METERS,
  type StageTimes,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { IS_MEASURED_HOLE_LOG, IS_PLACED_FLIGHT } from './pace.sql.ts';

/** Recent enough to follow the season, and a bound on the rows that the query reads. */
const HISTORY_DAYS = 28;
const MIN_HOLE_LOG_COUNT = 20;

function selectStageValue(key: keyof StageTimes): SQL {
  return sql`(${holeLogs.stageTimes} ->> ${key}::text)::float8`;
}

function selectMedian(value: SQL, condition: SQL): SQL<number | null> {
  return sql`case when count(*) filter (where ${condition}) >= ${MIN_HOLE_LOG_COUNT}
    then percentile_cont(0.5) within group (order by ${value}) filter (where ${condition}) end`;
}

const GREEN_SECONDS = selectStageValue('greenSeconds');
const MOVING_METERS = selectStageValue('movingMeters');
const MOVING_SECONDS = selectStageValue('movingSeconds');
const IS_WALKED = sql`${MOVING_METERS} >= ${MIN_MOVING_METERS}
  and ${MOVING_METERS} < ${MOVING_SECONDS} * ${MIN_CART_METERS_PER_SECOND}`;

@Injectable()
export class HoleHistoryRepository {
  constructor(private readonly database: Database) {}

  /** By physical hole, the play before `playDate`, where there is enough of it. */
  async getHoleHistories(courseIds: string[], playDate: string): Promise<Map<string, HoleHistory>> {
    const { elapsedMinutes, waitMinutes, isWaitMeasured } = holeLogs;
    const rows = await this.database.client
      .select({
        holeId: holeLogs.holeId,
        playingMinutes: sql<number>`avg(${elapsedMinutes} - ${waitMinutes}) filter (where ${isWaitMeasured})`,
        greenSeconds: selectMedian(
          GREEN_SECONDS,
          sql`${IS_WALKED} and ${GREEN_SECONDS} >= ${MIN_GREEN_SECONDS}`,
        ),
        walkingSecondsPerMeter: selectMedian(
          sql`${MOVING_SECONDS} / nullif(${MOVING_METERS}, 0)`,
          IS_WALKED,
        ),
      })
      .from(holeLogs)
      .innerJoin(flights, eq(flights.id, holeLogs.flightId))
      .where(
        and(
          inArray(flights.courseId, courseIds),
          gte(flights.playDate, sql`${playDate}::date - ${HISTORY_DAYS}::int`),
          lt(flights.playDate, playDate),
          IS_PLACED_FLIGHT,
          IS_MEASURED_HOLE_LOG,
        ),
      )
      .groupBy(holeLogs.holeId)
      .having(sql`count(*) filter (where ${isWaitMeasured}) >= ${MIN_HOLE_LOG_COUNT}`);
    return new Map(rows.map(({ holeId, ...history }) => [holeId, history]));
  }
}
