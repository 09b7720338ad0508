import { listHolesInPlayingOrder } from '../../course/index.ts';
import type { HoleLog } from '../../progress/types.ts';
import { isInCart } from './carts.ts';
import {
  calculateHoleMinutes,
  getFlightClockTime,
  getHoleClockStart,
  isBypassed,
} from '../delta.ts';
import { toPlayMinute } from '../playClock.ts';
import { getScheduledStart, isPlaced, isTracked, isUnobserved } from './tracking.ts';
import type { CourseSnapshot, PaceFlight, PaceHole, Sighting } from '../types.ts';

/** A flight or an inferred group. Minutes are those of the play clock. */
export interface Group<Flight extends PaceFlight = PaceFlight> {
  flight: Flight;
  isInferred: boolean;
  isPlaced: boolean;
  isTracked: boolean;
  isUnobserved: boolean;
  isInCart: boolean;
  sightings: Sighting[];
  /** Every hole that the group sets out to play, in playing order. */
  route: RouteStep[];
  /** One for each hole log. */
  visits: HoleVisit[];
}

export interface RouteStep {
  group: Group;
  hole: PaceHole;
  /** The entry at par time. It orders the groups on a hole, from whichever tee they started. */
  scheduledMinute: number;
  /** The step's index in the schedule of its hole. */
  scheduleIndex: number;
  visit: HoleVisit | null;
}

/** One flight's interval on one hole. */
export interface HoleVisit {
  step: RouteStep;
  holeLog: HoleLog;
  entryMinute: number;
  /** Null on the current hole. */
  exitMinute: number | null;
  elapsedMinutes: number;
  /** False for a skipped or bypassed hole, and for a flight that is still at the turn. */
  isPlayed: boolean;
  /** True when a phone shows this flight's time on the hole, so that it can bound another's. */
  isObserved: boolean;
  traffic: Traffic;
  gapAheadMin: number | null;
}

/** What is in front of a flight on one hole. */
export interface Traffic {
  /** The tracked flight that last entered the hole before. */
  visitAhead: HoleVisit | null;
  /** The known and inferred groups in between that no phone shows, from front to back. */
  untrackedSteps: RouteStep[];
  /** Those groups, plus the free tee times in between that no inferred group fills. */
  possibleGroupCount: number;
  /** True when no group can be in between, or in front of the first flight of a tee sheet. */
  isFullyKnown: boolean;
}

const UNKNOWN_TRAFFIC: Traffic = {
  visitAhead: null,
  untrackedSteps: [],
  possibleGroupCount: 0,
  isFullyKnown: false,
};

/** The flight's par time as a multiple of the hole's, which depends on its size and its carts. */
export function getGroupFactor({ holeLog, step }: HoleVisit): number {
  return holeLog.parTimeMin / step.hole.parTimeMin;
}

/** Until a hole is completed, it counts only once it is over par time. */
export function calculateOverParMinutes(visit: HoleVisit): number {
  if (!visit.isPlayed) return 0;
  const minutes = visit.elapsedMinutes - visit.holeLog.parTimeMin;
  return visit.exitMinute === null ? Math.max(0, minutes) : minutes;
}

function createVisit(
  step: RouteStep,
  holeLog: HoleLog,
  nextLog: HoleLog | undefined,
  snapshot: CourseSnapshot,
): HoleVisit {
  const { group } = step;
  const clockTime = getFlightClockTime(group.flight, snapshot.now);
  const isPlayed =
    holeLog.source !== 'skipped' && !holeLog.isAtTurn && !isBypassed(holeLog, nextLog);
  return {
    step,
    holeLog,
    entryMinute: toPlayMinute(getHoleClockStart(holeLog), snapshot),
    exitMinute: holeLog.leftAt === null ? null : toPlayMinute(holeLog.leftAt, snapshot),
    elapsedMinutes: calculateHoleMinutes(holeLog, snapshot.suspensions, clockTime),
    isPlayed,
    isObserved: isPlayed && group.isTracked && (holeLog.leftAt !== null || !group.isUnobserved),
    traffic: UNKNOWN_TRAFFIC,
    gapAheadMin: null,
  };
}

/** A hole log almost always has the index of its step, which saves the search. */
function findRouteStep(
  route: readonly RouteStep[],
  holeNumber: number,
  logIndex: number,
): RouteStep | undefined {
  const step = route[logIndex];
  return step?.hole.number === holeNumber
    ? step
    : route.find(({ hole }) => hole.number === holeNumber);
}

export function createGroup<Flight extends PaceFlight>(
  flight: Flight,
  snapshot: CourseSnapshot,
): Group<Flight> {
  const group: Group<Flight> = {
    flight,
    isInferred: 'previousFlightId' in flight,
    isPlaced: isPlaced(flight),
    isTracked: isTracked(flight),
    isUnobserved: isUnobserved(flight, snapshot.now),
    isInCart: isInCart(flight.holeLogs),
    sightings: snapshot.sightings.filter(({ groupId }) => groupId === flight.id),
    route: [],
    visits: [],
  };
  let scheduledMinute = toPlayMinute(getScheduledStart(flight), snapshot);
  for (const hole of listHolesInPlayingOrder(flight.course.holes, flight)) {
    group.route.push({ group, hole, scheduledMinute, scheduleIndex: 0, visit: null });
    scheduledMinute += hole.parTimeMin;
  }
  flight.holeLogs.forEach((holeLog, index) => {
    const step = findRouteStep(group.route, holeLog.holeNumber, index);
    if (!step) return;
    step.visit = createVisit(step, holeLog, flight.holeLogs[index + 1], snapshot);
    group.visits.push(step.visit);
  });
  return group;
}

/** By physical hole, the steps of all groups that play it, in their scheduled order. */
export function listHoleSchedules(groups: readonly Group[]): Map<string, RouteStep[]> {
  const schedulesByHole = new Map<string, RouteStep[]>();
  for (const { route } of groups) {
    for (const step of route) {
      const schedule = schedulesByHole.get(step.hole.id);
      if (schedule) schedule.push(step);
      else schedulesByHole.set(step.hole.id, [step]);
    }
  }
  for (const schedule of schedulesByHole.values()) {
    schedule.sort((first, second) => first.scheduledMinute - second.scheduledMinute);
    schedule.forEach((step, index) => (step.scheduleIndex = index));
  }
  return schedulesByHole;
}
