import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights, holeLogs } from '../database/schema/index.ts';
import { GROUP_SIZE } from '../flights/state/flightState.sql.ts';
import { IS_MEASURED_HOLE_LOG } from '../pace/pace.sql.ts';
import {
  isFlightInScope,
  roundToHundredths,
  type StatisticsScope,
} from '../statistics/statistics.sql.ts';
import type { DayTotal } from './compareSamples.ts';
import type { ComparedMeasure, FlightFilters } from './reports.schemas.ts';

const ISO_WEEKDAYS: Record<NonNullable<FlightFilters['days']>, number[]> = {
  weekdays: [1, 2, 3, 4, 5],
  weekends: [6, 7],
  mon: [1],
  tue: [2],
  wed: [3],
  thu: [4],
  fri: [5],
  sat: [6],
  sun: [7],
};

function matchFilters({ days, groupSize, transport, play }: FlightFilters): SQL | undefined {
  return and(
    days && inArray(sql`date_part('isodow', ${flights.playDate})`, ISO_WEEKDAYS[days]),
    groupSize === undefined ? undefined : eq(GROUP_SIZE, groupSize),
    transport && eq(flights.usesCarts, transport === 'carts'),
    play && (play === 'events' ? isNotNull : isNull)(flights.eventId),
  );
}

@Injectable()
export class ComparisonRepository {
  constructor(private readonly database: Database) {}

  /** For each day, the finished full rounds that have a measured time on each hole. */
  listDayTotals(
    scope: StatisticsScope,
    filters: FlightFilters,
  ): Promise<Record<ComparedMeasure, DayTotal>[]> {
    const { client } = this.database;
    const round = client
      .select({
        minutes: roundToHundredths(sql`sum(${holeLogs.elapsedMinutes})`).as('minutes'),
        parMinutes: roundToHundredths(sql`sum(${holeLogs.parTimeMin})`).as('par_minutes'),
        waitMinutes: sql`sum(${holeLogs.waitMinutes})`.as('round_wait_minutes'),
      })
      .from(holeLogs)
      .where(and(eq(holeLogs.flightId, flights.id), IS_MEASURED_HOLE_LOG))
      .having(eq(count(), scope.course.holeCount))
      .as('round');
    const selectTotal = (value: SQL): { flightCount: SQL<number>; sum: SQL<number> } => ({
      flightCount: count(),
      sum: sql`sum(${value})::float8`,
    });

    return client
      .select({
        round_minutes: selectTotal(sql`${round.minutes}`),
        wait_minutes: selectTotal(sql`${round.waitMinutes}`),
        within_par_time_percent: selectTotal(
          sql`100 * (${round.minutes} <= ${round.parMinutes})::int`,
        ),
      })
      .from(flights)
      .crossJoinLateral(round)
      .where(and(isFlightInScope(scope), eq(flights.status, 'finished'), matchFilters(filters)))
      .groupBy(flights.playDate);
  }
}
