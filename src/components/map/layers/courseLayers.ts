import {
  getCentreLine,
  getGreenPolygon,
  type Area,
  type HoleDraft,
  type LatLng,
} from '@fairpace/domain';
import { compact, partition, uniqBy } from 'es-toolkit';

import type { MapLayer, MapLine } from '@/services/map/types';
import type { MapColors } from '@/theme';

import { setOpacity } from '../colors';
import { listTeeBoxes } from './holeGeometry';
import { bufferLine, bufferPolygon, roundBends } from './outlines';

export type Palette = Omit<MapColors['course'], 'ground'>;

const FIRST_CUT_HALF_WIDTH_METERS = 38;
const FRINGE_METERS = 2.5;
const MIN_VERTEX_COUNT = 3;

/** Holes share lakes, fairways and double greens; each is drawn once. */
export function createLayer(
  id: string,
  polygons: LatLng[][],
  fillColor: string,
  stroke?: MapLayer['stroke'],
): MapLayer {
  const drawablePolygons = polygons.filter(({ length }) => length >= MIN_VERTEX_COUNT);
  return {
    id,
    polygons: uniqBy(drawablePolygons, (polygon) =>
      JSON.stringify([polygon.length, polygon.slice(0, MIN_VERTEX_COUNT)]),
    ),
    fillColor,
    stroke,
  };
}

const listOuterRings = (areas: Area[]): LatLng[][] => areas.map(({ polygon }) => polygon);
const listInnerRings = (areas: Area[]): LatLng[][] => areas.flatMap(({ innerRings }) => innerRings);

/** The illustration of `holes`, in paint order. Parts that a draft lacks are left out. */
export function buildCourseLayers(holes: readonly HoleDraft[], palette: Palette): MapLayer[] {
  const fairways = holes.flatMap((hole) => hole.fairways);
  const greens = compact(holes.map(getGreenPolygon));
  const [waters, bunkers] = partition(
    holes.flatMap((hole) => hole.hazards),
    ({ type }) => type === 'water',
  );
  // Water goes above the fairway that it crosses, unless it has an island that can hold a fairway.
  const [islandWaters, openWaters] = partition(waters, ({ innerRings }) => innerRings.length > 0);
  const firstCuts = holes.map((hole) =>
    bufferLine(roundBends(getCentreLine(hole) ?? []), FIRST_CUT_HALF_WIDTH_METERS),
  );
  const shore = { color: palette.waterEdge, width: 1.5 };

  return [
    createLayer('first-cut', firstCuts, palette.firstCut),
    createLayer('island-water', listOuterRings(islandWaters), palette.water, shore),
    createLayer('water-islands', listInnerRings(islandWaters), palette.firstCut, shore),
    createLayer('fairways', listOuterRings(fairways), palette.fairway),
    createLayer('fairway-islands', listInnerRings(fairways), palette.firstCut),
    createLayer('open-water', listOuterRings(openWaters), palette.water, shore),
    createLayer(
      'fringes',
      greens.map((green) => bufferPolygon(green, FRINGE_METERS)),
      palette.fringe,
    ),
    createLayer('bunkers', listOuterRings(bunkers), palette.sand),
    createLayer('bunker-islands', listInnerRings(bunkers), palette.firstCut),
    createLayer('tee-boxes', holes.flatMap(listTeeBoxes), palette.tee),
    createLayer('greens', greens, palette.green),
  ].filter(({ polygons }) => polygons.length > 0);
}

/** The mapped shapes of `layers` as outlines, to draw over imagery. */
export function toOutlineLayers(layers: readonly MapLayer[]): MapLayer[] {
  return layers
    .filter(({ id }) => id !== 'first-cut' && id !== 'fringes')
    .map((layer) => ({
      ...layer,
      fillColor: setOpacity(layer.fillColor, 0.12),
      stroke: { color: layer.fillColor, width: 1.5 },
    }));
}

export function buildCentreLines(holes: readonly HoleDraft[], palette: Palette): MapLine[] {
  const color = setOpacity(palette.line, 0.6);
  return holes
    .map((hole, index) => ({
      id: `centre-line-${index}`,
      points: getCentreLine(hole) ?? [],
      color,
      width: 1.2,
      isDashed: true,
    }))
    .filter(({ points }) => points.length > 1);
}
