import { minBy, range, sortBy } from 'es-toolkit';

import { type Hazard, type HazardType, type Hole, listRings } from '../course/index.ts';
import {
  calculateDistanceMeters,
  findPointAlongLine,
  isInsidePolygon,
  projectOntoLine,
  type LatLng,
  type LineProjection,
} from '../geometry/index.ts';
import { buildLineOfPlay } from './lineOfPlay.ts';
import { calculateRayOffset, listRayCrossingsMeters } from './rayCrossings.ts';

/** The part of a hazard within this distance of the line of play is in play. */
const IN_PLAY_OFFSET_METERS = 35;
/** Water costs a stroke, so beside the hole it matters from farther away. */
const LATERAL_WATER_OFFSET_METERS = 55;
/** From within this distance a golfer aims straight at the green. */
const APPROACH_METERS = 180;
const EDGE_SAMPLE_METERS = 3;

/** `centre` is on the line of play; `long` is beyond the green. */
export type HazardSide = 'left' | 'right' | 'centre' | 'long';

export interface HazardDistances {
  /** The index in `Hole.hazards`. */
  hazardIndex: number;
  type: HazardType;
  side: HazardSide;
  /** The point of its edge that is nearest to the line of play. */
  point: LatLng;
  reachMeters: number;
  carryMeters: number;
}

interface EdgeSample {
  point: LatLng;
  projection: LineProjection;
}

function isInsideHazard(point: LatLng, { polygon, innerRings }: Hazard): boolean {
  return (
    isInsidePolygon(point, polygon) && !innerRings.some((ring) => isInsidePolygon(point, ring))
  );
}

/** Vertices alone are not enough: a straight ditch can cross a fairway with none near it. */
function sampleEdges(ring: readonly LatLng[]): LatLng[] {
  return ring.flatMap((end, index) => {
    const start = ring.at(index - 1) ?? end;
    return range(0, calculateDistanceMeters(start, end), EDGE_SAMPLE_METERS).map((meters) =>
      findPointAlongLine([start, end], meters),
    );
  });
}

function listSamplesNearLine(rings: readonly LatLng[][], line: readonly LatLng[]): EdgeSample[] {
  return rings
    .flatMap(sampleEdges)
    .map((point) => ({ point, projection: projectOntoLine(point, line) }))
    .filter(
      ({ projection }) =>
        projection.progressMeters > 0 && projection.offsetMeters <= LATERAL_WATER_OFFSET_METERS,
    );
}

function getSide({ point, projection }: EdgeSample, line: readonly LatLng[]): HazardSide {
  if (projection.offsetMeters <= EDGE_SAMPLE_METERS / 2) return 'centre';
  const earlierPoint = findPointAlongLine(line, projection.progressMeters - 1);
  const { aheadMeters, rightMeters } = calculateRayOffset(earlierPoint, projection.point, point);
  if (aheadMeters > Math.abs(rightMeters)) return 'long';
  return rightMeters > 0 ? 'right' : 'left';
}

/** The hazards in play between `origin` and the green, nearest first. */
export function listHazardsAhead(origin: LatLng, hole: Hole): HazardDistances[] {
  const greenMeters = calculateDistanceMeters(origin, hole.greenCentre);
  const line =
    greenMeters <= APPROACH_METERS ? [origin, hole.greenCentre] : buildLineOfPlay(origin, hole);

  const hazards = hole.hazards.flatMap((hazard, hazardIndex) => {
    const rings = listRings(hazard);
    const samples = listSamplesNearLine(rings, line);
    const nearestSample = minBy(samples, ({ projection }) => projection.offsetMeters);
    if (!nearestSample || isInsideHazard(origin, hazard)) return [];

    const side = getSide(nearestSample, line);
    const isLateralWater = hazard.type === 'water' && (side === 'left' || side === 'right');
    const edgeMeters = samples
      .filter(
        ({ projection }) => isLateralWater || projection.offsetMeters <= IN_PLAY_OFFSET_METERS,
      )
      .map(({ point }) => calculateDistanceMeters(origin, point));
    if (edgeMeters.length === 0) return [];

    const crossingsMeters = rings
      .flatMap((ring) => listRayCrossingsMeters(origin, hole.greenCentre, ring))
      .filter((meters) => meters < greenMeters);
    // Water that wraps around the green is carried at the bank in front of the green.
    const wrapsGreen =
      side === 'centre' && crossingsMeters.length > 0 && Math.max(...edgeMeters) > greenMeters;
    const extentMeters = wrapsGreen ? crossingsMeters : edgeMeters;
    return {
      hazardIndex,
      type: hazard.type,
      side,
      point: nearestSample.point,
      reachMeters: Math.min(...extentMeters),
      carryMeters: Math.max(...extentMeters),
    };
  });
  return sortBy(hazards, ['reachMeters']);
}
