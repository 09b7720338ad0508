import { sum } from 'es-toolkit';

import { getTeePoint, type Hole } from '../course/index.ts';
import { calculateDistanceMeters, projectOntoLine, type LatLng } from '../geometry/index.ts';
import { buildLineOfPlay } from './lineOfPlay.ts';

/** Farther than this from a hole's centre line, a golfer is not playing that hole. */
const MAX_ORIGIN_OFFSET_METERS = 250;

export interface DistanceOrigin {
  point: LatLng;
  isTee: boolean;
}

export interface TargetDistances {
  targetMeters: number;
  /** From the target to the flag, or to the green's centre when no flag is set. */
  remainingMeters: number;
}

/** Distances are measured from the golfer, or from the tee when the golfer is not near `hole`. */
export function getDistanceOrigin(
  hole: Hole,
  teeSetId: string | null,
  position: LatLng | null,
): DistanceOrigin {
  return position &&
    projectOntoLine(position, hole.centreLine).offsetMeters <= MAX_ORIGIN_OFFSET_METERS
    ? { point: position, isTee: false }
    : { point: getTeePoint(hole, teeSetId), isTee: true };
}

export function calculateTargetDistances(
  origin: LatLng,
  target: LatLng,
  hole: Hole,
  flag: LatLng | null,
): TargetDistances {
  return {
    targetMeters: calculateDistanceMeters(origin, target),
    remainingMeters: calculateDistanceMeters(target, flag ?? hole.greenCentre),
  };
}

/** The length as on a scorecard: from the tee set's point around each dogleg to the green. */
export function calculateHoleLengthMeters(hole: Hole, teeSetId: string | null): number {
  const line = buildLineOfPlay(getTeePoint(hole, teeSetId), hole);
  // Haversine, so that a straight hole's length equals the centre distance shown on its tee.
  return sum(line.map((point, index) => calculateDistanceMeters(line[index - 1] ?? point, point)));
}
