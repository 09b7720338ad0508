import type { HoleScore } from './holeScores.ts';

/** `birdie` includes lower scores, and `double_bogey` higher ones. */
export type ScoreType = 'birdie' | 'par' | 'bogey' | 'double_bogey';
export type ScoreBreakdown = Record<ScoreType, number>;

interface CountedScore extends Pick<HoleScore, 'status' | 'toPar'> {
  /** Default: 1. */
  holeCount?: number;
}

/** Null for a hole that was not played. */
function getScoreType({ status, toPar }: CountedScore): ScoreType | null {
  if (status === 'picked_up') return 'double_bogey';
  if (status !== 'holed' || toPar === null) return null;
  if (toPar < 0) return 'birdie';
  if (toPar === 0) return 'par';
  return toPar === 1 ? 'bogey' : 'double_bogey';
}

export function countScoreTypes(scores: readonly CountedScore[]): ScoreBreakdown {
  const breakdown = { birdie: 0, par: 0, bogey: 0, double_bogey: 0 };
  for (const score of scores) {
    const type = getScoreType(score);
    if (type) breakdown[type] += score.holeCount ?? 1;
  }
  return breakdown;
}
