import { partition, sumBy } from 'es-toolkit';

import { type HoleScore, listHoleScores, type RoundCard } from './holeScores.ts';

/** Each total counts only the holes on which its value is recorded. */
export interface RoundTotals {
  holeCount: number;
  /** The par of all holes, scored or not. */
  par: number;
  /** The number of scored holes. */
  thru: number;
  isComplete: boolean;
  gross: number;
  toPar: number;
  /** Equal to `gross` for a player without a handicap. */
  net: number;
  netToPar: number;

  /** Also the number of fairways hit. */
  fairwayPoints: number;
  recordedFairwayCount: number;
  /** Par 4s and 5s with neither a score nor a fairway result. */
  remainingFairwayCount: number;
  greenInRegulationCount: number;
  /** Holes with both strokes and putts, which `greenInRegulationCount` and `putts` cover. */
  recordedGreenCount: number;
  putts: number | null;
  penalties: number;
}

export interface CardTotals extends RoundTotals {
  /** Stableford points, after handicap strokes. */
  points: number;
}

export function summarizeHoles(scores: readonly HoleScore[]): CardTotals {
  const [unscoredHoles, scoredHoles] = partition(scores, (score) => score.strokes === null);
  const recordedGreens = scores.filter((score) => score.isGreenInRegulation !== null);
  const gross = sumBy(scoredHoles, (score) => score.strokes ?? 0);
  const net = gross - sumBy(scoredHoles, (score) => score.handicapStrokes);
  const scoredPar = sumBy(scoredHoles, (score) => score.par);
  return {
    holeCount: scores.length,
    par: sumBy(scores, (score) => score.par),
    thru: scoredHoles.length,
    isComplete: unscoredHoles.length === 0,
    gross,
    toPar: gross - scoredPar,
    net,
    netToPar: net - scoredPar,
    points: sumBy(scores, (score) => score.points ?? 0),
    fairwayPoints: sumBy(scores, (score) => score.fairwayPoints),
    recordedFairwayCount: scores.filter(({ fairway }) => fairway !== null && fairway !== 'na')
      .length,
    remainingFairwayCount: unscoredHoles.filter((score) => score.fairway === null).length,
    greenInRegulationCount: recordedGreens.filter((score) => score.isGreenInRegulation).length,
    recordedGreenCount: recordedGreens.length,
    putts: recordedGreens.length > 0 ? sumBy(recordedGreens, (score) => score.putts ?? 0) : null,
    penalties: sumBy(scoredHoles, (score) => score.penalties ?? 0),
  };
}

export function summarizeRound(card: RoundCard): CardTotals {
  return summarizeHoles(listHoleScores(card));
}
