import { isEqual, meanBy, minBy } from 'es-toolkit';

import {
  calculateDistanceMeters,
  isInsidePolygon,
  type LatLng,
  projectOntoLine,
} from '../../geometry/index.ts';
import { roundPoint } from '../coordinates.ts';
import { getCentreLine, getGreenPolygon } from '../drafts.ts';
import type { Area, HazardType, HoleDraft } from '../types.ts';

const MAX_HOLE_OFFSET_METERS = 50;

/** Identifies one point, line or outline of a hole. Without an `index`, it is a new outline. */
export type HolePart =
  | { kind: 'tee' | 'greenCentre' | 'green' | 'centreLine' }
  | { kind: 'teePoint'; teeSetId: string }
  | { kind: 'fairway' | 'teeBox' | HazardType; index?: number };

export interface HolePartGeometry {
  part: HolePart;
  points: LatLng[];
}

/** The parts that have a position, including the default green outline and centre line. */
export function listHoleParts(hole: HoleDraft): HolePartGeometry[] {
  const createGeometries = (part: HolePart, points: LatLng[] | null): HolePartGeometry[] =>
    points ? [{ part, points }] : [];
  return [
    createGeometries({ kind: 'tee' }, hole.tee && [hole.tee]),
    ...hole.teePoints.map(({ teeSetId, point }) =>
      createGeometries({ kind: 'teePoint', teeSetId }, [point]),
    ),
    createGeometries({ kind: 'greenCentre' }, hole.greenCentre && [hole.greenCentre]),
    createGeometries({ kind: 'green' }, getGreenPolygon(hole)),
    createGeometries({ kind: 'centreLine' }, getCentreLine(hole)),
    ...hole.fairways.map(({ polygon }, index) =>
      createGeometries({ kind: 'fairway', index }, polygon),
    ),
    ...hole.hazards.map(({ type, polygon }, index) =>
      createGeometries({ kind: type, index }, polygon),
    ),
    ...hole.teeBoxes.map((polygon, index) => createGeometries({ kind: 'teeBox', index }, polygon)),
  ].flat();
}

function replaceItem<Item>(
  items: Item[],
  index: number | undefined,
  createReplacements: (item: Item | undefined) => Item[],
): Item[] {
  const start = index ?? items.length;
  return [...items.slice(0, start), ...createReplacements(items[start]), ...items.slice(start + 1)];
}

function reshapeArea(area: Area | undefined, polygon: LatLng[]): Area {
  const innerRings = (area?.innerRings ?? []).filter((ring) =>
    ring.some((point) => isInsidePolygon(point, polygon)),
  );
  return { polygon, innerRings };
}

function moveTee(hole: HoleDraft, tee: LatLng): HoleDraft {
  return {
    ...hole,
    tee,
    centreLine: hole.centreLine && [tee, ...hole.centreLine.slice(1)],
    // A marker at the same point is hidden under the tee, so it moves with it.
    teePoints: hole.teePoints.map((teePoint) =>
      isEqual(teePoint.point, hole.tee) ? { ...teePoint, point: tee } : teePoint,
    ),
  };
}

function findGreenCentre({ greenCentre }: HoleDraft, polygon: LatLng[]): LatLng {
  if (greenCentre && isInsidePolygon(greenCentre, polygon)) return greenCentre;
  return roundPoint({
    lat: meanBy(polygon, ({ lat }) => lat),
    lng: meanBy(polygon, ({ lng }) => lng),
  });
}

function orientFromTee({ tee }: HoleDraft, line: LatLng[]): LatLng[] {
  const [start, end] = [line[0], line.at(-1)];
  if (!tee || !start || !end) return line;
  const isReversed = calculateDistanceMeters(tee, end) < calculateDistanceMeters(tee, start);
  return isReversed ? [...line].reverse() : line;
}

/**
 * Sets a part to `points`, or removes it when `points` is empty. The centre line's ends follow the
 * tee and the green centre, and the green centre stays inside the green outline.
 */
export function setHolePart(hole: HoleDraft, part: HolePart, points: LatLng[]): HoleDraft {
  const [point = null] = points;
  const polygons = point ? [points] : [];
  const { centreLine } = hole;

  switch (part.kind) {
    case 'tee':
      return point ? moveTee(hole, point) : { ...hole, tee: null };
    case 'greenCentre':
      return {
        ...hole,
        greenCentre: point,
        centreLine: point && centreLine && [...centreLine.slice(0, -1), point],
      };
    case 'green':
      return point
        ? { ...hole, greenPolygon: points, greenCentre: findGreenCentre(hole, points) }
        : { ...hole, greenPolygon: null };
    case 'centreLine':
      return { ...hole, centreLine: point && orientFromTee(hole, points) };
    case 'teePoint': {
      const { teeSetId } = part;
      const index = hole.teePoints.findIndex((teePoint) => teePoint.teeSetId === teeSetId);
      const teePoints = replaceItem(hole.teePoints, index < 0 ? undefined : index, () =>
        point ? [{ teeSetId, point }] : [],
      );
      return { ...hole, teePoints };
    }
    case 'teeBox':
      return { ...hole, teeBoxes: replaceItem(hole.teeBoxes, part.index, () => polygons) };
    case 'fairway': {
      const fairways = replaceItem(hole.fairways, part.index, (fairway) =>
        polygons.map((polygon) => reshapeArea(fairway, polygon)),
      );
      return { ...hole, fairways };
    }
    case 'bunker':
    case 'water': {
      const type = part.kind;
      const hazards = replaceItem(hole.hazards, part.index, (hazard) =>
        polygons.map((polygon) => ({ ...reshapeArea(hazard, polygon), type })),
      );
      return { ...hole, hazards };
    }
  }
}

/** The first of the two required points that the hole lacks. */
export function findMissingPoint({ tee, greenCentre }: HoleDraft): HolePart | null {
  if (!tee) return { kind: 'tee' };
  return greenCentre ? null : { kind: 'greenCentre' };
}

/** The first hole from `startNumber` on that lacks a required point. The order wraps. */
export function findUnplacedHole(holes: HoleDraft[], startNumber = 1): HoleDraft | undefined {
  const unplacedHoles = holes.filter(findMissingPoint);
  return unplacedHoles.find(({ number }) => number >= startNumber) ?? unplacedHoles[0];
}

/** The hole with the nearest centre line, if `point` is on or beside one. */
export function findHoleAtPoint(holes: HoleDraft[], point: LatLng): HoleDraft | undefined {
  const getOffsetMeters = (hole: HoleDraft): number => {
    const centreLine = getCentreLine(hole);
    return centreLine ? projectOntoLine(point, centreLine).offsetMeters : Infinity;
  };
  return minBy(
    holes.filter((hole) => getOffsetMeters(hole) <= MAX_HOLE_OFFSET_METERS),
    getOffsetMeters,
  );
}
