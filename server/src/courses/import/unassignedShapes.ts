import {
  calculateBounds,
  isInsideBounds,
  isInsidePolygon,
  type LatLng,
  MAX_UNASSIGNED_SHAPES,
  type UnassignedShape,
} from '@fairpace/domain';
import { groupBy, minBy, sortBy } from 'es-toolkit';

import { parsePar, parseStrokeIndex } from './holeTags.ts';
import type { Tags } from './mapFeatures.ts';
import type { MatchedHole } from './matchShapes.ts';
import type { Shape } from './shapes.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

/** Longer than any walk from one green to the next. */
const LINK_RANGE_METERS = 600;
/** Reaches the tee of a hole from its green. */
const SITE_MARGIN_METERS = 500;

/** An unassigned shape, with the evidence of which course it belongs to. */
export interface LocatedShape {
  shape: UnassignedShape;
  position: LatLng;
  /** The tags of the smallest leisure=golf_course area around it. */
  boundary: Tags | undefined;
}

/** The lines without a number, and the outlines that no numbered hole has taken. */
export function listUnassignedShapes(holes: MatchedHole[], shapes: Shape[]): LocatedShape[] {
  const usedShapes = new Set(
    holes.flatMap(({ numbers, green, shapes: owned }) =>
      numbers.length > 0 ? [green, ...owned] : [],
    ),
  );
  const boundaryIndex = new SpatialIndex(
    shapes.filter(({ kind }) => kind === 'boundary'),
    ({ area }) => calculateBounds(area.polygon),
  );
  function locateShape(shape: UnassignedShape, position: LatLng): LocatedShape {
    const boundaries = boundaryIndex
      .findItems(calculateBounds([position]))
      .filter(({ area }) => isInsidePolygon(position, area.polygon));
    return { shape, position, boundary: minBy(boundaries, ({ size }) => size)?.tags };
  }

  const lines = holes
    .filter(({ numbers }) => numbers.length === 0)
    .map(({ points, tags, end }) =>
      locateShape(
        { type: 'line', points, par: parsePar(tags, 0), strokeIndex: parseStrokeIndex(tags, 0) },
        end,
      ),
    );
  const areas = shapes.flatMap((shape) =>
    usedShapes.has(shape) || shape.kind === 'boundary' || shape.kind === 'hole'
      ? []
      : locateShape({ type: shape.kind, ...shape.area }, shape.centroid),
  );
  return [...lines, ...areas];
}

/** How many holes `shapes` stand for. */
export function estimateHoleCount(shapes: LocatedShape[]): number {
  const countType = (type: UnassignedShape['type']): number =>
    shapes.filter(({ shape }) => shape.type === type).length;
  return countType('line') || countType('green') || countType('fairway') || countType('tee');
}

function listConnectedGroups(shapes: LocatedShape[]): LocatedShape[][] {
  const index = new SpatialIndex(shapes, ({ position }) => calculateBounds([position]));
  const unvisitedShapes = new Set(shapes);
  return shapes.flatMap((firstShape) => {
    if (!unvisitedShapes.delete(firstShape)) return [];
    const group = [firstShape];
    for (const { position } of group) {
      const neighbours = index.findItems(calculateBounds([position], LINK_RANGE_METERS));
      group.push(...neighbours.filter((neighbour) => unvisitedShapes.delete(neighbour)));
    }
    return [group];
  });
}

/** Groups the greens and lines, or failing those the tees and fairways, by boundary and distance. */
export function groupSites(shapes: LocatedShape[]): LocatedShape[][] {
  const selectTypes = (...types: UnassignedShape['type'][]): LocatedShape[] =>
    shapes.filter(({ shape }) => types.includes(shape.type));
  const holeEnds = selectTypes('green', 'line');
  const anchors = holeEnds.length > 0 ? holeEnds : selectTypes('tee', 'fairway');
  return listConnectedGroups(anchors).flatMap((group) => {
    const [largest = [], ...others] = sortBy(
      Object.values(groupBy(group, ({ boundary }) => JSON.stringify(boundary?.name ?? null))),
      [({ length }) => -length],
    );
    // A boundary that is drawn loosely leaves a few of its greens outside.
    const strays = others.filter(([first]) => !first?.boundary?.name).flat();
    return [[...largest, ...strays], ...others.filter(([first]) => first?.boundary?.name)];
  });
}

/** The shapes around `points`, except those inside the boundary of another course. */
export function selectSiteShapes(
  shapes: LocatedShape[],
  points: LatLng[],
  boundaryNames: (string | undefined)[],
): LocatedShape[] {
  const bounds = calculateBounds(points, SITE_MARGIN_METERS);
  const isOwnBoundary = (name: string | undefined): boolean =>
    !name || boundaryNames.includes(name) || !boundaryNames.some(Boolean);
  return shapes
    .filter(
      ({ position, boundary }) => isInsideBounds(position, bounds) && isOwnBoundary(boundary?.name),
    )
    .slice(0, MAX_UNASSIGNED_SHAPES);
}

/** The members of `sites` that continue the course at `points`, within its boundary. */
export function listAdjoiningSites(
  sites: LocatedShape[][],
  points: LatLng[],
  boundaryNames: (string | undefined)[],
): LocatedShape[] {
  return sites
    .filter((site) => selectSiteShapes(site, points, boundaryNames).length > 0)
    .flat()
    .filter(({ boundary }) => boundaryNames.includes(boundary?.name));
}
