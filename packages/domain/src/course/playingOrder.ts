import type { LatLng } from '../geometry/index.ts';
import type { Hole } from './types.ts';

/** The holes that a flight plays, in order. `holes` must be sorted by number; the order wraps. */
export function listHolesInPlayingOrder<CourseHole extends { number: number }>(
  holes: readonly CourseHole[],
  { startHole, holeCount }: { startHole: number; holeCount: number },
): CourseHole[] {
  return [...holes.slice(startHole - 1), ...holes.slice(0, startHole - 1)].slice(0, holeCount);
}

export function getTeePoint(
  hole: Pick<Hole, 'tee' | 'teePoints'>,
  teeSetId: string | null,
): LatLng {
  return hole.teePoints.find((teePoint) => teePoint.teeSetId === teeSetId)?.point ?? hole.tee;
}
