import { calculateNormalExitMinute, type EstimateContext } from '../traffic/groupEstimates.ts';
import type { Group } from '../traffic/groups.ts';
import { toPlayMinute } from '../playClock.ts';
import { getPlayingMinutes } from '../traffic/playingNorms.ts';

/** An older sighting no longer shows whether the group is in position. */
const MAX_SIGHTING_AGE_MINUTES = 45;
/** Covers the normal spread of a group's pace, which grows over the round. */
const LATE_MARGIN_MINUTES = 2;
const LATE_MARGIN_MINUTES_PER_HOLE = 0.3;

export interface SightingResult {
  /** From the middle of the hole, where a group that plays normally would have been by then. */
  lateMinutes: number;
  /** True when such a group would have left the hole, wherever on it this one was seen. */
  isCertainlyLate: boolean;
}

/** Compares a group's latest sighting with normal play behind the tracked flight ahead. */
export function evaluateSighting(group: Group, context: EstimateContext): SightingResult | null {
  const sighting = group.sightings.at(-1);
  const seenMinute = sighting ? toPlayMinute(sighting.at, context.clock) : -Infinity;
  if (!sighting || seenMinute < -MAX_SIGHTING_AGE_MINUTES) return null;

  const { halfwayBreak } = group.flight.course;
  let minute = group.visits[0]?.entryMinute ?? group.route[0]?.scheduledMinute ?? 0;
  for (const [index, step] of group.route.entries()) {
    minute = calculateNormalExitMinute(step, minute, context);
    if (step.hole.number === sighting.holeNumber) {
      const marginMinutes = LATE_MARGIN_MINUTES + index * LATE_MARGIN_MINUTES_PER_HOLE;
      return {
        lateMinutes: seenMinute - minute + getPlayingMinutes(step.hole, context.norms) / 2,
        isCertainlyLate: seenMinute > minute + marginMinutes,
      };
    }
    if (step.hole.number === halfwayBreak?.afterHole) minute += halfwayBreak.maxMinutes;
  }
  return null;
}
