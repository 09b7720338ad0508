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

/** Until then, the groups ahead can keep the flight on the hole without any of them being slow. */
function calculateLatestBlockedMinute({ step, traffic }: HoleVisit, norms: PlayingNorms): number {
  const playingMinutes = getPlayingMinutes(step.hole, norms);
  const headwayMinutes = calculateHeadwayMinutes({ par: step.hole.par, playingMinutes });
  // Groups without a phone need not close up. They can keep the interval that they started with.
  const spacingMinutes =
    traffic.possibleGroupCount * (step.group.flight.course.teeIntervalMin - headwayMinutes);
  return (
    calculateEarliestExitMinute(traffic, headwayMinutes) +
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
  const excessMinutes = Math.min(
    previousMinutes + overMinutes - searchMinutes,
    (exitMinute ?? 0) - calculateLatestBlockedMinute(visit, norms),
  );
  // Until a hole is completed, it can only add to the excess.
  return clamp(excessMinutes, exitMinute === null ? previousMinutes : 0, MAX_EXCESS_MINUTES);
}
