import { calculateRoundTime, getFlightClockTime, summarizeRound } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';

import type { Session } from '../../access/sessions.repository.ts';
import { getSingleRow } from '../../database/rows.ts';
import { ActiveFlightsService } from '../../flights/players/activeFlights.service.ts';
import { FlightStatesRepository } from '../../flights/state/flightStates.repository.ts';
import { PaceService } from '../../pace/pace.service.ts';
import { SponsorsService } from '../../sponsors/sponsors.service.ts';
import {
  calculateFairwayHitRate,
  calculateGolferStatistics,
  findPersonalBestIds,
  type ScoredRound,
  type TimedRound,
} from './golferStatistics.ts';
import { type HistoryRow, RoundHistoryRepository } from './roundHistory.repository.ts';
import type {
  GolferStatistics,
  PastRound,
  PastRoundsPage,
  PastRoundsQuery,
  RoundSummary,
} from './roundHistory.schemas.ts';
import { ScorecardsService } from '../scorecards.service.ts';
import { ScoreEntriesRepository } from '../scores/scoreEntries.repository.ts';
import { requireRound } from '../scores/scoreRules.ts';

/** As many rounds as a handicap record holds. */
const RECENT_ROUND_COUNT = 20;

@Injectable()
export class RoundHistoryService {
  constructor(
    private readonly repository: RoundHistoryRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly flightStates: FlightStatesRepository,
    private readonly activeFlights: ActiveFlightsService,
    private readonly scorecards: ScorecardsService,
    private readonly pace: PaceService,
    private readonly sponsors: SponsorsService,
  ) {}

  async listPastRounds(
    session: Session,
    { cursor, limit }: PastRoundsQuery,
  ): Promise<PastRoundsPage> {
    // An abandoned flight is the active round for as long as it can resume.
    const activeFlight = await this.activeFlights.findActiveFlight(session);
    const rows = await this.repository.listPastRounds(session.userId, {
      beforeRoundId: cursor,
      excludedFlightId: activeFlight?.id,
      limit: limit + 1,
    });
    const rounds = await this.describeRounds(session.userId, rows.slice(0, limit));
    return { rounds, nextCursor: rows.length > limit ? (rounds.at(-1)?.id ?? null) : null };
  }

  async getRoundSummary(userId: string, roundId: string): Promise<RoundSummary> {
    const row = requireRound(await this.repository.findRound(roundId), roundId);
    const [describedRounds, earlierRounds, card, pace, sponsors] = await Promise.all([
      this.describeRounds(userId, [row]),
      this.listRecentRounds(userId, roundId),
      this.scorecards.getPlayerCard(roundId),
      row.hasLeft ? null : this.pace.getFlightPace(row.flightId),
      this.sponsors.listFlightSponsors(row.flightId),
    ]);
    const round = getSingleRow(describedRounds);
    const hitRate = calculateFairwayHitRate(earlierRounds);
    const { recordedFairwayCount } = round.totals;
    return {
      ...round,
      card,
      waitMinutes: pace?.waitMinutes ?? null,
      averageFairwayPoints:
        hitRate === null || recordedFairwayCount === 0 ? null : hitRate * recordedFairwayCount,
      sponsors,
    };
  }

  async getStatistics(userId: string): Promise<GolferStatistics> {
    return calculateGolferStatistics(await this.attachTimes(await this.listRecentRounds(userId)));
  }

  /** Newest first. */
  async listRecentRounds(userId: string, beforeRoundId?: string): Promise<ScoredRound[]> {
    return this.attachTotals(
      await this.repository.listPastRounds(userId, {
        beforeRoundId,
        hasOwnScores: true,
        limit: RECENT_ROUND_COUNT,
      }),
    );
  }

  /** A few rounds that include the best of each layout. Without `courseIds`, of every course. */
  async listBestCandidates(userId: string, courseIds?: string[]): Promise<ScoredRound[]> {
    return this.attachTotals(await this.repository.listPersonalBestCandidates(userId, courseIds));
  }

  private async describeRounds(userId: string, rows: HistoryRow[]): Promise<PastRound[]> {
    const [bestIds, rounds] = await Promise.all([
      this.listBestCandidates(userId, uniq(rows.map((row) => row.courseId))).then(
        findPersonalBestIds,
      ),
      this.attachTotals(rows).then((scoredRounds) => this.attachTimes(scoredRounds)),
    ]);
    return rounds.map((round) => ({ ...round, isPersonalBest: bestIds.includes(round.id) }));
  }

  private async attachTotals(rows: HistoryRow[]): Promise<ScoredRound[]> {
    const rounds = await this.entries.attachEntries(rows);
    return rounds.map((round) => ({ ...round, totals: summarizeRound(round) }));
  }

  private async attachTimes(rounds: ScoredRound[]): Promise<TimedRound[]> {
    const states = await this.flightStates.listStates(rounds.map((round) => round.flightId));
    return rounds.map((round) => {
      const state = states.find(({ id }) => id === round.flightId);
      if (!state) return { ...round, time: null };
      const { progress, suspensions } = state;
      const endedAt = Math.min(getFlightClockTime(progress, Date.now()), round.leftAt ?? Infinity);
      return { ...round, time: calculateRoundTime(progress.holeLogs, suspensions, endedAt) };
    });
  }
}
