import { minBy, range, uniq } from 'es-toolkit';

import {
  calculateBounds,
  calculateDistanceMeters,
  calculateDistanceToPolygonMeters,
  calculateLineLengthMeters,
  findPointAlongLine,
  isInsideBounds,
  isInsidePolygon,
  type LatLng,
  projectOntoLine,
} from '../../geometry/index.ts';
import { MAX_HOLE_LENGTH_METERS } from '../validation/holeProblems.ts';
import type { HazardType } from '../types.ts';

// Decides which holes an outline belongs to, for the importer and for numbering on the map.

export const GREEN_RANGE_METERS = 25;
export const BUNKER_RANGE_METERS = 65;
const TEE_RANGE_METERS = 50;
const FAIRWAY_RANGE_METERS = 20;
const WATER_RANGE_METERS = 50;
/** A bunker this close to a centre line is in play, even when another hole is closer. */
const SHARED_BUNKER_RANGE_METERS = 20;
/** A bunker beside the start of a hole usually guards the previous green. */
const TEE_ZONE_FRACTION = 0.3;
const FORWARD_TEE_FRACTION = 0.45;
/** A line that only cuts the corner of another hole's fairway does not share it. */
const SHARED_FAIRWAY_FRACTION = 0.4;
const SAMPLE_SPACING_METERS = 10;
/** A centroid farther from the end of the line lies in another hole's half of a double green. */
const MAX_CENTROID_OFFSET_METERS = 25;

export interface MeasuredLine {
  points: LatLng[];
  start: LatLng;
  end: LatLng;
  lengthMeters: number;
  /** Evenly spaced points, for measuring how much of the line an area covers. */
  samples: LatLng[];
}

interface Outline {
  polygon: LatLng[];
  centroid: LatLng;
}

export type OwnedAreaType = 'tee' | 'fairway' | HazardType;

type OwnerSelector = <Line extends MeasuredLine>(outline: Outline, lines: Line[]) => Line[];

export function measureLine(points: LatLng[]): MeasuredLine {
  const lengthMeters = calculateLineLengthMeters(points);
  return {
    points,
    start: findPointAlongLine(points, 0),
    end: findPointAlongLine(points, Infinity),
    lengthMeters,
    samples: range(0, Math.min(lengthMeters, MAX_HOLE_LENGTH_METERS), SAMPLE_SPACING_METERS).map(
      (meters) => findPointAlongLine(points, meters),
    ),
  };
}

/** A list of the nearest item within range, or an empty list. */
export function selectNearest<Item>(
  items: readonly Item[],
  getDistanceMeters: (item: Item) => number,
  rangeMeters: number,
): Item[] {
  const nearest = minBy(items, getDistanceMeters);
  return nearest && getDistanceMeters(nearest) <= rangeMeters ? [nearest] : [];
}

/** The distance from `point` to the part of `line` between two fractions of its length. */
function calculateOffsetMeters(
  point: LatLng,
  line: MeasuredLine,
  from: number,
  to: number,
): number {
  const { offsetMeters, progressMeters } = projectOntoLine(point, line.points);
  const overshootMeters = Math.max(
    0,
    from * line.lengthMeters - progressMeters,
    progressMeters - to * line.lengthMeters,
  );
  return Math.hypot(offsetMeters, overshootMeters);
}

function listSamplesNear(polygon: LatLng[], line: MeasuredLine, rangeMeters: number): LatLng[] {
  const bounds = calculateBounds(polygon, rangeMeters);
  return line.samples.filter((sample) => isInsideBounds(sample, bounds));
}

/** Infinity when no sample of `line` is near `polygon`. */
function calculateGapMeters(polygon: LatLng[], line: MeasuredLine, rangeMeters: number): number {
  return Math.min(
    ...listSamplesNear(polygon, line, rangeMeters).map((sample) =>
      calculateDistanceToPolygonMeters(sample, polygon),
    ),
  );
}

export function countCoveredSamples(polygon: LatLng[], line: MeasuredLine): number {
  return listSamplesNear(polygon, line, 0).filter((sample) => isInsidePolygon(sample, polygon))
    .length;
}

const selectTeeOwners: OwnerSelector = ({ polygon, centroid }, lines) => {
  const startingLines = lines.filter(({ start }) => isInsidePolygon(start, polygon));
  if (startingLines.length > 0) return startingLines;
  return selectNearest(
    lines,
    (line) => calculateOffsetMeters(centroid, line, 0, FORWARD_TEE_FRACTION),
    TEE_RANGE_METERS,
  );
};

const selectFairwayOwners: OwnerSelector = ({ polygon }, lines) => {
  const coverages = lines.map((line) => ({ line, count: countCoveredSamples(polygon, line) }));
  const maxCount = Math.max(...coverages.map(({ count }) => count));
  if (maxCount <= 0)
    return selectNearest(
      lines,
      (line) => calculateGapMeters(polygon, line, FAIRWAY_RANGE_METERS),
      FAIRWAY_RANGE_METERS,
    );
  return coverages
    .filter(({ count }) => count >= maxCount * SHARED_FAIRWAY_FRACTION)
    .map(({ line }) => line);
};

const selectBunkerOwners: OwnerSelector = ({ centroid }, lines) => {
  const getOffsetMeters = (line: MeasuredLine): number =>
    calculateOffsetMeters(centroid, line, TEE_ZONE_FRACTION, 1);
  return uniq([
    ...selectNearest(lines, getOffsetMeters, BUNKER_RANGE_METERS),
    ...lines.filter((line) => getOffsetMeters(line) <= SHARED_BUNKER_RANGE_METERS),
  ]);
};

const selectWaterOwners: OwnerSelector = ({ polygon }, lines) =>
  lines.filter((line) =>
    listSamplesNear(polygon, line, WATER_RANGE_METERS).some(
      (sample) => calculateDistanceToPolygonMeters(sample, polygon) <= WATER_RANGE_METERS,
    ),
  );

/** Each selects, from the centre lines of the candidate holes, those that own an outline. */
export const OWNER_SELECTORS: Record<OwnedAreaType, OwnerSelector> = {
  tee: selectTeeOwners,
  fairway: selectFairwayOwners,
  bunker: selectBunkerOwners,
  water: selectWaterOwners,
};

/** The centroid, or `end` on a double green. Undefined when neither is on the green. */
export function selectGreenCentre(
  { polygon, centroid }: Outline,
  end: LatLng,
  isShared: boolean,
): LatLng | undefined {
  const isDoubleGreen =
    isShared || calculateDistanceMeters(end, centroid) > MAX_CENTROID_OFFSET_METERS;
  const candidates = isDoubleGreen ? [end, centroid] : [centroid, end];
  return candidates.find((point) => isInsidePolygon(point, polygon));
}
