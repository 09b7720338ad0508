import {
  type Area,
  type Bounds,
  calculateBounds,
  calculateLineLengthMeters,
  findPointAlongLine,
  isInsideBounds,
  isValidLatLng,
  type LatLng,
  listRings,
  MAX_SCENERY_SHAPES,
  roundPoint,
  type SceneryShape,
  toLatLng,
  toLngLatTuple,
} from '@fairpace/domain';
import { bboxClip } from '@turf/bbox-clip';
import { flatten, range, sortBy } from 'es-toolkit';

import { assembleAreas } from './geometry/assembleRings.ts';
import { cleanArea, clipArea, simplifyLine } from './geometry/cleanGeometry.ts';
import type { SceneryFeature, SceneryKind } from './mapFeatures.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

/** About half the width of a phone's view of a long hole. */
const SCENERY_MARGIN_METERS = 150;
const TOLERANCE_METERS = 1;
const TREE_SPACING_METERS = 8;
const MAX_TREES_PER_ROW = 200;
/** About 200 kB of JSON, which each golfer's phone downloads and stores. */
const MAX_POINT_COUNT = 5000;

function createWoods(area: Area, bounds: Bounds): SceneryShape[] {
  const wood = cleanArea(clipArea(area, bounds), TOLERANCE_METERS);
  if (!wood) return [];
  return listRings(wood).map((points, index) => ({
    type: index === 0 ? 'wood' : 'clearing',
    points,
  }));
}

function clipLine(line: LatLng[], bounds: Bounds): LatLng[][] {
  const { geometry } = bboxClip(
    { type: 'LineString', coordinates: line.map(toLngLatTuple) },
    bounds,
  );
  const parts = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return (parts as number[][][])
    .map((part) => part.map(toLatLng))
    .filter((part) => part.length > 1);
}

function listRowPositions(row: LatLng[]): LatLng[] {
  const lengthMeters = Math.min(
    calculateLineLengthMeters(row),
    MAX_TREES_PER_ROW * TREE_SPACING_METERS,
  );
  return range(0, lengthMeters, TREE_SPACING_METERS).map((meters) =>
    findPointAlongLine(row, meters),
  );
}

function createLines(type: 'path' | 'stream', lines: LatLng[][], bounds: Bounds): SceneryShape[] {
  return lines
    .flatMap((line) => clipLine(line, bounds))
    .map((line) => ({ type, points: simplifyLine(line, TOLERANCE_METERS / 2) }));
}

const SHAPE_FACTORIES: Record<
  SceneryKind,
  (feature: SceneryFeature, bounds: Bounds) => SceneryShape[]
> = {
  wood: ({ areas, lines }, bounds) =>
    [...areas, ...assembleAreas(lines, [])].flatMap((area) => createWoods(area, bounds)),
  tree: ({ point, lines }, bounds) =>
    (point ? [point] : lines.flatMap((line) => clipLine(line, bounds)).flatMap(listRowPositions))
      .filter((position) => isInsideBounds(position, bounds))
      .map((position) => ({ type: 'tree', points: [roundPoint(position)] })),
  // Some converters turn a path that returns to its start into a polygon.
  path: ({ lines, areas }, bounds) =>
    createLines('path', [...lines, ...areas.map(({ polygon }) => polygon)], bounds),
  stream: ({ lines }, bounds) => createLines('stream', lines, bounds),
};

function listPoints({ point, lines, areas }: SceneryFeature): LatLng[] {
  return flatten([point ? [point] : [], ...lines, ...areas.flatMap(listRings)]);
}

/** Keeps the shapes nearest to play when a file holds more than a phone should draw. */
function limitScenery(shapes: SceneryShape[], playPoints: LatLng[]): SceneryShape[] {
  const getGap = ({ points: [point] }: SceneryShape): number =>
    Math.min(
      ...playPoints.map(({ lat, lng }) =>
        point ? Math.hypot(lat - point.lat, lng - point.lng) : Infinity,
      ),
    );
  // A wood without its clearings would cover them, so both come first.
  const getRank = (shape: SceneryShape): number =>
    shape.type === 'wood' || shape.type === 'clearing' ? 0 : getGap(shape);
  let pointCount = 0;
  const ranked = sortBy(
    shapes.map((shape) => ({ shape, rank: getRank(shape) })),
    ['rank'],
  );
  const keptShapes = new Set(
    ranked
      .map(({ shape }) => shape)
      .filter(({ points }) => (pointCount += points.length) <= MAX_POINT_COUNT)
      .slice(0, MAX_SCENERY_SHAPES),
  );
  return shapes.filter((shape) => keptShapes.has(shape));
}

/** Scenery is decoration, so a feature that cannot be used is dropped without a warning. */
export class SceneryIndex {
  private readonly index: SpatialIndex<SceneryFeature>;

  constructor(features: SceneryFeature[]) {
    const usableFeatures = features.filter((feature) => {
      const points = listPoints(feature);
      return points.length > 0 && points.every(isValidLatLng);
    });
    this.index = new SpatialIndex(usableFeatures, (feature) =>
      calculateBounds(listPoints(feature)),
    );
  }

  /** The scenery around `playPoints`, cut off at its margin. */
  findScenery(playPoints: LatLng[]): SceneryShape[] {
    const bounds = calculateBounds(playPoints, SCENERY_MARGIN_METERS);
    const shapes = this.index
      .searchItems(bounds)
      .flatMap((feature) => SHAPE_FACTORIES[feature.kind](feature, bounds));
    return limitScenery(shapes, playPoints);
  }
}
