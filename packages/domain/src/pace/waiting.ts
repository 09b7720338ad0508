import {
  calculateActiveMinutes,
  calculateHoleMinutes,
  getFlightClockTime,
  getHoleClockStart,
} from './delta.ts';
import { type HoleVisit, listHoleVisits } from './holeVisits.ts';
import type { CourseSnapshot, HoleTime, PaceFlight, TimedHoleLog } from './types.ts';

const PAR_3_HEADWAY_MINUTES = 9;
const DEFAULT_HEADWAY_MINUTES = 7;

/** How long after the flight ahead a flight directly behind it can leave the same hole. */
export function getHeadwayMinutes(par: number | undefined): number {
  return par === 3 ? PAR_3_HEADWAY_MINUTES : DEFAULT_HEADWAY_MINUTES;
}

/** The time on the hole's clock until which the flight ahead keeps this flight on the hole. */
function calculateBlockedMinutes(
  { holeLog, visitAhead }: HoleVisit,
  { course, suspensions, now }: CourseSnapshot,
): number {
  if (!visitAhead) return 0;
  if (visitAhead.holeLog.leftAt === null && visitAhead.flight.status === 'playing') return Infinity;

  const clearedAt = visitAhead.holeLog.leftAt ?? getFlightClockTime(visitAhead.flight, now);
  return (
    calculateActiveMinutes(getHoleClockStart(holeLog), clearedAt, suspensions) +
    getHeadwayMinutes(course.holes[holeLog.holeNumber - 1]?.par)
  );
}

export function calculateHoleTime(visit: HoleVisit, snapshot: CourseSnapshot): HoleTime {
  const clockTime = getFlightClockTime(visit.flight, snapshot.now);
  const elapsedMinutes = calculateHoleMinutes(visit.holeLog, snapshot.suspensions, clockTime);
  const blockedMinutes = Math.min(elapsedMinutes, calculateBlockedMinutes(visit, snapshot));
  return { elapsedMinutes, waitMinutes: Math.max(0, blockedMinutes - visit.holeLog.parTimeMin) };
}

/** Each flight's hole logs with their elapsed and waiting minutes. */
export function calculateHoleTimes<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): { flight: Flight; holeLogs: TimedHoleLog[] }[] {
  return listHoleVisits(snapshot).map(({ flight, visits }) => ({
    flight,
    holeLogs: visits.map((visit) => ({ ...visit.holeLog, ...calculateHoleTime(visit, snapshot) })),
  }));
}
