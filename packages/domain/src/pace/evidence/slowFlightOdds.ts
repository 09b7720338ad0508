import { clamp, sumBy } from 'es-toolkit';

import type { HoleVisit, Traffic } from '../traffic/groups.ts';
import {
  calculateHoleTimeLikelihoodRatio,
  calculateLogRatioRange,
  calculatePar3Contrast,
  type HoleTimeEvidence,
} from './holeTimeEvidence.ts';
import { sumWeights } from './residuals.ts';
import {
  calculateStageLikelihoodRatio,
  getRecentWindow,
  MAX_WINDOW_HOLE_COUNT,
  MIN_WINDOW_HOLE_COUNT,
} from './stageEvidence.ts';
import type { StageResiduals } from './stageNorms.ts';

// The values are fitted to the days of three simulators. docs/pace.md has the results.

/** Hole times cannot tell a slow flight from a slow group without a phone in front of it. */
const MAX_HIDDEN_TRAFFIC_RATIO = 40;
/** Most slow flights are slow from their first hole. This is the prior weight of any other onset. */
const LATE_ONSET_WEIGHT = 0.004;

/** The terms that are added to the log-likelihood ratio. */
const LOG_ODDS = {
  behindPossibleGroup: -9.7,
  behindTrackedFlight: -10.2,
  perOwnDelayMinute: 0.55,
  perRecentLostMinute: 0.4,
  perSlackMinute: 0.36,
  /** A flight that has been in a queue probably still is. */
  perWaitMinute: -0.37,
  /** Each possible group in front is another explanation for the lost time. */
  perLogGroupCount: -1.8,
  /** Walking speed separates slow play from waiting best, so a name needs enough of it. */
  perWalkedHole: 1.66,
  /** Slow play is steady, but waits and ball searches fall on single holes. */
  perLogRatioRange: -10,
  /** A queue loses most of its time on par 3s, which hold one flight at a time. */
  perPar3Contrast: -10,
};
const MAX_OWN_DELAY_MINUTES = 7;
const RECENT_LOST_MINUTES = { min: -3, max: 10 };
const MAX_SLACK_MINUTES = 10;
const MAX_WAIT_MINUTES = 10;
/** `withoutFlightAhead` applies when neither a tracked flight nor a tee sheet bounds the count. */
const GROUP_COUNT = { withoutFlightAhead: 3, max: 6 };
/** A walking flight has about 3. */
const CART_WALKED_HOLE_COUNT = 1;
const PATTERN_HOLE_COUNT = 4;

export interface FlightEvidence {
  stages: StageResiduals;
  holeTimes: HoleTimeEvidence;
}

/** The state of a flight at the end of `visit`, which is its visit `endIndex` - 1. */
interface OddsInput {
  visit: HoleVisit;
  endIndex: number;
  slackMinutes: number;
  ownDelayMinutes: number;
}

function calculateLikelihoodRatio(
  { stages, holeTimes }: FlightEvidence,
  { visit, endIndex }: OddsInput,
  onsetIndex: number,
): number {
  const window = { startIndex: 0, onsetIndex, endIndex };
  const timeRatio = calculateHoleTimeLikelihoodRatio(holeTimes, window);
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

function countGroupsAhead({ visitAhead, isFullyKnown, possibleGroupCount }: Traffic): number {
  const minCount = visitAhead || isFullyKnown ? 0 : GROUP_COUNT.withoutFlightAhead;
  return clamp(possibleGroupCount, minCount, GROUP_COUNT.max);
}

function weighLostTime({ holeTimes }: FlightEvidence, input: OddsInput): number {
  const samples = holeTimes.samples.slice(0, input.endIndex);
  const waitMinutes = sumBy(samples, (sample) => sample.waitMinutes);
  const lostMinutes = sumBy(samples.slice(-MIN_WINDOW_HOLE_COUNT), (sample) => sample.lostMinutes);
  return (
    LOG_ODDS.perOwnDelayMinute * Math.min(input.ownDelayMinutes, MAX_OWN_DELAY_MINUTES) +
    LOG_ODDS.perRecentLostMinute *
      clamp(lostMinutes, RECENT_LOST_MINUTES.min, RECENT_LOST_MINUTES.max) +
    LOG_ODDS.perSlackMinute * clamp(input.slackMinutes, 0, MAX_SLACK_MINUTES) +
    LOG_ODDS.perWaitMinute * Math.min(waitMinutes, MAX_WAIT_MINUTES) +
    LOG_ODDS.perLogGroupCount * Math.log(1 + countGroupsAhead(input.visit.traffic))
  );
}

/** A cart shows no walking, and changes holes too imprecisely for a pattern in its hole times. */
function weighWalkedHoles({ stages, holeTimes }: FlightEvidence, input: OddsInput): number {
  const { visit, endIndex } = input;
  if (visit.step.group.isInCart) return LOG_ODDS.perWalkedHole * CART_WALKED_HOLE_COUNT;
  const samples = holeTimes.samples.slice(Math.max(0, endIndex - PATTERN_HOLE_COUNT), endIndex);
  return (
    LOG_ODDS.perWalkedHole *
      sumWeights(stages.moving, getRecentWindow(endIndex, MIN_WINDOW_HOLE_COUNT)) +
    LOG_ODDS.perLogRatioRange * calculateLogRatioRange(samples) +
    LOG_ODDS.perPar3Contrast * calculatePar3Contrast(samples)
  );
}

/** Weighs stage times, hole times and lost time. Above 0, they speak for naming the flight. */
export function calculateSlowFlightLogOdds(evidence: FlightEvidence, input: OddsInput): number {
  const { isFullyKnown } = input.visit.traffic;
  return (
    (isFullyKnown ? LOG_ODDS.behindTrackedFlight : LOG_ODDS.behindPossibleGroup) +
    Math.log(calculateOnsetLikelihoodRatio(evidence, input)) +
    weighLostTime(evidence, input) +
    weighWalkedHoles(evidence, input)
  );
}
