import { type CardHole, MAX_STROKES, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import {
  courses,
  events,
  flights,
  holeLogs,
  rounds,
  scoreEntries,
} from '../../database/schema/index.ts';
import type { PastRound } from './roundHistory.schemas.ts';
import { HAS_LEFT } from '../rounds.repository.ts';

export interface HistoryRow extends Omit<PastRound, 'totals' | 'time' | 'isPersonalBest'> {
  holes: CardHole[];
  playingHandicap: number | null;
  leftAt: Timestamp | null;
}

interface PastRoundsFilter {
  /** Selects the rounds that were played before this one. */
  beforeRoundId?: string;
  excludedFlightId?: string;
  hasOwnScores?: boolean;
  limit: number;
}

const IS_SCORED_ENTRY_OF_ROUND = and(
  eq(scoreEntries.roundId, rounds.id),
  ne(scoreEntries.status, 'unscored'),
);

const WAIT_MINUTES = sql<number | null>`(
  select sum(${holeLogs.waitMinutes}) from ${holeLogs}
  where ${holeLogs.flightId} = ${flights.id} and ${rounds.leftAt} is null)`;

const NEWEST_FIRST = [desc(flights.teeTime), desc(rounds.id)];

const HAS_ENDED = or(inArray(flights.status, ['finished', 'abandoned']), HAS_LEFT);

/** On a par 3, for a plus handicap that gives a stroke back. */
const MIN_NET_DOUBLE_BOGEY = 4;

function sumStrokes(netDoubleBogey: number): SQL {
  return sql`sum(coalesce(${scoreEntries.strokes}, ${netDoubleBogey}))`;
}

/** The user's ended rounds, except a team's shared cards. For a query of `rounds` and `flights`. */
export function matchOwnCards(userId: string): SQL | undefined {
  return and(eq(rounds.userId, userId), HAS_ENDED, isNull(rounds.cardRoundId));
}

@Injectable()
export class RoundHistoryRepository {
  constructor(private readonly database: Database) {}

  async findRound(roundId: string): Promise<HistoryRow | undefined> {
    const [round] = await this.selectRounds(eq(rounds.id, roundId));
    return round;
  }

  /** The user's ended rounds, newest first, except those with neither a start nor a score. */
  listPastRounds(userId: string, filter: PastRoundsFilter): Promise<HistoryRow[]> {
    const { beforeRoundId, excludedFlightId, hasOwnScores, limit } = filter;
    const condition = and(
      this.matchPastRounds(userId),
      hasOwnScores ? matchOwnCards(userId) : undefined,
      beforeRoundId ? this.matchEarlierRounds(userId, beforeRoundId) : undefined,
      excludedFlightId ? ne(flights.id, excludedFlightId) : undefined,
    );
    // Selected first, so that only the returned rounds have their hole logs read.
    const ids = this.database.client
      .select({ id: rounds.id })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(condition)
      .orderBy(...NEWEST_FIRST)
      .limit(limit);
    return this.selectRounds(sql`${rounds.id} = any(array${ids})`);
  }

  /**
   * The complete rounds that decide the user's personal bests, newest first: two of each layout, and
   * every other whose unknown total can be its lowest. Only the domain can total a card with a net double bogey, so
   * the query compares bounds.
   */
  listPersonalBestCandidates(userId: string, courseIds?: string[]): Promise<HistoryRow[]> {
    const { client } = this.database;
    const card = client
      .select({
        holeNumberBits: sql`bit_or(1 << ${scoreEntries.holeNumber})`.as('hole_number_bits'),
        minGross: sumStrokes(MIN_NET_DOUBLE_BOGEY).as('min_gross'),
        maxGross: sumStrokes(MAX_STROKES).as('max_gross'),
      })
      .from(scoreEntries)
      .where(IS_SCORED_ENTRY_OF_ROUND)
      .having(gte(count(), sql`jsonb_array_length(${rounds.holes})`))
      .as('card');
    const layout = sql`partition by ${flights.courseId}, ${card.holeNumberBits}`;
    const isCandidate = sql`
      row_number() over (${layout} order by ${card.maxGross}, ${flights.teeTime}, ${rounds.id}) <= 2
      or ${card.minGross} < ${card.maxGross}
        and ${card.minGross} <= min(${card.maxGross}) over (${layout})`;
    const candidateIds = client
      .select({
        id: sql`case when ${isCandidate} then ${rounds.id} end`,
      })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .crossJoinLateral(card)
      .where(and(matchOwnCards(userId), courseIds && inArray(flights.courseId, courseIds)));
    return this.selectRounds(sql`${rounds.id} = any(array${candidateIds})`);
  }

  private matchPastRounds(userId: string): SQL | undefined {
    // PostgreSQL can answer an EXISTS under an OR by hashing the whole table; it probes for a scalar.
    const scoredHoleNumber = this.database.client
      .select({ holeNumber: scoreEntries.holeNumber })
      .from(scoreEntries)
      .where(IS_SCORED_ENTRY_OF_ROUND)
      .limit(1);
    return and(
      eq(rounds.userId, userId),
      HAS_ENDED,
      or(isNotNull(flights.startedAt), isNotNull(scoredHoleNumber)),
    );
  }

  private matchEarlierRounds(userId: string, roundId: string): SQL {
    const sortKey = this.database.client
      .select({ teeTime: flights.teeTime, id: rounds.id })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(and(eq(rounds.id, roundId), eq(rounds.userId, userId)));
    return sql`(${flights.teeTime}, ${rounds.id}) < ${sortKey}`;
  }

  private selectRounds(condition: SQL): Promise<HistoryRow[]> {
    return this.database.client
      .select({
        id: rounds.id,
        flightId: flights.id,
        flightStatus: flights.status,
        hasLeft: HAS_LEFT,
        leftAt: rounds.leftAt,
        courseId: courses.id,
        courseName: courses.name,
        teeSetName: rounds.teeSetName,
        playDate: flights.playDate,
        event: { id: events.id, name: events.name },
        waitMinutes: WAIT_MINUTES,
        holes: rounds.holes,
        playingHandicap: rounds.playingHandicap,
      })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .leftJoin(events, eq(events.id, flights.eventId))
      .where(condition)
      .orderBy(...NEWEST_FIRST);
  }
}
