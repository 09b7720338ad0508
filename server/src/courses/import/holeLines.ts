import {
  calculateBounds,
  calculateDistanceMeters,
  type LatLng,
  MAX_HOLE_LENGTH_METERS,
  type MeasuredLine,
  measureLine,
  MIN_HOLE_LENGTH_METERS,
} from '@fairpace/domain';
import { groupBy, maxBy } from 'es-toolkit';

import { getPointKey, isClosedLine } from './geometry/assembleRings.ts';
import { simplifyLine } from './geometry/cleanGeometry.ts';
import { parseCourseName, parseHoleNumbers } from './holeTags.ts';
import type { PlayFeature, Tags } from './mapFeatures.ts';
import { findCoordinateFault, type SkippedFeature, type SkipReason } from './skippedFeatures.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

const MAX_PARTS_PER_HOLE = 10;
const SAME_GREEN_RADIUS_METERS = 20;

/** A line tagged golf=hole. */
export interface HoleLine extends MeasuredLine {
  tags: Tags;
  /** Empty for a line without a number. Two numbers when the hole is played on both loops of a nine. */
  numbers: number[];
}

export function createHoleLine(tags: Tags, points: LatLng[]): HoleLine {
  return { ...measureLine(points), tags, numbers: parseHoleNumbers(tags) };
}

function findFeatureFault({ lines, areas }: PlayFeature): SkipReason | undefined {
  if (areas.length > 0 || lines.some(isClosedLine)) return 'not_a_line';
  if (lines.length === 0 || lines.some((line) => line.length < 2)) return 'no_geometry';
  return findCoordinateFault(lines.flat());
}

function getHoleKey(tags: Tags): string {
  return `${parseHoleNumbers(tags).join()} ${parseCourseName(tags)}`;
}

/**
 * Joins the parts of a hole that is drawn as several ways. Parts join only head to tail, because
 * the lines from two tees can end at one point.
 */
function joinHoleParts(features: PlayFeature[]): HoleLine[] {
  const parts = features.flatMap(({ tags, lines }) =>
    lines.map((points) => ({ tags, points: simplifyLine(points) })),
  );
  const partsByStart = new Map(parts.map((part) => [getPointKey(part.points[0]), part]));
  const endKeys = new Set(parts.map(({ points }) => getPointKey(points.at(-1))));
  return parts
    .filter(({ points }) => !endKeys.has(getPointKey(points[0])))
    .map((firstPart) => {
      let { tags, points } = firstPart;
      for (let partCount = 1; partCount < MAX_PARTS_PER_HOLE; partCount++) {
        const nextPart = partsByStart.get(getPointKey(points.at(-1)));
        if (!nextPart) break;
        tags = { ...nextPart.tags, ...tags };
        points = simplifyLine([...points, ...nextPart.points.slice(1)]);
      }
      return createHoleLine(tags, points);
    });
}

/** Of several lines with one number to one green, keeps the line from the back tee. */
function removeForwardTeeLines(holeLines: HoleLine[]): HoleLine[] {
  const index = new SpatialIndex(holeLines, ({ end }) => calculateBounds([end]));
  return holeLines.filter((line) => {
    const alternatives = index
      .findItems(calculateBounds([line.end], SAME_GREEN_RADIUS_METERS))
      .filter((other) => getHoleKey(other.tags) === getHoleKey(line.tags));
    return maxBy(alternatives, ({ lengthMeters }) => lengthMeters) === line;
  });
}

/** Appends each hole that cannot be used to `skippedFeatures`. */
export function extractHoleLines(
  features: PlayFeature[],
  skippedFeatures: SkippedFeature[],
): HoleLine[] {
  const usableFeatures = features.filter((feature) => {
    const reason = findFeatureFault(feature);
    if (reason) skippedFeatures.push({ kind: 'hole', reason });
    return !reason;
  });
  const holeLines = Object.values(groupBy(usableFeatures, ({ tags }) => getHoleKey(tags)))
    .flatMap(joinHoleParts)
    .filter(({ start, end, lengthMeters }) => {
      const isPlausible =
        calculateDistanceMeters(start, end) >= MIN_HOLE_LENGTH_METERS &&
        lengthMeters <= MAX_HOLE_LENGTH_METERS;
      if (!isPlausible) skippedFeatures.push({ kind: 'hole', reason: 'implausible_length' });
      return isPlausible;
    });
  return removeForwardTeeLines(holeLines);
}
