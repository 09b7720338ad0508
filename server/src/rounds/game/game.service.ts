import { countScoreTypes, listHoleScores } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { sortBy, sumBy } from 'es-toolkit';

import type { ScoredRound } from '../history/golferStatistics.ts';
import { RoundHistoryService } from '../history/roundHistory.service.ts';
import { GameRepository } from './game.repository.ts';
import type { Game, HoleAverage, PlayedCourse, TrendRound } from './game.schemas.ts';

const FULL_ROUND_HOLE_COUNT = 18;
/** A rate from fewer holes would dominate its trend with noise. */
const MIN_RECORDED_HOLE_COUNT = 5;

function calculateRate(count: number, recordedCount: number): number | null {
  return recordedCount >= MIN_RECORDED_HOLE_COUNT ? count / recordedCount : null;
}

function createTrendRound({ id, playDate, totals }: ScoredRound): TrendRound {
  const puttsPerHole = calculateRate(totals.putts ?? 0, totals.recordedGreenCount);
  return {
    roundId: id,
    playDate,
    toPar: totals.isComplete ? (totals.toPar * FULL_ROUND_HOLE_COUNT) / totals.holeCount : null,
    fairwayHitRate: calculateRate(totals.fairwayPoints, totals.recordedFairwayCount),
    greenHitRate: calculateRate(totals.greenInRegulationCount, totals.recordedGreenCount),
    putts: puttsPerHole === null ? null : puttsPerHole * FULL_ROUND_HOLE_COUNT,
  };
}

function countFairways(rounds: ScoredRound[]): Game['fairways'] {
  const results = rounds.flatMap(listHoleScores).map(({ fairway }) => fairway);
  const countResults = (result: string): number =>
    results.filter((other) => other === result).length;
  return {
    left: countResults('left'),
    hit: countResults('hit'),
    right: countResults('right'),
    roundCount: rounds.filter(({ totals }) => totals.recordedFairwayCount > 0).length,
  };
}

function findBestRound(candidates: ScoredRound[], courseId: string): PlayedCourse['bestRound'] {
  const [best] = sortBy(
    candidates.filter((round) => round.courseId === courseId && round.totals.isComplete),
    [({ totals }) => -totals.holeCount, ({ totals }) => totals.gross, 'playDate'],
  );
  return best ? { ...best.totals, roundId: best.id, playDate: best.playDate } : null;
}

@Injectable()
export class GameService {
  constructor(
    private readonly repository: GameRepository,
    private readonly history: RoundHistoryService,
  ) {}

  async getGame(userId: string): Promise<Game> {
    const [courses, { scoreCounts, parAverages }, recentRounds, bestCandidates] = await Promise.all(
      [
        this.repository.listCourses(userId),
        this.repository.summarizeScores(userId),
        this.history.listRecentRounds(userId),
        this.history.listBestCandidates(userId),
      ],
    );
    return {
      roundCount: sumBy(courses, ({ roundCount }) => roundCount),
      trend: recentRounds
        .filter(({ totals }) => totals.thru > 0)
        .map(createTrendRound)
        .reverse(),
      fairways: countFairways(recentRounds),
      parAverages,
      breakdown: countScoreTypes(scoreCounts),
      courses: courses.map((course) => ({
        ...course,
        bestRound: findBestRound(bestCandidates, course.courseId),
      })),
    };
  }

  listHoleAverages(userId: string, courseId: string): Promise<HoleAverage[]> {
    return this.repository.listHoleAverages(userId, courseId);
  }
}
