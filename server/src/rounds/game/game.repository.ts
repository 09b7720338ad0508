import type { ScoreStatus } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { getSingleRow } from '../../database/rows.ts';
import { courses, flights, rounds, scoreEntries } from '../../database/schema/index.ts';
import { matchOwnCards } from '../history/roundHistory.repository.ts';
import type { Game, HoleAverage, PlayedCourse } from './game.schemas.ts';

type ScoreSummary = {
  scoreCounts: { status: ScoreStatus; toPar: number | null; holeCount: number }[];
  parAverages: Game['parAverages'];
};

const IS_PLAYED_ENTRY = inArray(scoreEntries.status, ['holed', 'picked_up']);
const LAYOUT_HOLES = sql`jsonb_to_recordset(layouts.holes) as hole(number int, par int)`;
const AVERAGE_STROKES = sql`(sum(strokes * hole_count) / sum(hole_count))::float8`;

/**
 * The common table expressions `layouts`, which groups the rounds that match `condition` by their
 * holes, and `score_counts`, which counts each score on each hole of a layout. Expanding the holes
 * of every round would take longer than reading its scores.
 */
function defineScoreCounts(condition: SQL | undefined): SQL {
  return sql`
    layouts as (
      select ${rounds.holes}, array_agg(${rounds.id}) as round_ids
      from ${rounds} join ${flights} on ${eq(flights.id, rounds.flightId)}
      where ${condition} group by 1),
    score_counts as (
      select hole.number, hole.par, status, strokes, hole_count
      from layouts
      cross join lateral (
        select ${scoreEntries.holeNumber}, ${scoreEntries.status}, ${scoreEntries.strokes},
          count(*) as hole_count
        from ${scoreEntries}
        where ${scoreEntries.roundId} = any(round_ids) and ${IS_PLAYED_ENTRY}
        group by 1, 2, 3) as entries
      join ${LAYOUT_HOLES} on hole.number = entries.hole_number)`;
}

/** Aggregates over all of a golfer's rounds. A hole has the par that it had in each round. */
@Injectable()
export class GameRepository {
  constructor(private readonly database: Database) {}

  listCourses(userId: string): Promise<Omit<PlayedCourse, 'bestRound'>[]> {
    const { client } = this.database;
    const hasScore = exists(
      client
        .select()
        .from(scoreEntries)
        .where(and(eq(scoreEntries.roundId, rounds.id), IS_PLAYED_ENTRY)),
    );
    return client
      .select({ courseId: courses.id, courseName: courses.name, roundCount: count() })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(and(matchOwnCards(userId), hasScore))
      .groupBy(courses.id)
      .orderBy(desc(count()), courses.name);
  }

  async summarizeScores(userId: string): Promise<ScoreSummary> {
    const { rows } = await this.database.client.execute<ScoreSummary>(sql`
      with ${defineScoreCounts(matchOwnCards(userId))},
      counts as (
        select status, strokes - par as "toPar", sum(hole_count) as "holeCount"
        from score_counts group by 1, 2),
      round_counts as (
        select par, count(*) as "roundCount"
        from layouts
        cross join lateral (
          select par, array_agg(number) as numbers from ${LAYOUT_HOLES} group by par) as pars
        cross join unnest(round_ids) as round(id)
        cross join lateral (
          select from ${scoreEntries}
          where ${scoreEntries.roundId} = round.id and ${scoreEntries.holeNumber} = any(numbers)
            and ${scoreEntries.strokes} is not null
          limit 1) as holed_entry
        group by par),
      averages as (
        select par, ${AVERAGE_STROKES} as "averageStrokes", "roundCount"
        from score_counts join round_counts using (par)
        where strokes is not null group by par, "roundCount")
      select
        (select coalesce(json_agg(counts), '[]') from counts) as "scoreCounts",
        (select coalesce(json_agg(averages order by par), '[]') from averages) as "parAverages"`);
    return getSingleRow(rows);
  }

  /** A hole whose par has changed has its most played par. */
  async listHoleAverages(userId: string, courseId: string): Promise<HoleAverage[]> {
    const condition = and(matchOwnCards(userId), eq(flights.courseId, courseId));
    const { rows } = await this.database.client.execute<HoleAverage>(sql`
      with ${defineScoreCounts(condition)},
      holed_counts as (
        select *, sum(hole_count) over (partition by number, par) as par_count
        from score_counts where strokes is not null)
      select number as "holeNumber", (array_agg(par order by par_count desc, par))[1] as par,
        ${AVERAGE_STROKES} as "averageStrokes", sum(hole_count)::int as "roundCount"
      from holed_counts
      group by number order by number`);
    return rows;
  }
}
