import { sortBy } from 'es-toolkit';

import type { HoleLog } from '../progress/types.ts';
import { getPhysicalHoleNumber, listRemainingHoles } from './courseLayout.ts';
import { getHoleClockStart } from './delta.ts';
import type { PaceCourse, PaceFlight } from './types.ts';

/**
 * On a repeated nine, the flights just behind are also on holes that remain to be played. Up to
 * half a loop back they count as behind.
 */
const HALF_LOOP_HOLE_COUNT = 4;

function isFollowing(otherLog: HoleLog, flight: PaceFlight): boolean {
  const [currentLog, ...previousLogs] = flight.holeLogs.slice(-HALF_LOOP_HOLE_COUNT - 1).reverse();
  if (otherLog.holeNumber === currentLog?.holeNumber) return !hasEnteredFirst(otherLog, flight);
  return previousLogs.some(({ holeNumber }) => holeNumber === otherLog.holeNumber);
}

function hasEnteredFirst(otherLog: HoleLog, flight: PaceFlight): boolean {
  const currentLog = flight.holeLogs.at(-1);
  return !currentLog || getHoleClockStart(otherLog) < getHoleClockStart(currentLog);
}

/**
 * The playing flights in front of `flight` on its current and remaining holes, nearest first.
 * `holeNumber` is the number under which `flight` will play the hole that the other flight is on.
 */
export function listFlightsAhead<Entry extends { flight: PaceFlight }>(
  flight: PaceFlight,
  entries: readonly Entry[],
  course: PaceCourse,
): (Entry & { holeNumber: number })[] {
  if (flight.status === 'finished') return [];
  const remainingHoles = listRemainingHoles(flight, course);

  const candidates = entries.flatMap((entry) => {
    const otherLog = entry.flight.holeLogs.at(-1);
    if (entry.flight.status !== 'playing' || !otherLog || isFollowing(otherLog, flight)) return [];
    const physicalHoleNumber = getPhysicalHoleNumber(otherLog.holeNumber, course);
    const hole = remainingHoles
      .slice(hasEnteredFirst(otherLog, flight) ? 0 : 1)
      .find(({ number }) => getPhysicalHoleNumber(number, course) === physicalHoleNumber);
    return hole ? { entry, hole, enteredAt: getHoleClockStart(otherLog) } : [];
  });

  return sortBy(candidates, [
    ({ hole }) => remainingHoles.indexOf(hole),
    ({ enteredAt }) => -enteredAt,
  ]).map(({ entry, hole }) => ({ ...entry, holeNumber: hole.number }));
}
