import { type Hole, listHolesInPlayingOrder } from '../course/index.ts';
import { calculateDistanceMeters } from '../geometry/index.ts';
import type { PaceCourse, PaceFlight, PaceHole } from './types.ts';

const HOLES_PER_NINE = 9;
const SAME_GREEN_MAX_METERS = 20;

/**
 * 9 for a course that repeats holes 1 to 9 as 10 to 18, otherwise its number of holes. Tees are not
 * compared, because a second loop often has its own. All nine greens must match, because holes 9
 * and 18 of a full course can share a double green.
 */
export function countPhysicalHoles(holes: readonly Pick<Hole, 'greenCentre'>[]): number {
  const isRepeatedNine = holes.slice(0, HOLES_PER_NINE).every(({ greenCentre }, index) => {
    const secondLoopHole = holes[index + HOLES_PER_NINE];
    return (
      secondLoopHole !== undefined &&
      calculateDistanceMeters(greenCentre, secondLoopHole.greenCentre) <= SAME_GREEN_MAX_METERS
    );
  });
  return isRepeatedNine ? HOLES_PER_NINE : holes.length;
}

export function getPhysicalHoleNumber(holeNumber: number, course: PaceCourse): number {
  return ((holeNumber - 1) % course.physicalHoleCount) + 1;
}

/** The flight's current hole and those after it. Before the start, all of its holes. */
export function listRemainingHoles(flight: PaceFlight, course: PaceCourse): PaceHole[] {
  const holes = listHolesInPlayingOrder(course.holes, flight);
  const currentHoleNumber = flight.holeLogs.at(-1)?.holeNumber ?? flight.startHole;
  return holes.slice(holes.findIndex((hole) => hole.number === currentHoleNumber));
}
