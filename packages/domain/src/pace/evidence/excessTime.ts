import { clamp } from 'es-toolkit';

import { getGroupFactor, type HoleVisit } from '../traffic/groups.ts';
import { getPlayingMinutes, type PlayingNorms } from '../traffic/playingNorms.ts';
import { calculateHeadwayMinutes } from '../traffic/queueModel.ts';
import { calculateEarliestExitMinute } from '../traffic/traffic.ts';

/** Ordinary flights differ from the norm by about 4%, and a slow one by 15% or more. */
const TOLERATED_PACE_FACTOR = 1.07;
/** The Rules allow this long to search for a ball. It comes off a hole's excess over the next value. */
const SEARCH_MINUTES = 3;
const MAX_STEADY_EXCESS_MINUTES = 4;
/** The spread of one headway. */
const QUEUE_MARGIN_MINUTES = 2;
/** A cart that parks at the next tee changes holes while its players putt. */
const CART_AHEAD_MARGIN_MINUTES = 1.5;
/** Bounds the memory, so that a flight that is back at speed is cleared within a few holes. */
const MAX_EXCESS_MINUTES = 9;

/** A course that plays fast does not make a flight slow that keeps to its par times. */
function calculateToleratedMinutes(visit: HoleVisit, norms: PlayingNorms): number {
  const factor = Math.max(TOLERATED_PACE_FACTOR, 1 / norms.dayFactor);
  return getPlayingMinutes(visit.step.hole, norms) * getGroupFactor(visit) * factor;
}

function calculateNormalHeadwayMinutes({ step: { hole } }: HoleVisit, norms: PlayingNorms): number {
  return calculateHeadwayMinutes({ par: hole.par, playingMinutes: getPlayingMinutes(hole, norms) });
}

/**
 * The time by which the flight leaves the hole later than a closed-up queue behind the tracked
 * flight ahead would let it. Infinite without a tracked flight ahead.
 */
export function calculateSlackMinutes(visit: HoleVisit, norms: PlayingNorms): number {
  const headwayMinutes = calculateNormalHeadwayMinutes(visit, norms);
  return (visit.exitMinute ?? 0) - calculateEarliestExitMinute(visit.traffic, headwayMinutes);
}

/** The slack that the groups ahead can cause without any of them being slow. */
function calculateToleratedSlackMinutes(visit: HoleVisit, norms: PlayingNorms): number {
  const { step, traffic } = visit;
  // Groups without a phone need not close up. They can keep the interval that they started with.
  const spacingMinutes =
    traffic.possibleGroupCount *
    (step.group.flight.course.teeIntervalMin - calculateNormalHeadwayMinutes(visit, norms));
  return (
    Math.max(QUEUE_MARGIN_MINUTES, spacingMinutes) +
    (traffic.visitAhead?.step.group.isInCart ? CART_AHEAD_MARGIN_MINUTES : 0)
  );
}

/**
 * The recent time lost that neither normal play nor the groups ahead explain. It is a cumulative
 * sum test: each hole adds its time over the tolerated, and catching up with the queue clears it.
 */
export function calculateExcessMinutes(
  visit: HoleVisit,
  previousMinutes: number,
  norms: PlayingNorms,
): number {
  if (!visit.isPlayed) return previousMinutes;

  const { elapsedMinutes, exitMinute } = visit;
  const overMinutes = elapsedMinutes - calculateToleratedMinutes(visit, norms);
  const searchMinutes = clamp(overMinutes - MAX_STEADY_EXCESS_MINUTES, 0, SEARCH_MINUTES);
  const cumulativeMinutes = previousMinutes + overMinutes - searchMinutes;
  // Most holes end here, which saves the calculation of the traffic.
  if (previousMinutes === 0 && cumulativeMinutes <= 0) return 0;

  const excessMinutes = Math.min(
    cumulativeMinutes,
    calculateSlackMinutes(visit, norms) - calculateToleratedSlackMinutes(visit, norms),
  );
  // Until a hole is completed, it can only add to the excess.
  return clamp(excessMinutes, exitMinute === null ? previousMinutes : 0, MAX_EXCESS_MINUTES);
}
