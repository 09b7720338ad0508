import { calculateDistanceToPolygonMeters, type LatLng } from '../geometry/index.ts';

/** The shortest degree of latitude, so that a margin in degrees is never too small. */
const METERS_PER_DEGREE = 110_000;

interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
  /** Degrees of longitude per degree of latitude of the same length. */
  lngScale: number;
}

const boundsByPolygon = new WeakMap<readonly LatLng[], Bounds>();

function getBounds(polygon: readonly LatLng[]): Bounds {
  const cachedBounds = boundsByPolygon.get(polygon);
  if (cachedBounds) return cachedBounds;
  const lats = polygon.map(({ lat }) => lat);
  const lngs = polygon.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const lngScale = 1 / Math.cos((north * Math.PI) / 180);
  const bounds = { south, north, west: Math.min(...lngs), east: Math.max(...lngs), lngScale };
  boundsByPolygon.set(polygon, bounds);
  return bounds;
}

/** Every fix is tested against several polygons, and their bounds decide for most of them. */
export function isNearPolygon(
  point: LatLng,
  polygon: readonly LatLng[],
  marginMeters: number,
): boolean {
  const { south, north, west, east, lngScale } = getBounds(polygon);
  const latMargin = marginMeters / METERS_PER_DEGREE;
  const lngMargin = latMargin * lngScale;
  return (
    point.lat >= south - latMargin &&
    point.lat <= north + latMargin &&
    point.lng >= west - lngMargin &&
    point.lng <= east + lngMargin &&
    calculateDistanceToPolygonMeters(point, polygon) <= marginMeters
  );
}
