import { clamp, meanBy, partition } from 'es-toolkit';

import { getGroupFactor, type HoleVisit } from '../traffic/groups.ts';
import { getPlayingMinutes, type PlayingNorms } from '../traffic/playingNorms.ts';
import { calculateQueueWaitMinutes } from '../traffic/traffic.ts';
import {
  appendResidual,
  calculateShiftLogRatio,
  createResiduals,
  type Residuals,
  type VisitWindow,
} from './residuals.ts';

/** Logarithms of a hole's time over its norm. `maxResidual` keeps a ball search from counting. */
const HOLE_TIME = { slowShift: 0.14, holeDeviation: 0.09, flightDeviation: 0.08, maxResidual: 0.2 };
const MAX_PAR_3_LOG_RATIO = 0.3;

/** A flight's time on one hole against the norm. */
export interface HoleSample {
  isPar3: boolean;
  /** The logarithm of the time over the norm. 0 for a hole that was not timed. */
  logRatio: number;
  /** In the queue behind the tracked flight ahead. */
  waitMinutes: number;
  /** The time over the norm, without `waitMinutes`. */
  lostMinutes: number;
}

export interface HoleTimeEvidence {
  /** One for each visit. */
  samples: HoleSample[];
  /** Without the holes on which the flight can have waited for a tracked flight. */
  residuals: Residuals;
}

export function collectHoleTimeEvidence(
  visits: readonly HoleVisit[],
  norms: PlayingNorms,
): HoleTimeEvidence {
  const { holeDeviation, flightDeviation, maxResidual } = HOLE_TIME;
  const residuals = createResiduals(holeDeviation ** 2, flightDeviation ** 2);
  const samples = visits.map((visit) => {
    const { step, elapsedMinutes } = visit;
    const normMinutes = getPlayingMinutes(step.hole, norms) * getGroupFactor(visit);
    const isTimed = visit.isPlayed && !visit.holeLog.isEstimated && elapsedMinutes > 0;
    const logRatio = isTimed ? Math.log(elapsedMinutes / normMinutes) : 0;
    const waitMinutes = calculateQueueWaitMinutes(visit);
    const weight = isTimed && waitMinutes === 0 ? 1 : 0;
    appendResidual(residuals, clamp(logRatio, -maxResidual, maxResidual), weight);
    const lostMinutes = visit.isPlayed ? elapsedMinutes - normMinutes - waitMinutes : 0;
    return { isPar3: step.hole.par === 3, logRatio, waitMinutes, lostMinutes };
  });
  return { samples, residuals };
}

/** How much more likely the hole times in `window` are for slow play from its onset on. */
export function calculateHoleTimeLikelihoodRatio(
  { residuals }: HoleTimeEvidence,
  window: VisitWindow,
): number {
  return Math.exp(calculateShiftLogRatio(residuals, window, HOLE_TIME.slowShift));
}

export function calculateLogRatioRange(samples: readonly HoleSample[]): number {
  const logRatios = samples.map(({ logRatio }) => logRatio);
  return Math.max(...logRatios) - Math.min(...logRatios);
}

/** The mean log ratio of the par 3s minus that of the other holes. 0 without holes of both kinds. */
export function calculatePar3Contrast(samples: readonly HoleSample[]): number {
  const [par3Samples, otherSamples] = partition(samples, ({ isPar3 }) => isPar3);
  if (par3Samples.length === 0 || otherSamples.length === 0) return 0;
  const getLogRatio = ({ logRatio }: HoleSample): number =>
    clamp(logRatio, -MAX_PAR_3_LOG_RATIO, MAX_PAR_3_LOG_RATIO);
  return meanBy(par3Samples, getLogRatio) - meanBy(otherSamples, getLogRatio);
}
