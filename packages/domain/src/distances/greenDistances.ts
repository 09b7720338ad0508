import type { Hole } from '../course/index.ts';
import { calculateDistanceMeters, isInsidePolygon, type LatLng } from '../geometry/index.ts';
import { listRayCrossingsMeters } from './rayCrossings.ts';

export interface GreenDistances {
  /** Null when no flag is set for today. */
  flagMeters: number | null;
  centreMeters: number;
  /** Null from on the green. */
  frontMeters: number | null;
  backMeters: number;
}

/** Front and back are where the line from `origin` through the centre meets the green's edge. */
export function calculateGreenDistances(
  origin: LatLng,
  { greenCentre, greenPolygon }: Hole,
  flag: LatLng | null,
): GreenDistances {
  const crossingsMeters = listRayCrossingsMeters(origin, greenCentre, greenPolygon);
  // The centre of a crescent-shaped green can lie outside it, so the line can miss the green.
  const edgeMeters =
    crossingsMeters.length > 0
      ? crossingsMeters
      : greenPolygon.map((vertex) => calculateDistanceMeters(origin, vertex));
  return {
    flagMeters: flag && calculateDistanceMeters(origin, flag),
    centreMeters: calculateDistanceMeters(origin, greenCentre),
    frontMeters: isInsidePolygon(origin, greenPolygon) ? null : Math.min(...edgeMeters),
    backMeters: Math.max(...edgeMeters),
  };
}
