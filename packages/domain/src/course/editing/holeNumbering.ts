import { compact, maxBy, uniqBy } from 'es-toolkit';

import {
  calculateDistanceMeters,
  calculateDistanceToPolygonMeters,
  closePolygon,
  isInsidePolygon,
  type LatLng,
  measurePolygon,
  projectOntoLine,
} from '../../geometry/index.ts';
import { roundPoint } from '../coordinates.ts';
import { replaceHole } from './courseEdits.ts';
import { attachAreas, getShapeKey, listOwnedAreas, setOwnedAreas } from './holeAreaMatching.ts';
import {
  countCoveredSamples,
  GREEN_RANGE_METERS,
  measureLine,
  selectGreenCentre,
  selectNearest,
} from './shapeOwners.ts';
import type { CourseDraft, HoleDraft, UnassignedLine, UnassignedShape } from '../types.ts';
import { listUnassignedAreas, listUnassignedLines } from './unassignedShapes.ts';

const TEE_SNAP_METERS = 15;
const MAX_LINE_TO_GREEN_METERS = 40;
const MAX_LINE_TO_TEE_METERS = 60;
/** A shorter hole is played straight at the green. */
const MIN_DOGLEG_LENGTH_METERS = 230;
/** The part of a hole in which a dogleg turns, as fractions of its length. */
const DOGLEG_RANGE = { from: 0.5, to: 0.75 };
const MIN_DOGLEG_OFFSET_METERS = 20;

function findNearestPolygon(
  polygons: LatLng[][],
  point: LatLng,
  rangeMeters: number,
): LatLng[] | undefined {
  const getGapMeters = (polygon: LatLng[]): number =>
    calculateDistanceToPolygonMeters(point, polygon);
  return selectNearest(polygons, getGapMeters, rangeMeters)[0];
}

/** The unnumbered line that passes `tee` and ends at `green`, with its points in that direction. */
function findLine(
  shapes: UnassignedShape[],
  tee: LatLng,
  green: LatLng,
): { source: UnassignedLine; points: LatLng[] } | undefined {
  const candidates = listUnassignedLines(shapes)
    .flatMap((source) =>
      [source.points, [...source.points].reverse()].map((points) => ({ source, points })),
    )
    .filter(
      ({ points }) =>
        calculateDistanceMeters(points.at(-1) ?? tee, green) <= MAX_LINE_TO_GREEN_METERS,
    );
  const getOffsetMeters = ({ points }: { points: LatLng[] }): number =>
    projectOntoLine(tee, points).offsetMeters;
  return selectNearest(candidates, getOffsetMeters, MAX_LINE_TO_TEE_METERS)[0];
}

/** A line through the middle of the main fairway's turn, or null for a straight hole. */
function findDoglegLine({ tee, greenCentre, fairways }: HoleDraft): LatLng[] | null {
  if (!tee || !greenCentre) return null;
  const line = measureLine([tee, greenCentre]);
  const fairway = maxBy(fairways, ({ polygon }) => countCoveredSamples(polygon, line));
  if (!fairway || line.lengthMeters < MIN_DOGLEG_LENGTH_METERS) return null;

  const turnPoints = measureLine(closePolygon(fairway.polygon)).samples.filter((point) => {
    const fraction = projectOntoLine(point, line.points).progressMeters / line.lengthMeters;
    return fraction >= DOGLEG_RANGE.from && fraction <= DOGLEG_RANGE.to;
  });
  const bend = roundPoint(measurePolygon(turnPoints).centroid);
  const isDogleg =
    Number.isFinite(bend.lat) &&
    isInsidePolygon(bend, fairway.polygon) &&
    projectOntoLine(bend, line.points).offsetMeters >= MIN_DOGLEG_OFFSET_METERS;
  return isDogleg ? [tee, bend, greenCentre] : null;
}

