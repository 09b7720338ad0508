import { calculateShiftLogRatio, sumWeights, type VisitWindow } from './residuals.ts';
import type { StageResiduals } from './stageNorms.ts';

/** The ways to be slow, as the logarithm of each stage time over its norm. They are equally likely. */
const SLOW_PLAY_PATTERNS = [
  { putting: 0.18, moving: 0.18 },
  { putting: 0.35, moving: 0 },
  { putting: 0, moving: 0.32 },
];
export const MIN_WINDOW_HOLE_COUNT = 3;
export const MAX_WINDOW_HOLE_COUNT = 6;
/** One hole proves nothing. */
const MIN_SAMPLE_WEIGHT = 1.5;

/** How much more likely the stage times in `window` are for slow play from its onset on. */
export function calculateStageLikelihoodRatio(
  { putting, moving }: StageResiduals,
  window: VisitWindow,
): number {
  let ratioSum = 0;
  for (const pattern of SLOW_PLAY_PATTERNS) {
    ratioSum += Math.exp(
      calculateShiftLogRatio(putting, window, pattern.putting) +
        calculateShiftLogRatio(moving, window, pattern.moving),
    );
  }
  return ratioSum / SLOW_PLAY_PATTERNS.length;
}

function getRecentWindow(endIndex: number, holeCount: number): VisitWindow {
  const startIndex = Math.max(0, endIndex - holeCount);
  return { startIndex, onsetIndex: startIndex, endIndex };
}

/**
 * The log-likelihood ratio of slow against ordinary play, from the stage times of the holes just
 * before the visit `endIndex`. Null without enough stage times.
 */
export function calculateSlowPlayScore(residuals: StageResiduals, endIndex: number): number | null {
  const longWindow = getRecentWindow(endIndex, MAX_WINDOW_HOLE_COUNT);
  const weight = Math.max(
    sumWeights(residuals.putting, longWindow),
    sumWeights(residuals.moving, longWindow),
  );
  if (weight < MIN_SAMPLE_WEIGHT) return null;
  const ratioSum =
    calculateStageLikelihoodRatio(residuals, longWindow) +
    calculateStageLikelihoodRatio(residuals, getRecentWindow(endIndex, MIN_WINDOW_HOLE_COUNT));
  return Math.log(ratioSum / 2);
}
