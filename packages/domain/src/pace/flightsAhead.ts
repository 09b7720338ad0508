import { sortBy } from 'es-toolkit';

import { listHolesInPlayingOrder } from '../course/index.ts';
import type { Timestamp } from '../time.ts';
import { getHoleClockStart } from './delta.ts';
import { isPlaced } from './traffic/tracking.ts';
import type { FlightWithPace, PaceFlight } from './types.ts';

/**
 * On a repeated nine, the flights just behind are also on holes that remain to be played. Up to
 * half a loop back they count as behind.
 */
const HALF_LOOP_HOLE_COUNT = 4;

type FlightWithEstimate = Pick<FlightWithPace, 'flight' | 'estimate'>;

interface CoursePosition {
  physicalHoleId: string | undefined;
  enteredAt: Timestamp;
}

function getPhysicalHoleId({ course }: PaceFlight, holeNumber: number): string | undefined {
  return course.holes[holeNumber - 1]?.id;
}

/** Null for a flight that is not on the course. */
function findPosition({ flight, estimate }: FlightWithEstimate): CoursePosition | null {
  const holeLog = flight.status === 'playing' ? flight.holeLogs.at(-1) : undefined;
  const hole =
    estimate?.holes.at(-1) ?? (holeLog && { ...holeLog, enteredAt: getHoleClockStart(holeLog) });
  if (!isPlaced(flight) || hole?.leftAt !== null) return null;
  return { physicalHoleId: getPhysicalHoleId(flight, hole.holeNumber), enteredAt: hole.enteredAt };
}

/**
 * The groups in front of `flight` on its current and remaining holes, nearest first. `holeNumber`
 * is the number under which `flight` will play the hole that the other group is on.
 */
export function listFlightsAhead<Entry extends FlightWithEstimate>(
  flight: PaceFlight,
  entries: readonly Entry[],
): (Entry & { holeNumber: number })[] {
  if (flight.status === 'finished') return [];
  const currentLog = flight.holeLogs.at(-1);
  const route = listHolesInPlayingOrder(flight.course.holes, flight);
  const currentIndex = Math.max(
    0,
    route.findIndex(({ number }) => number === currentLog?.holeNumber),
  );
  const enteredAt = currentLog ? getHoleClockStart(currentLog) : Infinity;

  const candidates = entries.flatMap((entry) => {
    const position = entry.flight.id === flight.id ? null : findPosition(entry);
    if (!position) return [];
    const routeIndex = route.findIndex(
      ({ id }, index) =>
        id === position.physicalHoleId && index >= currentIndex - HALF_LOOP_HOLE_COUNT,
    );
    const hole = route[routeIndex];
    const isAhead =
      routeIndex > currentIndex || (routeIndex === currentIndex && position.enteredAt < enteredAt);
    return hole && isAhead ? { entry, hole, routeIndex, enteredAt: position.enteredAt } : [];
  });

  return sortBy(candidates, ['routeIndex', (candidate) => -candidate.enteredAt]).map(
    ({ entry, hole }) => ({ holeNumber: hole.number, ...entry }),
  );
}
