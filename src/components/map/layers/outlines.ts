import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  createCirclePolygon,
  findPointAlongLine,
  movePoint,
  type LatLng,
} from '@fairpace/domain';
import { bboxClip } from '@turf/bbox-clip';
import { range, sum } from 'es-toolkit';

import { projectPosition, RADIANS_PER_DEGREE, unprojectOffset } from '@/services/map/camera';

type Ring = readonly LatLng[];

const ARC_STEP_DEGREES = 10;
/** Limits how far the outline of a sharp concave corner extends, in multiples of the margin. */
const MAX_MITRE_RATIO = 2;
/** Rounding a corner moves the outline by under a metre, which is less than GPS error. */
const MAX_CORNER_CUT_METERS = 1.25;
const MAX_BEND_CUT_METERS = 35;
/** Closer vertices, as a share of the margin, would make a buffer's outline cross itself. */
const MIN_SPACING_SHARE = 0.4;
const STRIPE_METERS = 14;

/** `flatMap` over each vertex with its two neighbours. */
function mapCorners<Result>(
  ring: Ring,
  mapCorner: (previous: LatLng, vertex: LatLng, next: LatLng) => Result[],
): Result[] {
  return ring.flatMap((vertex, index) =>
    mapCorner(ring.at(index - 1) ?? vertex, vertex, ring[(index + 1) % ring.length] ?? vertex),
  );
}

function isClockwise(ring: Ring): boolean {
  return (
    sum(mapCorners(ring, (previous, vertex, next) => [vertex.lat * (next.lng - previous.lng)])) > 0
  );
}

/** Keeps the last vertex, so that a line keeps its length. */
function dropCloseVertices(points: Ring, minSpacingMeters: number): LatLng[] {
  const keptPoints: LatLng[] = [];
  for (const point of points) {
    const previous = keptPoints.at(-1);
    const spacingMeters = point === points.at(-1) ? 0 : minSpacingMeters;
    if (!previous || calculateDistanceMeters(previous, point) > spacingMeters)
      keptPoints.push(point);
  }
  return keptPoints;
}

/** Moves each edge of a clockwise ring outwards, with an arc around each convex corner. */
function offsetRing(ring: Ring, meters: number): LatLng[] {
  if (ring.length === 1) return ring.flatMap((point) => createCirclePolygon(point, meters));
  return mapCorners(ring, (previous, vertex, next) => {
    const entryDegrees = calculateBearingDegrees(previous, vertex);
    const turnDegrees =
      previous === next
        ? 180
        : ((calculateBearingDegrees(vertex, next) - entryDegrees + 540) % 360) - 180;
    const normalDegrees = entryDegrees - 90;
    if (turnDegrees <= 0) {
      const mitreRatio = Math.min(
        1 / Math.cos((turnDegrees / 2) * RADIANS_PER_DEGREE),
        MAX_MITRE_RATIO,
      );
      return [movePoint(vertex, meters * mitreRatio, normalDegrees + turnDegrees / 2)];
    }
    return [...range(0, turnDegrees, ARC_STEP_DEGREES), turnDegrees].map((degrees) =>
      movePoint(vertex, meters, normalDegrees + degrees),
    );
  });
}

/** An approximation for drawing; @turf/buffer would add all of JSTS to the app. */
export function bufferPolygon(polygon: Ring, meters: number): LatLng[] {
  const ring = dropCloseVertices(polygon, meters * MIN_SPACING_SHARE);
  return offsetRing(isClockwise(ring) ? ring : ring.reverse(), meters);
}

export function bufferLine(line: Ring, meters: number): LatLng[] {
  const points = dropCloseVertices(line, meters * MIN_SPACING_SHARE);
  return offsetRing([...points, ...points.slice(1, -1).reverse()], meters);
}

/** One pass of Chaikin's algorithm, which replaces a corner with a point on each of its edges. */
function cutCorners(ring: Ring, maxCutMeters: number): LatLng[] {
  return mapCorners(ring, (previous, vertex, next) =>
    [previous, next].map((neighbour) =>
      findPointAlongLine(
        [vertex, neighbour],
        Math.min(calculateDistanceMeters(vertex, neighbour) / 4, maxCutMeters),
      ),
    ),
  );
}

export function roundCorners(polygon: Ring): LatLng[] {
  return cutCorners(cutCorners(polygon, MAX_CORNER_CUT_METERS), MAX_CORNER_CUT_METERS);
}

/** Turns the bends of `line` into curves. Its ends do not move. */
export function roundBends(line: Ring): LatLng[] {
  const cutBends = (points: Ring): LatLng[] => [
    ...points.slice(0, 1),
    ...cutCorners(points, MAX_BEND_CUT_METERS).slice(2, -2),
    ...points.slice(-1),
  ];
  return cutBends(cutBends(line));
}

/** Every second band of `polygon`, across the direction `headingDegrees`. */
export function createStripes(polygon: Ring, origin: LatLng, headingDegrees: number): LatLng[][] {
  const meterCamera = { centre: origin, headingDegrees, metersPerPoint: 1 };
  const offsets = polygon.map((vertex) => projectPosition(vertex, meterCamera));
  const outline = { type: 'Polygon' as const, coordinates: [offsets.map(({ x, y }) => [x, y])] };
  const ys = offsets.map(({ y }) => y);

  return range(Math.min(...ys) + STRIPE_METERS, Math.max(...ys), 2 * STRIPE_METERS).flatMap(
    (top) => {
      const { geometry } = bboxClip(outline, [-Infinity, top, Infinity, top + STRIPE_METERS]);
      const rings = geometry.type === 'Polygon' ? geometry.coordinates : [];
      return rings.map((ring) =>
        ring.map(([x = 0, y = 0]) => unprojectOffset({ x, y }, meterCamera)),
      );
    },
  );
}
