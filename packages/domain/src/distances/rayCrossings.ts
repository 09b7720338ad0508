import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type LatLng,
} from '../geometry/index.ts';

interface RayOffset {
  aheadMeters: number;
  /** Negative to the left of the ray. */
  rightMeters: number;
}

/** The position of `point` relative to the ray from `origin` through `aim`. */
export function calculateRayOffset(origin: LatLng, aim: LatLng, point: LatLng): RayOffset {
  const meters = calculateDistanceMeters(origin, point);
  const degrees = calculateBearingDegrees(origin, point) - calculateBearingDegrees(origin, aim);
  const radians = (degrees * Math.PI) / 180;
  return { aheadMeters: meters * Math.cos(radians), rightMeters: meters * Math.sin(radians) };
}

/** The distances at which the ray from `origin` through `aim` crosses an edge of `polygon`. */
export function listRayCrossingsMeters(
  origin: LatLng,
  aim: LatLng,
  polygon: readonly LatLng[],
): number[] {
  const offsets = polygon.map((vertex) => calculateRayOffset(origin, aim, vertex));
  return offsets.flatMap((end, index) => {
    const start = offsets.at(index - 1) ?? end;
    if (start.rightMeters > 0 === end.rightMeters > 0) return [];
    const fraction = start.rightMeters / (start.rightMeters - end.rightMeters);
    const meters = start.aheadMeters + fraction * (end.aheadMeters - start.aheadMeters);
    return meters >= 0 ? [meters] : [];
  });
}
