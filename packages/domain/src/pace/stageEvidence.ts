import { sumBy } from 'es-toolkit';

import type { StageResiduals } from './stageNorms.ts';
import type { StageMeasureName } from './stageSamples.ts';

/** The ways to be slow, as the logarithm of each measure over its norm. They are equally likely. */
const SLOW_PLAY_PATTERNS: readonly Record<StageMeasureName, number>[] = [
  { green: 0.18, walking: 0.18, greenside: 0.2 },
  { green: 0.28, walking: 0, greenside: 0.2 },
  { green: 0, walking: 0.32, greenside: 0.2 },
];
const MIN_WINDOW_HOLE_COUNT = 3;
const MAX_WINDOW_HOLE_COUNT = 6;
/** One hole proves nothing. */
const MIN_SAMPLE_COUNT = 2;
/** Most slow flights are slow from their first hole, so a later onset needs more evidence. */
const LATE_ONSET_PENALTY = 1;

interface WindowMean {
  name: StageMeasureName;
  sampleCount: number;
  mean: number;
  variance: number;
}

function calculateWindowMean(
  { name, values, holeVariance, flightVariance }: StageResiduals,
  startIndex: number,
  endIndex: number,
): WindowMean {
  let sum = 0;
  let sampleCount = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const value = values[index];
    if (value === undefined) continue;
    sum += value;
    sampleCount += 1;
  }
  // Without samples the variance is infinite, and the measure adds no evidence.
  const variance = holeVariance / sampleCount + flightVariance;
  return { name, sampleCount, mean: sum / (sampleCount || 1), variance };
}

function calculateLogLikelihoodRatio(windowMeans: readonly WindowMean[]): number {
  const ratioSum = sumBy(SLOW_PLAY_PATTERNS, (pattern) =>
    Math.exp(
      sumBy(
        windowMeans,
        ({ name, mean, variance }) => (pattern[name] * (mean - pattern[name] / 2)) / variance,
      ),
    ),
  );
  return Math.log(ratioSum / SLOW_PLAY_PATTERNS.length);
}

/**
 * The logarithm of how much more likely the stage times before the visit `endIndex` are for a slow
 * flight than for an ordinary one, at the most likely onset. Null without enough stage times.
 */
export function calculateSlowPlayScore(
  residuals: readonly StageResiduals[],
  endIndex: number,
): number | null {
  const firstOnsetIndex = Math.max(0, endIndex - MAX_WINDOW_HOLE_COUNT);
  const lastOnsetIndex = Math.max(0, endIndex - MIN_WINDOW_HOLE_COUNT);
  let bestScore: number | null = null;
  for (let onsetIndex = firstOnsetIndex; onsetIndex <= lastOnsetIndex; onsetIndex += 1) {
    const windowMeans = residuals.map((item) => calculateWindowMean(item, onsetIndex, endIndex));
    if (!windowMeans.some(({ sampleCount }) => sampleCount >= MIN_SAMPLE_COUNT)) continue;
    const score =
      calculateLogLikelihoodRatio(windowMeans) - (onsetIndex > 0 ? LATE_ONSET_PENALTY : 0);
    bestScore = Math.max(score, bestScore ?? score);
  }
  return bestScore;
}
