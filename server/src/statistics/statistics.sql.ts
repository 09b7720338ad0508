import { and, between, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import type { DateRange } from './statistics.schemas.ts';

/** Below this sample size, a single slow flight dominates a mean. */
export const MIN_FLIGHT_COUNT = 5;

export interface StatisticsScope {
  course: PublishedCourse;
  range: DateRange;
}

export const OVER_PAR_MINUTES = sql<number>`${holeLogs.elapsedMinutes} - ${holeLogs.parTimeMin}`;

export function isFlightInScope({ course, range }: StatisticsScope): SQL | undefined {
  return and(eq(flights.courseId, course.id), between(flights.playDate, range.from, range.to));
}

export function selectTeeHour({ course }: StatisticsScope): SQL.Aliased<number> {
  return sql<number>`date_part('hour', ${flights.teeTime} at time zone ${course.timeZone})::int`.as(
    'tee_hour',
  );
}

export function roundToHundredths(value: SQLWrapper): SQL<number | null> {
  return sql`round((${value})::float8 * 100) / 100`;
}

/** Null for fewer than `MIN_FLIGHT_COUNT` values. */
export function selectMean(value: SQLWrapper): SQL<number | null> {
  const mean = roundToHundredths(sql`avg(${value})`);
  return sql`case when count(*) >= ${MIN_FLIGHT_COUNT} then ${mean} end`;
}

/** The percentage of rows that meet `condition`. Null like `selectMean`. */
export function selectPercent(condition: SQL): SQL<number | null> {
  return selectMean(sql`100 * (${condition})::int`);
}
