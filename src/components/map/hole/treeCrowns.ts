import {
  calculateBounds,
  type Hole,
  isInsideBounds,
  isInsidePolygon,
  type LatLng,
  movePoint,
  projectOntoLine,
  type SceneryShape,
} from '@fairpace/domain';
import { range, sortBy } from 'es-toolkit';

import type { MapLayer } from '@/services/map/types';

import { mixColors } from '../colors';
import { createLayer, type Palette } from '../layers/courseLayers';
import { listSceneryPoints } from '../layers/sceneryLayers';

const MAX_OFFSET_METERS = 130;
/** Each crown is a native view on the phone. Past the nearest ones, a wood is a plain area. */
const MAX_CROWN_COUNT = 260;
const WOOD_SPACING_DEGREES = 0.000105;
const CROWN_RADII_METERS = { min: 4.5, spread: 3 };
const CROWN_VERTEX_COUNT = 32;
const CROWN_LOBE_COUNT = 8;
const CROWN_LOBE_DEPTH = 0.13;
/** How much of the tree's colour each shade keeps; the rest is the wood's. Darkest first. */
const SHADE_WEIGHTS = [0.45, 0.75, 1];

/** From 0 to 1, and the same for the same point, so that a tree looks alike on every hole. */
function hashPoint({ lat, lng }: LatLng, seed: number): number {
  return Math.abs(Math.sin((lat * 129_898 + lng * 782_330 + seed) * 43.758) * 10_000) % 1;
}

function createCrown(centre: LatLng): LatLng[] {
  const radiusMeters = CROWN_RADII_METERS.min + CROWN_RADII_METERS.spread * hashPoint(centre, 1);
  const rotationDegrees = 360 * hashPoint(centre, 2);
  return range(CROWN_VERTEX_COUNT).map((index) => {
    const turn = index / CROWN_VERTEX_COUNT;
    const lobe = CROWN_LOBE_DEPTH * (Math.abs(Math.sin(Math.PI * CROWN_LOBE_COUNT * turn)) - 0.6);
    return movePoint(centre, radiusMeters * (1 + lobe), rotationDegrees + 360 * turn);
  });
}

/** The points of a jittered grid that lie in a wood near `hole`. */
function listWoodPositions(hole: Hole, scenery: readonly SceneryShape[]): LatLng[] {
  const createContainmentTest = (type: 'wood' | 'clearing'): ((point: LatLng) => boolean) => {
    const areas = listSceneryPoints(scenery, type)
      .filter(({ length }) => length > 2)
      .map((polygon) => ({ polygon, bounds: calculateBounds(polygon) }));
    return (point) =>
      areas.some(
        ({ polygon, bounds }) => isInsideBounds(point, bounds) && isInsidePolygon(point, polygon),
      );
  };
  const [isInWood, isInClearing] = [
    createContainmentTest('wood'),
    createContainmentTest('clearing'),
  ];
  const [west, south, east, north] = calculateBounds(hole.centreLine, MAX_OFFSET_METERS);
  const lngStep = WOOD_SPACING_DEGREES / Math.cos((south * Math.PI) / 180);
  const listSteps = (from: number, to: number, step: number): number[] =>
    range(Math.ceil((to - from) / step)).map((index) => from + index * step);
  return listSteps(south, north, WOOD_SPACING_DEGREES)
    .flatMap((lat) => listSteps(west, east, lngStep).map((lng) => ({ lat, lng })))
    .map((point) => ({
      lat: point.lat + 0.7 * WOOD_SPACING_DEGREES * hashPoint(point, 3),
      lng: point.lng + 0.7 * lngStep * hashPoint(point, 4),
    }))
    .filter((point) => isInWood(point) && !isInClearing(point));
}

/** The mapped trees around `hole`, and crowns that give the nearest woods their texture. */
export function buildCrownLayers(
  hole: Hole,
  scenery: readonly SceneryShape[],
  palette: Palette,
): MapLayer[] {
  const trees = [...listSceneryPoints(scenery, 'tree').flat(), ...listWoodPositions(hole, scenery)]
    .map((point) => ({ point, offsetMeters: projectOntoLine(point, hole.centreLine).offsetMeters }))
    .filter(({ offsetMeters }) => offsetMeters <= MAX_OFFSET_METERS);
  const centres = sortBy(trees, ['offsetMeters'])
    .slice(0, MAX_CROWN_COUNT)
    .map(({ point }) => point);

  return SHADE_WEIGHTS.map((weight, index) =>
    createLayer(
      `crowns-${index}`,
      centres
        .filter((centre) => Math.floor(hashPoint(centre, 5) * SHADE_WEIGHTS.length) === index)
        .map(createCrown),
      mixColors(palette.tree, palette.wood, weight),
      { color: palette.wood, width: 0.75 },
    ),
  );
}