function attachGreen(course: CourseDraft, hole: HoleDraft, point: LatLng): HoleDraft {
  const usedGreens = compact(course.holes.map(({ greenPolygon }) => greenPolygon));
  const freeGreens = listUnassignedAreas(course.unassignedShapes, 'green');
  const polygon = findNearestPolygon(
    [...freeGreens.map((green) => green.polygon), ...usedGreens],
    point,
    GREEN_RANGE_METERS,
  );
  if (!polygon) return hole;
  const isShared = usedGreens.includes(polygon) && isInsidePolygon(point, polygon);
  const centroid = roundPoint(measurePolygon(polygon).centroid);
  const greenCentre = selectGreenCentre({ polygon, centroid }, point, isShared);
  return greenCentre ? { ...hole, greenCentre, greenPolygon: polygon } : hole;
}

/** The middle of the unassigned tee box at `point`, or else `point`. */
function snapToTeeBox({ unassignedShapes }: CourseDraft, point: LatLng): LatLng {
  const teeBoxes = listUnassignedAreas(unassignedShapes, 'tee').map(({ polygon }) => polygon);
  const teeBox = findNearestPolygon(teeBoxes, point, TEE_SNAP_METERS);
  return teeBox && !isInsidePolygon(point, teeBox)
    ? roundPoint(measurePolygon(teeBox).centroid)
    : point;
}

/** Gives a hole whose tee and green centre were just placed the imported line and outlines there. */
export function attachUnassignedShapes(course: CourseDraft, holeNumber: number): CourseDraft {
  const placedHole = course.holes[holeNumber - 1];
  if (!placedHole?.tee || !placedHole.greenCentre || !course.unassignedShapes?.length)
    return course;

  const line = findLine(course.unassignedShapes, placedHole.tee, placedHole.greenCentre);
  const hole = {
    ...attachGreen(course, placedHole, placedHole.greenCentre),
    tee: line?.points[0] ?? snapToTeeBox(course, placedHole.tee),
    centreLine: line?.points ?? placedHole.centreLine,
    par: placedHole.par ?? line?.source.par ?? null,
    strokeIndex: placedHole.strokeIndex ?? line?.source.strokeIndex ?? null,
  };
  const unassignedShapes = course.unassignedShapes.filter((shape) =>
    shape.type === 'line' ? shape !== line?.source : shape.polygon !== hole.greenPolygon,
  );
  const placedCourse = replaceHole({ ...course, unassignedShapes }, hole);
  const straightCourse = attachAreas(placedCourse, holeNumber);
  const straightHole = straightCourse.holes[holeNumber - 1];
  const centreLine = straightHole && !hole.centreLine && findDoglegLine(straightHole);
  return centreLine
    ? attachAreas(replaceHole(placedCourse, { ...hole, centreLine }), holeNumber)
    : straightCourse;
}

function listHoleShapes(hole: HoleDraft): UnassignedShape[] {
  const { greenPolygon, centreLine } = hole;
  return compact<UnassignedShape | null>([
    greenPolygon && { type: 'green', polygon: greenPolygon, innerRings: [] },
    centreLine && { type: 'line', points: centreLine, par: null, strokeIndex: null },
    ...listOwnedAreas(hole),
  ]);
}

/** Takes a hole off the map, so that it can be placed again. Its outlines become unassigned. */
export function detachHoleShapes(course: CourseDraft, hole: HoleDraft): CourseDraft {
  const clearedCourse = replaceHole(course, {
    ...setOwnedAreas(hole, []),
    tee: null,
    teePoints: [],
    centreLine: null,
    greenCentre: null,
    greenPolygon: null,
  });
  const usedKeys = new Set(clearedCourse.holes.flatMap(listHoleShapes).map(getShapeKey));
  const freedShapes = listHoleShapes(hole).filter((shape) => !usedKeys.has(getShapeKey(shape)));
  return {
    ...clearedCourse,
    unassignedShapes: uniqBy([...(course.unassignedShapes ?? []), ...freedShapes], getShapeKey),
  };
}
