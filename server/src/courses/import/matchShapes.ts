import {
  BUNKER_RANGE_METERS,
  calculateBounds,
  calculateDistanceToPolygonMeters,
  GREEN_RANGE_METERS,
  isInsidePolygon,
  type LatLng,
  OWNER_SELECTORS,
  selectNearest,
} from '@fairpace/domain';

import { createHoleLine, type HoleLine } from './holeLines.ts';
import { parseHoleNumbers } from './holeTags.ts';
import type { Shape } from './shapes.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

export interface MatchedHole extends HoleLine {
  green: Shape | undefined;
  isGreenShared: boolean;
  wasReversed: boolean;
  /** Tee boxes, fairways and hazards. */
  shapes: Shape[];
}

/** A tee box with a hole number belongs to that hole, unless another starts in it. */
function selectTeeCandidates({ tags, area }: Shape, holes: MatchedHole[]): MatchedHole[] {
  const [taggedNumber = 0] = parseHoleNumbers(tags);
  const isTagged = ({ numbers }: MatchedHole): boolean => numbers.includes(taggedNumber);
  return holes.some(isTagged)
    ? holes.filter((hole) => isTagged(hole) || isInsidePolygon(hole.start, area.polygon))
    : holes;
}

function selectOwners(shape: Shape, holes: MatchedHole[]): MatchedHole[] {
  const { kind, area, centroid } = shape;
  if (kind === 'hole' || kind === 'green' || kind === 'boundary') return [];
  const candidates = kind === 'tee' ? selectTeeCandidates(shape, holes) : holes;
  return OWNER_SELECTORS[kind]({ polygon: area.polygon, centroid }, candidates);
}

/** Some mappers draw a hole from its green to its tee. */
function matchGreen(drawnLine: HoleLine, greenIndex: SpatialIndex<Shape>): MatchedHole {
  function findGreen(point: LatLng, rangeMeters: number): Shape | undefined {
    return selectNearest(
      greenIndex.findItems(calculateBounds([point], rangeMeters)),
      ({ area }) => calculateDistanceToPolygonMeters(point, area.polygon),
      rangeMeters,
    )[0];
  }
  const wasReversed = !findGreen(drawnLine.end, 0) && findGreen(drawnLine.start, 0) !== undefined;
  const line = wasReversed
    ? createHoleLine(drawnLine.tags, drawnLine.points.toReversed())
    : drawnLine;
  return {
    ...line,
    wasReversed,
    green: findGreen(line.end, GREEN_RANGE_METERS),
    isGreenShared: false,
    shapes: [],
  };
}

/** Matches across the whole file, so that a hole does not take a neighbouring course's shapes. */
export function matchShapes(holeLines: HoleLine[], shapes: Shape[]): MatchedHole[] {
  const greens = shapes.filter(({ kind }) => kind === 'green');
  const greenIndex = new SpatialIndex(greens, ({ area }) => calculateBounds(area.polygon));
  const holes = holeLines.map((line) => matchGreen(line, greenIndex));
  const holeIndex = new SpatialIndex(holes, ({ points }) =>
    calculateBounds(points, BUNKER_RANGE_METERS),
  );

  for (const shape of shapes) {
    const nearbyHoles = holeIndex.findItems(calculateBounds(shape.area.polygon));
    for (const owner of selectOwners(shape, nearbyHoles)) owner.shapes.push(shape);

    const greenOwners = nearbyHoles.filter(({ green }) => green === shape);
    for (const owner of greenOwners) owner.isGreenShared = greenOwners.length > 1;
  }
  return holes;
}
