import type { LatLng } from '../geometry/index.ts';
import type { Hole } from './types.ts';

export interface PlayingOrder {
  startHole: number;
  holeCount: number;
  closedHoleNumbers?: readonly number[];
}

/**
 * The holes that a flight plays, in order and without the closed ones. `holes` must be sorted by
 * number; the order wraps.
 */
export function listHolesInPlayingOrder<CourseHole extends { number: number }>(
  holes: readonly CourseHole[],
  { startHole, holeCount, closedHoleNumbers = [] }: PlayingOrder,
): CourseHole[] {
  return [...holes.slice(startHole - 1), ...holes.slice(0, startHole - 1)]
    .slice(0, holeCount)
    .filter(({ number }) => !closedHoleNumbers.includes(number));
}

export function getTeePoint(
  hole: Pick<Hole, 'tee' | 'teePoints'>,
  teeSetId: string | null,
): LatLng {
  return hole.teePoints.find((teePoint) => teePoint.teeSetId === teeSetId)?.point ?? hole.tee;
}
