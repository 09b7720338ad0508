import { meanBy } from 'es-toolkit';

import type { HoleScore } from './holeScores.ts';

export const MISS_SIDES = ['left', 'right'] as const;

/** Required of hits and of misses, so that one bad hole cannot decide the comparison. */
const MIN_SAMPLE_HOLE_COUNT = 10;
const MIN_USUAL_MISS_SHARE = 0.6;

export interface FairwayInsight {
  /** The mean score to par after a miss minus that after a hit. Can be zero or negative. */
  strokesSavedPerHole: number;
  /** Null when the misses are about even. */
  usualMissSide: (typeof MISS_SIDES)[number] | null;
  hitCount: number;
  missCount: number;
}

function calculateMeanToPar(scores: HoleScore[]): number {
  return meanBy(scores, (score) => score.toPar ?? 0);
}

/** Null until `scores` holds enough hits and misses. */
export function calculateFairwayInsight(scores: readonly HoleScore[]): FairwayInsight | null {
  const playedHoles = scores.filter(({ status }) => status === 'holed' || status === 'picked_up');
  const hits = playedHoles.filter(({ fairway }) => fairway === 'hit');
  const misses = playedHoles.filter(({ fairway }) => fairway === 'left' || fairway === 'right');
  if (Math.min(hits.length, misses.length) < MIN_SAMPLE_HOLE_COUNT) return null;

  const usualMissSide = MISS_SIDES.find(
    (side) =>
      misses.filter(({ fairway }) => fairway === side).length / misses.length >=
      MIN_USUAL_MISS_SHARE,
  );
  return {
    strokesSavedPerHole: calculateMeanToPar(misses) - calculateMeanToPar(hits),
    usualMissSide: usualMissSide ?? null,
    hitCount: hits.length,
    missCount: misses.length,
  };
}
