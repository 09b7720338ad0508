import {
  createCirclePolygon,
  type LatLng,
  type SceneryShape,
  type SceneryType,
} from '@fairpace/domain';
import { clamp, uniqBy } from 'es-toolkit';

import type { MapLayer, MapLine } from '@/services/map/types';

import { createLayer, type Palette } from './courseLayers';

const TREE_RADIUS_METERS = 5;
const TREE_VERTEX_COUNT = 8;
const LINE_WIDTHS_METERS = { path: 2.2, stream: 3 };
const MIN_LINE_WIDTH = 1.2;
const MAX_LINE_WIDTH = 9;

export function listSceneryPoints(scenery: readonly SceneryShape[], type: SceneryType): LatLng[][] {
  return scenery.filter((shape) => shape.type === type).map(({ points }) => points);
}

/**
 * Inserts the woods, and `treeLayers`, between the first cut and the rest of `layers`. A wood with
 * a clearing goes below everything, because the clearing can hold whole holes.
 */
export function addSceneryLayers(
  layers: readonly MapLayer[],
  scenery: readonly SceneryShape[],
  treeLayers: MapLayer[],
  palette: Palette,
  groundColor: string,
): MapLayer[] {
  const selectWoods = (hasClearing: boolean): LatLng[][] =>
    scenery
      .filter(
        ({ type }, index) =>
          type === 'wood' && (scenery[index + 1]?.type === 'clearing') === hasClearing,
      )
      .map(({ points }) => points);
  const isFirstCut = ({ id }: MapLayer): boolean => id.endsWith('first-cut');
  return [
    createLayer('open-woods', selectWoods(true), palette.wood),
    createLayer('clearings', listSceneryPoints(scenery, 'clearing'), groundColor),
    ...layers.filter(isFirstCut),
    createLayer('woods', selectWoods(false), palette.wood),
    ...treeLayers,
    ...layers.filter((layer) => !isFirstCut(layer)),
  ].filter(({ polygons }) => polygons.length > 0);
}

/** Each tree as a plain disc, for the scale of a whole course. */
export function buildTreeLayer(scenery: readonly SceneryShape[], palette: Palette): MapLayer {
  const discs = listSceneryPoints(scenery, 'tree')
    .flat()
    .map((point) => createCirclePolygon(point, TREE_RADIUS_METERS, TREE_VERTEX_COUNT));
  return createLayer('trees', discs, palette.tree);
}

/** Streams, then the paths that bridge them, at their real width where that is visible. */
export function buildSceneryLines(
  scenery: readonly SceneryShape[],
  palette: Palette,
  metersPerPoint: number,
): MapLine[] {
  return (['stream', 'path'] as const).flatMap((type) =>
    // Courses that share a nine repeat its scenery.
    uniqBy(listSceneryPoints(scenery, type), (points) => JSON.stringify(points.slice(0, 2)))
      .filter((points) => points.length > 1)
      .map((points, index) => ({
        id: `${type}-${index}`,
        points,
        color: type === 'path' ? palette.path : palette.water,
        width: clamp(LINE_WIDTHS_METERS[type] / metersPerPoint, MIN_LINE_WIDTH, MAX_LINE_WIDTH),
        isDashed: false,
      })),
  );
}
