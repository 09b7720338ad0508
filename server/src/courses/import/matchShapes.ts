import {
  calculateDistanceToPolygonMeters,
  isInsidePolygon,
  type LatLng,
  projectOntoLine,
} from '@fairpace/domain';
import { minBy, uniq } from 'es-toolkit';

import { createHoleLine, type HoleLine } from './holeLines.ts';
import { parseHoleNumbers } from './holeTags.ts';
import type { FeatureKind } from './mapFeatures.ts';
import { calculateBounds } from './planarGeometry.ts';
import type { Shape } from './shapes.ts';
import { SpatialIndex } from './spatialIndex.ts';

const GREEN_RANGE_METERS = 25;
const TEE_RANGE_METERS = 50;
const FAIRWAY_RANGE_METERS = 20;
const BUNKER_RANGE_METERS = 65;
const WATER_RANGE_METERS = 50;
/** A bunker this close to a centre line is in play, even when another hole is closer. */
const SHARED_BUNKER_RANGE_METERS = 20;
/** A bunker beside the start of a hole usually guards the previous green. */
const TEE_ZONE_FRACTION = 0.3;
const FORWARD_TEE_FRACTION = 0.45;
/** A line that only cuts the corner of another hole's fairway does not share it. */
const SHARED_FAIRWAY_FRACTION = 0.4;

export interface MatchedHole extends HoleLine {
  green: Shape | undefined;
  isGreenShared: boolean;
  wasReversed: boolean;
  /** Tee boxes, fairways and hazards. */
  shapes: Shape[];
}

type OwnerSelector = (shape: Shape, nearbyHoles: MatchedHole[]) => MatchedHole[];

/** A list of the nearest item within range, or an empty list. */
function selectNearest<Item>(
  items: Item[],
  getDistanceMeters: (item: Item) => number,
  rangeMeters: number,
): Item[] {
  const nearest = minBy(items, getDistanceMeters);
  return nearest && getDistanceMeters(nearest) <= rangeMeters ? [nearest] : [];
}

function calculateGapMeters({ area }: Shape, points: LatLng[]): number {
  return Math.min(...points.map((point) => calculateDistanceToPolygonMeters(point, area.polygon)));
}

/** The distance from the shape's centre to the part of the hole between two fractions of its length. */
function calculateOffsetMeters(
  { centroid }: Shape,
  hole: HoleLine,
  from: number,
  to: number,
): number {
  const { offsetMeters, progressMeters } = projectOntoLine(centroid, hole.points);
  const overshootMeters = Math.max(
    0,
    from * hole.lengthMeters - progressMeters,
    progressMeters - to * hole.lengthMeters,
  );
  return Math.hypot(offsetMeters, overshootMeters);
}

function listSamplesNear({ area }: Shape, { samples }: HoleLine, rangeMeters: number): LatLng[] {
  const [west, south, east, north] = calculateBounds(area.polygon, rangeMeters);
  return samples.filter(
    ({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
}

export function countCoveredSamples(shape: Shape, hole: HoleLine): number {
  return listSamplesNear(shape, hole, 0).filter((sample) =>
    isInsidePolygon(sample, shape.area.polygon),
  ).length;
}

const selectTeeOwners: OwnerSelector = (tee, holes) => {
  const startingHoles = holes.filter(({ start }) => isInsidePolygon(start, tee.area.polygon));
  if (startingHoles.length > 0) return startingHoles;

  const [taggedNumber = 0] = parseHoleNumbers(tee.tags);
  const taggedHoles = holes.filter(({ numbers }) => numbers.includes(taggedNumber));
  return selectNearest(
    taggedHoles.length > 0 ? taggedHoles : holes,
    (hole) => calculateOffsetMeters(tee, hole, 0, FORWARD_TEE_FRACTION),
    TEE_RANGE_METERS,
  );
};

const selectFairwayOwners: OwnerSelector = (fairway, holes) => {
  const coverages = holes.map((hole) => ({
    hole,
    sampleCount: countCoveredSamples(fairway, hole),
  }));
  const maxSampleCount = Math.max(...coverages.map(({ sampleCount }) => sampleCount));
  if (maxSampleCount <= 0)
    return selectNearest(
      holes,
      ({ samples }) => calculateGapMeters(fairway, samples),
      FAIRWAY_RANGE_METERS,
    );
  return coverages
    .filter(({ sampleCount }) => sampleCount >= maxSampleCount * SHARED_FAIRWAY_FRACTION)
    .map(({ hole }) => hole);
};

const selectBunkerOwners: OwnerSelector = (bunker, holes) => {
  const getOffsetMeters = (hole: HoleLine): number =>
    calculateOffsetMeters(bunker, hole, TEE_ZONE_FRACTION, 1);
  return uniq([
    ...selectNearest(holes, getOffsetMeters, BUNKER_RANGE_METERS),
    ...holes.filter((hole) => getOffsetMeters(hole) <= SHARED_BUNKER_RANGE_METERS),
  ]);
};

const selectWaterOwners: OwnerSelector = (water, holes) =>
  holes.filter((hole) =>
    listSamplesNear(water, hole, WATER_RANGE_METERS).some(
      (sample) => calculateGapMeters(water, [sample]) <= WATER_RANGE_METERS,
    ),
  );

const OWNER_SELECTORS: Partial<Record<FeatureKind, OwnerSelector>> = {
  tee: selectTeeOwners,
  fairway: selectFairwayOwners,
  bunker: selectBunkerOwners,
  water: selectWaterOwners,
};

/** Some mappers draw a hole from its green to its tee. */
function matchGreen(drawnLine: HoleLine, greenIndex: SpatialIndex<Shape>): MatchedHole {
  function findGreen(point: LatLng, rangeMeters: number): Shape | undefined {
    const greens = greenIndex.findItems(calculateBounds([point], rangeMeters));
    return selectNearest(greens, (green) => calculateGapMeters(green, [point]), rangeMeters)[0];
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
    for (const owner of OWNER_SELECTORS[shape.kind]?.(shape, nearbyHoles) ?? [])
      owner.shapes.push(shape);

    const greenOwners = nearbyHoles.filter(({ green }) => green === shape);
    for (const owner of greenOwners) owner.isGreenShared = greenOwners.length > 1;
  }
  return holes;
}
