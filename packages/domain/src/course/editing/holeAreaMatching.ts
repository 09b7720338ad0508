import { isEqual, uniqBy } from 'es-toolkit';

import { measurePolygon } from '../../geometry/index.ts';
import { getCentreLine } from '../drafts.ts';
import { measureLine, OWNER_SELECTORS, type OwnedAreaType } from './shapeOwners.ts';
import type { Area, CourseDraft, Hazard, HoleDraft, UnassignedShape } from '../types.ts';
import { listUnassignedAreas } from './unassignedShapes.ts';

interface OwnedArea extends Area {
  type: OwnedAreaType;
}

/** The tee boxes, fairways and hazards of `hole`. */
export function listOwnedAreas({ teeBoxes, fairways, hazards }: HoleDraft): OwnedArea[] {
  return [
    ...teeBoxes.map((polygon): OwnedArea => ({ type: 'tee', polygon, innerRings: [] })),
    ...fairways.map((fairway): OwnedArea => ({ ...fairway, type: 'fairway' })),
    ...hazards,
  ];
}

export function setOwnedAreas(hole: HoleDraft, areas: OwnedArea[]): HoleDraft {
  return {
    ...hole,
    teeBoxes: areas.filter(({ type }) => type === 'tee').map(({ polygon }) => polygon),
    fairways: areas
      .filter(({ type }) => type === 'fairway')
      .map(({ polygon, innerRings }) => ({ polygon, innerRings })),
    hazards: areas.filter(
      (area): area is Hazard => area.type === 'bunker' || area.type === 'water',
    ),
  };
}

/** Equal for the copies of an outline that several holes share. */
export function getShapeKey(shape: UnassignedShape): string {
  return JSON.stringify([shape.type, shape.type === 'line' ? shape.points : shape.polygon]);
}

/**
 * Gives hole `holeNumber` the outlines that belong to it. An earlier hole that took one of them
 * while this hole was unknown loses it, so the result does not depend on the order of numbering.
 */
export function attachAreas(course: CourseDraft, holeNumber: number): CourseDraft {
  const lines = course.holes.flatMap((hole) => {
    const points = getCentreLine(hole);
    return points ? { ...measureLine(points), number: hole.number } : [];
  });
  const ownLines = lines.filter(({ number }) => number === holeNumber);
  const candidates = uniqBy(
    [
      ...listUnassignedAreas(course.unassignedShapes).filter(
        (area): area is OwnedArea => area.type !== 'green',
      ),
      ...course.holes.flatMap(listOwnedAreas),
    ],
    getShapeKey,
  );
  const matches = candidates.flatMap((area) => {
    const outline = { polygon: area.polygon, centroid: measurePolygon(area.polygon).centroid };
    const selectOwners = OWNER_SELECTORS[area.type];
    // Most outlines are out of this hole's range, which saves comparing all holes.
    if (selectOwners(outline, ownLines).length === 0) return [];
    const ownerNumbers = selectOwners(outline, lines).map(({ number }) => number);
    return ownerNumbers.includes(holeNumber) ? { area, ownerNumbers } : [];
  });

  const holes = course.holes.map((hole) => {
    const keptAreas = listOwnedAreas(hole).filter((area) =>
      matches.every(
        (match) => !isEqual(match.area, area) || match.ownerNumbers.includes(hole.number),
      ),
    );
    const addedAreas = hole.number === holeNumber ? matches.map(({ area }) => area) : [];
    return setOwnedAreas(hole, uniqBy([...keptAreas, ...addedAreas], getShapeKey));
  });
  const attachedKeys = new Set(matches.map(({ area }) => getShapeKey(area)));
  const unassignedShapes = course.unassignedShapes?.filter(
    (shape) => !attachedKeys.has(getShapeKey(shape)),
  );
  return { ...course, holes, unassignedShapes };
}
