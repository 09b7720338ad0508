import type { CardHole, Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, exists, inArray, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, events, flights, rounds, scoreEntries } from '../database/schema/index.ts';
import type { PastRound } from './roundHistory.schemas.ts';
import { HAS_LEFT } from './rounds.repository.ts';

export interface HistoryRow extends Omit<PastRound, 'totals' | 'time' | 'isPersonalBest'> {
  holes: CardHole[];
  playingHandicap: number | null;
  leftAt: Timestamp | null;
}

interface PastRoundsFilter {
  /** Selects the rounds that were played before this one. */
  beforeRoundId?: string;
  excludedFlightId?: string;
  courseIds?: string[];
  limit?: number;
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
    const { beforeRoundId, excludedFlightId, courseIds, limit } = filter;
    const scoredEntries = this.database.client
      .select()
      .from(scoreEntries)
      .where(and(eq(scoreEntries.roundId, rounds.id), ne(scoreEntries.status, 'unscored')));
    const condition = and(
      eq(rounds.userId, userId),
      or(inArray(flights.status, ['finished', 'abandoned']), HAS_LEFT),
      or(isNotNull(flights.startedAt), exists(scoredEntries)),
      beforeRoundId ? this.matchEarlierRounds(userId, beforeRoundId) : undefined,
      excludedFlightId ? ne(flights.id, excludedFlightId) : undefined,
      courseIds && inArray(flights.courseId, courseIds),
    );
    return this.selectRounds(condition, limit);
  }

  private matchEarlierRounds(userId: string, roundId: string): SQL {
    const sortKey = this.database.client
      .select({ teeTime: flights.teeTime, id: rounds.id })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(and(eq(rounds.id, roundId), eq(rounds.userId, userId)));
    return sql`(${flights.teeTime}, ${rounds.id}) < ${sortKey}`;
  }

  private selectRounds(condition: SQL | undefined, limit?: number): Promise<HistoryRow[]> {
    const query = this.database.client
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
        holes: rounds.holes,
        playingHandicap: rounds.playingHandicap,
      })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .leftJoin(events, eq(events.id, flights.eventId))
      .where(condition)
      .orderBy(desc(flights.teeTime), desc(rounds.id));
    return limit === undefined ? query : query.limit(limit);
  }
}
