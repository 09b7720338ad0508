import type { ScoreStatus } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { getSingleRow } from '../../database/rows.ts';
import { courses, flights, rounds, scoreEntries } from '../../database/schema/index.ts';
import { matchOwnCards } from '../roundHistory.repository.ts';
import type { Game, HoleAverage, PlayedCourse } from './game.schemas.ts';

type ScoreSummary = {
  scoreCounts: { status: ScoreStatus; toPar: number | null; holeCount: number }[];
  parAverages: Game['parAverages'];
};

const IS_PLAYED_ENTRY = and(
  eq(scoreEntries.roundId, rounds.id),
  inArray(scoreEntries.status, ['holed', 'picked_up']),
);

/** Aggregates over all of a golfer's rounds. A hole has the par that it had in each round. */
@Injectable()
export class GameRepository {
  constructor(private readonly database: Database) {}

  listCourses(userId: string): Promise<Omit<PlayedCourse, 'bestRound'>[]> {
    const { client } = this.database;
    const hasScore = exists(client.select().from(scoreEntries).where(IS_PLAYED_ENTRY));
    return client
      .select({ courseId: courses.id, courseName: courses.name, roundCount: count() })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(and(matchOwnCards(userId), hasScore))
      .groupBy(courses.id)
      .orderBy(desc(count()), courses.name);
  }

  /** One pass over the scores gives both groupings. */
  async summarizeScores(userId: string): Promise<ScoreSummary> {
    const { rows } = await this.database.client.execute<ScoreSummary>(sql`
      with scores as (select * from ${this.selectScores(matchOwnCards(userId))}),
      counts as (
        select status, strokes - par as "toPar", count(*) as "holeCount" from scores group by 1, 2),
      round_sums as (
        select par, sum(strokes) as strokes, count(*) as hole_count
        from scores where strokes is not null group by round_id, par),
      averages as (
        select par, sum(strokes) / sum(hole_count) as "averageStrokes", count(*) as "roundCount"
        from round_sums group by par)
      select
        (select coalesce(json_agg(counts), '[]') from counts) as "scoreCounts",
        (select coalesce(json_agg(averages order by par), '[]') from averages) as "parAverages"`);
    return getSingleRow(rows);
  }

  async listHoleAverages(userId: string, courseId: string): Promise<HoleAverage[]> {
    const condition = and(matchOwnCards(userId), eq(flights.courseId, courseId));
    const { rows } = await this.database.client.execute<HoleAverage>(sql`
      select number as "holeNumber", mode() within group (order by par) as par,
        avg(strokes)::float8 as "averageStrokes", count(*)::int as "roundCount"
      from ${this.selectScores(condition)}
      where strokes is not null
      group by number order by number`);
    return rows;
  }

  /** One row for each played hole of the rounds that match `condition`. */
  private selectScores(condition: SQL | undefined): SQL {
    return sql`(
      select ${rounds.id} as round_id, hole.number, hole.par,
        ${scoreEntries.status}, ${scoreEntries.strokes}
      from ${rounds}
      join ${flights} on ${eq(flights.id, rounds.flightId)}
      cross join jsonb_to_recordset(${rounds.holes}) as hole(number int, par int)
      join ${scoreEntries} on ${IS_PLAYED_ENTRY} and ${scoreEntries.holeNumber} = hole.number
      where ${condition}
    ) as scores`;
  }
}
