import { MIN_PLAYED_PAR_TIME_RATIO } from '@fairpace/domain';
import { and, between, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { IS_PLACED_FLIGHT } from '../pace/pace.sql.ts';
import type { DateRange } from './statistics.schemas.ts';

/** Below this sample size, a single slow flight dominates a mean. */
export const MIN_FLIGHT_COUNT = 5;

export interface StatisticsScope {
  course: PublishedCourse;
  /** The course and those that share a nine with it. */
  linkedCourseIds: string[];
  range: DateRange;
}

export const OVER_PAR_MINUTES = sql<number>`${holeLogs.elapsedMinutes} - ${holeLogs.parTimeMin}`;

const NEXT_LOG_SOURCE = sql`(
  select next_log.source from ${holeLogs} as next_log
  where next_log.flight_id = ${holeLogs.flightId} and next_log.sequence_index = ${holeLogs.sequenceIndex} + 1)`;

/** As in `calculateDeltaMinutes`, a bypassed hole and an unfinished last hole gain no time. */
export const DELTA_MINUTES = sql<number>`case
  when not ${holeLogs.isEstimated} or ${holeLogs.source} = 'skipped' then ${OVER_PAR_MINUTES}
  when ${OVER_PAR_MINUTES} < 0 and ${NEXT_LOG_SOURCE} is null then 0
  when ${holeLogs.elapsedMinutes} < ${holeLogs.parTimeMin} * ${MIN_PLAYED_PAR_TIME_RATIO}
    and ${NEXT_LOG_SOURCE} = 'manual' then 0
  else ${OVER_PAR_MINUTES} end`;

/** The flights of every course that can share a hole with the scope's. */
export function isLinkedFlight({ linkedCourseIds, range }: StatisticsScope): SQL | undefined {
  return and(
    inArray(flights.courseId, linkedCourseIds),
    between(flights.playDate, range.from, range.to),
    IS_PLACED_FLIGHT,
  );
}

export function isFlightInScope(scope: StatisticsScope): SQL | undefined {
  return isLinkedFlight({ ...scope, linkedCourseIds: [scope.course.id] });
}

export function selectTeeHour({ course }: StatisticsScope): SQL.Aliased<number> {
  return sql<number>`date_part('hour', ${flights.teeTime} at time zone ${course.timeZone})::int`.as(
    'tee_hour',
  );
}

export function roundToHundredths(value: SQLWrapper): SQL<number | null> {
  return sql`round((${value})::float8 * 100) / 100`;
}

/** Over the rows that meet `condition`. Null for fewer than `MIN_FLIGHT_COUNT` of them. */
export function selectMean(value: SQLWrapper, condition?: SQLWrapper): SQL<number | null> {
  const filter = condition ? sql`filter (where ${condition})` : sql``;
  const mean = roundToHundredths(sql`avg(${value}) ${filter}`);
  return sql`case when count(*) ${filter} >= ${MIN_FLIGHT_COUNT} then ${mean} end`;
}

/** The percentage of rows that meet `condition`. Null like `selectMean`. */
export function selectPercent(condition: SQL): SQL<number | null> {
  return selectMean(sql`100 * (${condition})::int`);
}
