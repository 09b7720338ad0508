import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import CheapRuler from 'cheap-ruler';

export interface LatLng {
  lat: number;
  lng: number;
}

/** A GeoJSON position: longitude first. */
export type LngLatTuple = [lng: number, lat: number];

export interface LineProjection {
  /** The nearest point on the line. */
  point: LatLng;
  /** The distance from the projected point to the line. */
  offsetMeters: number;
  /** The distance along the line from its start to `point`. */
  progressMeters: number;
}

export function toLngLatTuple({ lat, lng }: LatLng): LngLatTuple {
  return [lng, lat];
}

export function toLatLng([lng = NaN, lat = NaN]: readonly number[]): LatLng {
  return { lat, lng };
}

/** Polygons are stored without a repeated last vertex; GeoJSON rings need one. */
export function closePolygon(polygon: readonly LatLng[]): LatLng[] {
  return [...polygon, ...polygon.slice(0, 1)];
}

function createRuler(origin: LatLng): CheapRuler {
  return new CheapRuler(origin.lat, 'meters');
}

/** The haversine distance. */
export function calculateDistanceMeters(from: LatLng, to: LatLng): number {
  return distance(toLngLatTuple(from), toLngLatTuple(to), { units: 'meters' });
}

/** Degrees clockwise from north, from -180 to 180. */
export function calculateBearingDegrees(from: LatLng, to: LatLng): number {
  return createRuler(from).bearing(toLngLatTuple(from), toLngLatTuple(to));
}

export function movePoint(origin: LatLng, meters: number, bearingDegrees: number): LatLng {
  return toLatLng(createRuler(origin).destination(toLngLatTuple(origin), meters, bearingDegrees));
}

export function calculateLineLengthMeters(line: readonly LatLng[]): number {
  return line[0] ? createRuler(line[0]).lineDistance(line.map(toLngLatTuple)) : 0;
}

/** The point `meters` from the start of `line`, clamped to its ends. */
export function findPointAlongLine(line: readonly LatLng[], meters: number): LatLng {
  if (!line[0]) throw new RangeError('line must have at least one point');
  return toLatLng(createRuler(line[0]).along(line.map(toLngLatTuple), meters));
}

export function projectOntoLine(point: LatLng, line: readonly LatLng[]): LineProjection {
  const ruler = createRuler(point);
  const positions = line.map(toLngLatTuple);
  const nearest = ruler.pointOnLine(positions, toLngLatTuple(point));
  return {
    point: toLatLng(nearest.point),
    offsetMeters: ruler.distance(toLngLatTuple(point), nearest.point),
    progressMeters: ruler.lineDistance([...positions.slice(0, nearest.index + 1), nearest.point]),
  };
}

export function isInsidePolygon(point: LatLng, polygon: readonly LatLng[]): boolean {
  const coordinates = [closePolygon(polygon).map(toLngLatTuple)];
  return booleanPointInPolygon(toLngLatTuple(point), { type: 'Polygon', coordinates });
}

/** The distance to the nearest edge of `polygon`, or 0 for a point inside it. */
export function calculateDistanceToPolygonMeters(
  point: LatLng,
  polygon: readonly LatLng[],
): number {
  if (isInsidePolygon(point, polygon)) return 0;
  return projectOntoLine(point, closePolygon(polygon)).offsetMeters;
}

export function createCirclePolygon(
  centre: LatLng,
  radiusMeters: number,
  vertexCount = 16,
): LatLng[] {
  return Array.from({ length: vertexCount }, (_, index) =>
    movePoint(centre, radiusMeters, (360 * index) / vertexCount),
  );
}
