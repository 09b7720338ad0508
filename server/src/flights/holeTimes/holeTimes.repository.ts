import { type HoleTime, MS_PER_DAY, type TimedHoleLog, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  type Column,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';

import { Database } from '../../database/database.ts';
import { matchPlayDatesSince } from '../../database/playDates.sql.ts';
import { flights, holeLogs } from '../../database/schema/index.ts';
import type { CourseDay } from '../../pace/pace.repository.ts';
import { IS_DRAFT_FLIGHT } from '../../pace/pace.sql.ts';

const HOLE_TIME_COLUMNS = {
  elapsedMinutes: holeLogs.elapsedMinutes,
  waitMinutes: holeLogs.waitMinutes,
  unattributedMinutes: holeLogs.unattributedMinutes,
  isWaitMeasured: holeLogs.isWaitMeasured,
  untrackedAheadCount: holeLogs.untrackedAheadCount,
  gapAheadMin: holeLogs.gapAheadMin,
  isSlow: holeLogs.isSlow,
  waitCause: holeLogs.waitCause,
} satisfies Record<keyof HoleTime, Column>;

function listHoleTimeColumns(formatColumn: (name: string, column: Column) => SQL): SQL {
  const items = Object.entries(HOLE_TIME_COLUMNS).map(([name, column]) =>
    formatColumn(name, column),
  );
  return sql.join(items, sql`, `);
}

@Injectable()
export class HoleTimesRepository {
  constructor(private readonly database: Database) {}

  /**
   * The days with a closed hole log that has no minutes, which is how every new or rewritten log is
   * stored, or with a flight that was abandoned on a hole that it entered after `abandonedSince`.
   * `day` limits the result to that day.
   */
  listOutdatedDays(abandonedSince: Timestamp, day?: CourseDay): Promise<CourseDay[]> {
    return this.database.client
      .selectDistinct({ courseId: flights.courseId, playDate: flights.playDate })
      .from(holeLogs)
      .innerJoin(flights, eq(flights.id, holeLogs.flightId))
      .where(
        and(
          isNull(holeLogs.elapsedMinutes),
          or(
            isNotNull(holeLogs.leftAt),
            and(eq(flights.status, 'abandoned'), gte(holeLogs.enteredAt, abandonedSince)),
          ),
          not(IS_DRAFT_FLIGHT),
          day && and(eq(flights.courseId, day.courseId), eq(flights.playDate, day.playDate)),
        ),
      );
  }

  /** Until the transaction ends. Keeps a process with an older snapshot from writing last. */
  async lockCourse(courseId: string): Promise<void> {
    await this.database.client.execute(
      sql`select pg_advisory_xact_lock(hashtext('hole_times'), hashtext(${courseId}))`,
    );
  }

  /** Skips a log that was rewritten since it was read, or is being rewritten: it stays outdated. */
  async updateHoleTimes(timedLogs: (TimedHoleLog & { flightId: string })[]): Promise<void> {
    await this.database.client.execute(sql`
      with changed as (
        select stored.flight_id, stored.sequence_index, timed.*
        from json_to_recordset(${JSON.stringify(timedLogs)}) as timed(
          "flightId" uuid, "holeNumber" int, "enteredAt" bigint, "leftAt" bigint,
          ${listHoleTimeColumns((name, column) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`)})
        join ${holeLogs} as stored
          on stored.flight_id = timed."flightId"
          and stored.hole_number = timed."holeNumber"
          and extract(epoch from stored.entered_at) * 1000 = timed."enteredAt"
          and extract(epoch from stored.left_at) * 1000 = timed."leftAt"
        where (${listHoleTimeColumns((name) => sql`stored.${sql.identifier(snakeCase(name))}`)})
          is distinct from (${listHoleTimeColumns((name) => sql`timed.${sql.identifier(name)}`)})
          and (not stored.is_time_final or stored.elapsed_minutes is null)
        for update of stored skip locked
      )
      update ${holeLogs}
      set ${listHoleTimeColumns((name) => sql`${sql.identifier(snakeCase(name))} = changed.${sql.identifier(name)}`)}
      from changed
      where ${holeLogs.flightId} = changed.flight_id
        and ${holeLogs.sequenceIndex} = changed.sequence_index`);
  }

  async finalizeHoleTimes(courseId: string, finishedSince: Timestamp): Promise<void> {
    const { client } = this.database;
    const flightIds = client
      .select({ id: flights.id })
      .from(flights)
      .where(
        and(
          eq(flights.courseId, courseId),
          matchPlayDatesSince(finishedSince - MS_PER_DAY),
          gte(flights.finishedAt, finishedSince),
        ),
      );
    await client
      .update(holeLogs)
      .set({ isTimeFinal: true })
      .where(and(inArray(holeLogs.flightId, flightIds), not(holeLogs.isTimeFinal)));
  }
}
