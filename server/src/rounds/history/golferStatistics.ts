import {
  calculateFairwayInsight,
  listHoleScores,
  type RoundCard,
  type RoundTotals,
} from '@fairpace/domain';
import { groupBy, mean, sumBy } from 'es-toolkit';

import type { HistoryRow } from './roundHistory.repository.ts';
import type { GolferStatistics, RoundTime } from './roundHistory.schemas.ts';

const FULL_ROUND_HOLE_COUNT = 18;

export type ScoredRound = HistoryRow & RoundCard & { totals: RoundTotals };
export type TimedRound = ScoredRound & { time: RoundTime | null };

function calculateMean(values: number[]): number | null {
  return values.length > 0 ? mean(values) : null;
}

/** Equal for rounds over the same holes of the same course. */
function getLayoutKey({ courseId, holes }: ScoredRound): string {
  return [
    courseId,
    ...holes.map((hole) => hole.number).sort((first, second) => first - second),
  ].join();
}

/**
 * The lowest complete round of each layout that has more than one. `rounds` is newest first, and
 * of equal scores the earliest is the best.
 */
export function findPersonalBestIds(rounds: ScoredRound[]): string[] {
  const completeRounds = rounds.filter((round) => round.totals.isComplete);
  return Object.values(groupBy(completeRounds, getLayoutKey))
    .filter((group) => group.length > 1)
    .map(
      (group) =>
        group.reduce((best, round) => (round.totals.gross <= best.totals.gross ? round : best)).id,
    );
}

export function calculateFairwayHitRate(rounds: ScoredRound[]): number | null {
  const recordedCount = sumBy(rounds, (round) => round.totals.recordedFairwayCount);
  return recordedCount > 0
    ? sumBy(rounds, (round) => round.totals.fairwayPoints) / recordedCount
    : null;
}

function isFullyTimed({ time, totals, flightStatus, hasLeft }: TimedRound): boolean {
  return flightStatus === 'finished' && !hasLeft && time?.holes.length === totals.holeCount;
}

/** The averages cover 18-hole rounds, or 9-hole rounds for a golfer who has completed only those. */
export function calculateGolferStatistics(rounds: TimedRound[]): GolferStatistics {
  const holeCounts = rounds
    .filter((round) => round.totals.isComplete || isFullyTimed(round))
    .map((round) => round.totals.holeCount);
  const holeCount = holeCounts.length > 0 ? Math.max(...holeCounts) : FULL_ROUND_HOLE_COUNT;
  const averagedRounds = rounds.filter((round) => round.totals.holeCount === holeCount);
  return {
    holeCount,
    averageScore: calculateMean(
      averagedRounds.filter(({ totals }) => totals.isComplete).map(({ totals }) => totals.gross),
    ),
    averageTotalMinutes: calculateMean(
      averagedRounds.filter(isFullyTimed).flatMap(({ time }) => time?.totalMinutes ?? []),
    ),
    fairwayHitRate: calculateFairwayHitRate(rounds),
    fairwayInsight: calculateFairwayInsight(rounds.flatMap(listHoleScores)),
  };
}
