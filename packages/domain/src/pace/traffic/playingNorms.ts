import type { Group, HoleVisit, RouteStep } from './groups.ts';
import { calculateMedian, calculateMedianWithPrior } from '../quantiles.ts';
import { calculateBlockedMinutes } from './traffic.ts';
import type { PaceHole } from '../types.ts';

// The weights of the priors, which keep a slow flight from setting its own norm.
const DAY_PRIOR_FLIGHT_COUNT = 3;
const HOLE_PRIOR_FLIGHT_COUNT = 2;
const MIN_HOLES_PER_FLIGHT = 2;

/** How long the holes take today without waiting. */
export interface PlayingNorms {
  /** Today's play as a multiple of the history, or of the par times. */
  dayFactor: number;
  /** By physical hole without a history, today's play as a multiple of the par time. */
  ratiosByHole: ReadonlyMap<string, number>;
}

function getUsualRatio({ history, parTimeMin }: PaceHole): number {
  return history ? history.playingMinutes / parTimeMin : 1;
}

function getPlayedRatio({ elapsedMinutes, holeLog }: HoleVisit): number {
  return elapsedMinutes / holeLog.parTimeMin;
}

/** Decided by the traffic at the entry. Deciding by the exit would select the slow visits. */
function isUnobstructed(visit: HoleVisit): boolean {
  const { isObserved, holeLog, exitMinute } = visit;
  if (!isObserved || exitMinute === null || holeLog.isEstimated) return false;
  return calculateBlockedMinutes(visit) <= holeLog.parTimeMin;
}

export function calculatePlayingNorms(
  groups: readonly Group[],
  schedulesByHole: ReadonlyMap<string, readonly RouteStep[]>,
): PlayingNorms {
  const visitsByFlight = groups.map(({ visits }) => visits.filter(isUnobstructed));
  const flightFactors = visitsByFlight
    .filter((visits) => visits.length >= MIN_HOLES_PER_FLIGHT)
    .map((visits) =>
      calculateMedian(
        visits.map((visit) => getPlayedRatio(visit) / getUsualRatio(visit.step.hole)),
      ),
    );
  const dayFactor = calculateMedianWithPrior(flightFactors, 1, DAY_PRIOR_FLIGHT_COUNT);
  const ratiosByHole = new Map<string, number>();
  for (const [holeId, schedule] of schedulesByHole) {
    const ratios: number[] = [];
    for (const { hole, visit } of schedule)
      if (!hole.history && visit && isUnobstructed(visit)) ratios.push(getPlayedRatio(visit));
    ratiosByHole.set(holeId, calculateMedianWithPrior(ratios, dayFactor, HOLE_PRIOR_FLIGHT_COUNT));
  }
  return { dayFactor, ratiosByHole };
}

/** The hole's history at today's pace. Without a history, what today's flights took. */
export function getPlayingMinutes(hole: PaceHole, norms: PlayingNorms): number {
  if (hole.history) return hole.history.playingMinutes * norms.dayFactor;
  return hole.parTimeMin * (norms.ratiosByHole.get(hole.id) ?? norms.dayFactor);
}
