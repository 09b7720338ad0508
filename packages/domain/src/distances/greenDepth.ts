import type { Hole } from '../course/index.ts';
import {
  calculateBearingDegrees,
  calculateLineLengthMeters,
  findPointAlongLine,
  type LatLng,
  movePoint,
} from '../geometry/index.ts';
import { calculateGreenDistances } from './greenDistances.ts';
import { calculateRayOffset } from './rayCrossings.ts';

const APPROACH_METERS = 80;

export interface GreenDepth {
  front: LatLng;
  back: LatLng;
  depthMeters: number;
  /** From the front edge, along the approach. Null when no flag is set. */
  flagDepthMeters: number | null;
}

/** The point of the centre line from which a typical approach shot is played. */
export function findApproachPoint({ centreLine }: Hole): LatLng {
  return findPointAlongLine(centreLine, calculateLineLengthMeters(centreLine) - APPROACH_METERS);
}

/** Measured along the usual approach, as on a pin sheet, so it does not change as the golfer walks. */
export function calculateGreenDepth(hole: Hole, flag: LatLng | null): GreenDepth {
  const origin = findApproachPoint(hole);
  const { frontMeters, centreMeters, backMeters } = calculateGreenDistances(origin, hole, null);
  const edgeMeters = frontMeters ?? 0;
  const bearingDegrees = calculateBearingDegrees(origin, hole.greenCentre);
  return {
    front: movePoint(hole.greenCentre, edgeMeters - centreMeters, bearingDegrees),
    back: movePoint(hole.greenCentre, backMeters - centreMeters, bearingDegrees),
    depthMeters: backMeters - edgeMeters,
    flagDepthMeters:
      flag &&
      Math.max(0, calculateRayOffset(origin, hole.greenCentre, flag).aheadMeters - edgeMeters),
  };
}
