import {
  calculateBounds,
  calculateDistanceMeters,
  calculateDistanceToPolygonMeters,
  calculateLineLengthMeters,
  findPointAlongLine,
  type Hole,
  isInsideBounds,
  type LatLng,
  movePoint,
  projectOntoLine,
  roundPoint,
  type SceneryShape,
} from '@fairpace/domain';
import { randomLcg } from 'd3-random';
import { range, sortBy, uniqBy } from 'es-toolkit';

import type { RandomSource } from '../simulation/random.ts';
import { getBearingAt } from './holeShapes.ts';
import { createBlob, smoothLine } from './outlines.ts';

const SITE_MARGIN_METERS = 90;
const SITE_COUNT = 900;
/** Distances from the nearest centre line. */
const TREE_OFFSETS_METERS = { min: 37, max: 62 };
const WOOD_OFFSETS_METERS = { min: 62, max: 125 };
const WOOD_RADIUS_SHARE = 0.62;
const SHORE_METERS = 6;
const PATH_OFFSET_METERS = 33;
const PATH_STEP_METERS = 40;

interface Site {
  point: LatLng;
  /** From the nearest centre line, or less beside a lake. */
  offsetMeters: number;
}

function listLakes(holes: Hole[]): LatLng[][] {
  const lakes = holes.flatMap(({ hazards }) => hazards.filter(({ type }) => type === 'water'));
  return uniqBy(lakes, ({ polygon }) => polygon[0]?.lat).map(({ polygon }) => polygon);
}

function createSiteMeasurer(holes: Hole[]): (point: LatLng) => Site {
  const lakes = listLakes(holes).map((polygon) => ({
    polygon,
    bounds: calculateBounds(polygon, WOOD_OFFSETS_METERS.min),
  }));
  return (point) => {
    const shoreMeters = lakes
      .filter(({ bounds }) => isInsideBounds(point, bounds))
      .map(({ polygon }) => calculateDistanceToPolygonMeters(point, polygon));
    const offsetMeters = Math.min(
      ...holes.map(({ centreLine }) => projectOntoLine(point, centreLine).offsetMeters),
      ...shoreMeters.map((meters) =>
        meters < SHORE_METERS ? 0 : meters + TREE_OFFSETS_METERS.min,
      ),
    );
    return { point, offsetMeters };
  };
}

function selectSites(sites: Site[], { min, max }: { min: number; max: number }): Site[] {
  return sites.filter(({ offsetMeters }) => offsetMeters >= min && offsetMeters < max);
}

function createWoods(sites: Site[], random: RandomSource): SceneryShape[] {
  const woods: { point: LatLng; radiusMeters: number }[] = [];
  for (const { point, offsetMeters } of sortBy(sites, ['offsetMeters']).reverse()) {
    const radiusMeters = (offsetMeters - TREE_OFFSETS_METERS.min / 2) * WOOD_RADIUS_SHARE;
    const isCovered = woods.some(
      (wood) => calculateDistanceMeters(point, wood.point) < wood.radiusMeters + radiusMeters / 3,
    );
    if (!isCovered) woods.push({ point, radiusMeters });
  }
  return woods.map(({ point, radiusMeters }) => {
    const bearingDegrees = 360 * random();
    const toPoint = (x: number, y: number): LatLng =>
      movePoint(
        movePoint(point, x * radiusMeters, bearingDegrees),
        y * radiusMeters,
        bearingDegrees + 90,
      );
    return { type: 'wood', points: createBlob(toPoint, random) };
  });
}

/** Runs beside the hole, on the side with fewer hazards, and stops short of the first of them. */
function createPath({ centreLine, hazards }: Hole): SceneryShape[] {
  const isClear = (point: LatLng): boolean =>
    hazards.every(({ polygon }) => calculateDistanceToPolygonMeters(point, polygon) > SHORE_METERS);
  const [points = []] = sortBy(
    [90, -90].map((sideDegrees) => {
      const route = range(0, calculateLineLengthMeters(centreLine), PATH_STEP_METERS).map(
        (meters, index) =>
          movePoint(
            findPointAlongLine(centreLine, meters),
            index === 0 ? PATH_OFFSET_METERS / 3 : PATH_OFFSET_METERS + 3 * Math.sin(index),
            getBearingAt(centreLine, meters) + sideDegrees,
          ),
      );
      const line = smoothLine(route, 2).map(roundPoint);
      const blockedIndex = line.findIndex((point) => !isClear(point));
      return blockedIndex < 0 ? line : line.slice(0, blockedIndex);
    }),
    [({ length }) => -length],
  );
  return points.length > 1 ? [{ type: 'path', points }] : [];
}

/** Woods, trees and paths in the space between `holes`. `treeShare` is 0 on open land, and up to 1. */
export function generateScenery(holes: Hole[], treeShare: number): SceneryShape[] {
  const random = randomLcg(0.5);
  const [west, south, east, north] = calculateBounds(
    holes.flatMap(({ centreLine }) => centreLine),
    SITE_MARGIN_METERS,
  );
  const sites = range(Math.round(SITE_COUNT * treeShare))
    .map(() =>
      roundPoint({ lat: south + (north - south) * random(), lng: west + (east - west) * random() }),
    )
    .map(createSiteMeasurer(holes));
  const trees = selectSites(sites, TREE_OFFSETS_METERS).map(({ point }): SceneryShape => ({
    type: 'tree',
    points: [point],
  }));
  return [
    ...createWoods(selectSites(sites, WOOD_OFFSETS_METERS), random),
    ...trees,
    ...holes.flatMap(createPath),
  ];
}
