import {
  type Area,
  type Bounds,
  closePolygon,
  findSelfCrossing,
  type LatLng,
  MAX_POLYGON_VERTICES,
  MAX_SHAPES_PER_HOLE,
  measurePolygon,
  toLatLng,
  toLngLatTuple,
  roundPoint,
} from '@fairpace/domain';
import { bboxClip } from '@turf/bbox-clip';
import { chunk, compact, flatten } from 'es-toolkit';
import simplify from 'simplify-js';

/** Below the accuracy of a traced outline, and invisible at the scale of a green. */
export const DEFAULT_TOLERANCE_METERS = 0.1;
const METERS_PER_DEGREE = 111_320;
/** Douglas-Peucker is recursive and can take quadratic time, so it runs on short sections. */
const SIMPLIFICATION_CHUNK_LENGTH = 128;
const MAX_LOOP_REMOVALS = 10;

/** Raises the tolerance until the line is within the vertex limit. */
export function simplifyLine(line: LatLng[], toleranceMeters = DEFAULT_TOLERANCE_METERS): LatLng[] {
  const points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  const sections = chunk(points, SIMPLIFICATION_CHUNK_LENGTH).map((section) =>
    simplify(section, toleranceMeters / METERS_PER_DEGREE),
  );
  const simplifiedLine = flatten(sections).map(({ x, y }) => roundPoint({ lat: y, lng: x }));
  return simplifiedLine.length > MAX_POLYGON_VERTICES
    ? simplifyLine(simplifiedLine, toleranceMeters * 2)
    : simplifiedLine;
}

/** Keeps the larger loop at each crossing. Returns null when no usable outline remains. */
function removeLoops(polygon: LatLng[], remainingRemovals = MAX_LOOP_REMOVALS): LatLng[] | null {
  const crossing = findSelfCrossing(polygon);
  if (!crossing) return measurePolygon(polygon).size > 0 ? polygon : null;
  if (remainingRemovals === 0) return null;

  const [firstEdge, secondEdge] = crossing;
  const loop = polygon.slice(firstEdge + 1, secondEdge + 1);
  const remainder = polygon.toSpliced(firstEdge + 1, loop.length);
  const isLoopLarger = measurePolygon(loop).size > measurePolygon(remainder).size;
  return removeLoops(isLoopLarger ? loop : remainder, remainingRemovals - 1);
}

/** An outline that passes the rules for publishing, or null. */
function cleanPolygon(polygon: LatLng[], toleranceMeters?: number): LatLng[] | null {
  return removeLoops(simplifyLine(closePolygon(polygon), toleranceMeters).slice(0, -1));
}

export function cleanArea(area: Area, toleranceMeters?: number): Area | null {
  const polygon = cleanPolygon(area.polygon, toleranceMeters);
  const innerRings = compact(area.innerRings.map((ring) => cleanPolygon(ring, toleranceMeters)));
  return polygon && { polygon, innerRings: innerRings.slice(0, MAX_SHAPES_PER_HOLE) };
}

function clipPolygon(polygon: LatLng[], bounds: Bounds): LatLng[] {
  const coordinates = [closePolygon(polygon).map(toLngLatTuple)];
  const { geometry } = bboxClip({ type: 'Polygon', coordinates }, bounds);
  return geometry.type === 'Polygon' ? geometry.coordinates.flat().map(toLatLng) : [];
}

export function clipArea({ polygon, innerRings }: Area, bounds: Bounds): Area {
  return {
    polygon: clipPolygon(polygon, bounds),
    innerRings: innerRings.map((ring) => clipPolygon(ring, bounds)),
  };
}
