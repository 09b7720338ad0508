import { clamp } from 'es-toolkit';

import { getGroupFactor, type Group, type HoleVisit } from '../traffic/groups.ts';
import { getPlayingMinutes, type PlayingNorms } from '../traffic/playingNorms.ts';
import {
  appendResidual,
  calculateShiftLogRatio,
  createResiduals,
  type Residuals,
} from './residuals.ts';
import {
  calculateStageLikelihoodRatio,
  MAX_WINDOW_HOLE_COUNT,
  MIN_WINDOW_HOLE_COUNT,
} from './stageEvidence.ts';
import type { StageResiduals } from './stageNorms.ts';
import { calculateQueueWaitMinutes } from '../traffic/traffic.ts';

// The values are fitted to the days of three simulators. docs/pace.md has the results.

/** Logarithms of a hole's time over its norm. `maxResidual` keeps a ball search from counting. */
const HOLE_TIME = { slowShift: 0.14, holeDeviation: 0.09, flightDeviation: 0.08, maxResidual: 0.2 };
/** Hole times cannot tell a slow flight from a slow group without a phone in front of it. */
const MAX_HIDDEN_TRAFFIC_RATIO = 40;
/** Most slow flights are slow from their first hole. This is the prior weight of any other onset. */
const LATE_ONSET_WEIGHT = 0.004;

/** The terms that are added to the log-likelihood ratio. */
const LOG_ODDS = {
  behindPossibleGroup: -3.1,
  behindTrackedFlight: -4.6,
  inCart: -0.8,
  /** Only directly behind a tracked flight. */
  perExcessMinute: 0.47,
  perOwnDelayMinute: 0.62,
  /** Slow play is steady, but waits and ball searches fall on single holes. */
  perHoleTimeRange: -3.3,
};
const MAX_OWN_DELAY_MINUTES = 7;
const RANGE_HOLE_COUNT = 4;

export interface FlightEvidence {
  stages: StageResiduals;
  /** Without the holes on which the flight can have waited for a tracked flight. */
  holeTimes: Residuals;
  /** By visit, the logarithm of the hole's time over its norm. Null for a hole that was not timed. */
  logRatios: (number | null)[];
}

/** The state of a flight at the end of `visit`, which is its visit `endIndex` - 1. */
export interface OddsInput {
  visit: HoleVisit;
  endIndex: number;
  excessMinutes: number;
  ownDelayMinutes: number;
}

export function collectFlightEvidence(
  group: Group,
  stages: StageResiduals,
  norms: PlayingNorms,
): FlightEvidence {
  const { holeDeviation, flightDeviation, maxResidual } = HOLE_TIME;
  const holeTimes = createResiduals(holeDeviation ** 2, flightDeviation ** 2);
  const logRatios = group.visits.map((visit) => {
    const normMinutes = getPlayingMinutes(visit.step.hole, norms) * getGroupFactor(visit);
    const isTimed = visit.isPlayed && !visit.holeLog.isEstimated && visit.elapsedMinutes > 0;
    const logRatio = isTimed ? Math.log(visit.elapsedMinutes / normMinutes) : null;
    const weight = isTimed && calculateQueueWaitMinutes(visit) === 0 ? 1 : 0;
    appendResidual(holeTimes, clamp(logRatio ?? 0, -maxResidual, maxResidual), weight);
    return logRatio;
  });
  return { stages, holeTimes, logRatios };
}

function calculateRecentRange(logRatios: FlightEvidence['logRatios'], endIndex: number): number {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const value of logRatios.slice(Math.max(0, endIndex - RANGE_HOLE_COUNT), endIndex)) {
    minimum = Math.min(minimum, value ?? minimum);
    maximum = Math.max(maximum, value ?? maximum);
  }
  return Math.max(0, maximum - minimum);
}

function calculateLikelihoodRatio(
  { stages, holeTimes }: FlightEvidence,
  { visit, endIndex }: OddsInput,
  onsetIndex: number,
): number {
  const window = { startIndex: 0, onsetIndex, endIndex };
  const timeRatio = Math.exp(calculateShiftLogRatio(holeTimes, window, HOLE_TIME.slowShift));
  const maxTimeRatio = visit.traffic.isFullyKnown ? Infinity : MAX_HIDDEN_TRAFFIC_RATIO;
  return calculateStageLikelihoodRatio(stages, window) / (1 / timeRatio + 1 / maxTimeRatio);
}

/** Sums over the onsets: the first hole, and each of those 3 to 6 holes back. */
function calculateOnsetLikelihoodRatio(evidence: FlightEvidence, input: OddsInput): number {
  const { endIndex } = input;
  // A flight that is slow from its first hole shows it within the first window.
  const firstHoleWeight = endIndex <= MAX_WINDOW_HOLE_COUNT ? 1 : LATE_ONSET_WEIGHT;
  let ratio = firstHoleWeight * calculateLikelihoodRatio(evidence, input, 0);
  const firstIndex = Math.max(1, endIndex - MAX_WINDOW_HOLE_COUNT);
  for (let index = firstIndex; index <= endIndex - MIN_WINDOW_HOLE_COUNT; index += 1)
    ratio += LATE_ONSET_WEIGHT * calculateLikelihoodRatio(evidence, input, index);
  return ratio;
}

/** Weighs stage times, hole times and lost time. Above 0, they speak for naming the flight. */
export function calculateSlowFlightLogOdds(evidence: FlightEvidence, input: OddsInput): number {
  const { visit, endIndex, excessMinutes, ownDelayMinutes } = input;
  const trafficTerm = visit.traffic.isFullyKnown
    ? LOG_ODDS.behindTrackedFlight + LOG_ODDS.perExcessMinute * excessMinutes
    : LOG_ODDS.behindPossibleGroup;
  return (
    Math.log(calculateOnsetLikelihoodRatio(evidence, input)) +
    trafficTerm +
    (visit.step.group.isInCart ? LOG_ODDS.inCart : 0) +
    LOG_ODDS.perOwnDelayMinute * Math.min(ownDelayMinutes, MAX_OWN_DELAY_MINUTES) +
    LOG_ODDS.perHoleTimeRange * calculateRecentRange(evidence.logRatios, endIndex)
  );
}
