import { isNotNil, range } from 'es-toolkit';

import { createCirclePolygon, type LatLng } from '../geometry/index.ts';
import { getHoleLabel } from './nines.ts';
import type { CompleteCourse, CourseDraft, Hole, HoleDraft } from './types.ts';

const DEFAULT_TEE_INTERVAL_MINUTES = 10;
const DEFAULT_GREEN_RADIUS_METERS = 14;
const PAR_3_TIME_MINUTES = 11;
const MINUTES_PER_EXTRA_STROKE = 3;

/** 11, 14 and 17 minutes for par 3, 4 and 5. */
export function getDefaultParTimeMin(par: number): number {
  return PAR_3_TIME_MINUTES + (par - 3) * MINUTES_PER_EXTRA_STROKE;
}

export function createHoleDraft(number: number): HoleDraft {
  return {
    number,
    par: null,
    strokeIndex: null,
    parTimeMin: null,
    tee: null,
    teePoints: [],
    teeBoxes: [],
    centreLine: null,
    greenCentre: null,
    greenPolygon: null,
    fairways: [],
    hazards: [],
  };
}

/** Returns holes 1 to `holeCount`, with an empty draft for each number that `holes` lacks. */
export function fillHoleDrafts(holes: readonly HoleDraft[], holeCount: number): HoleDraft[] {
  return range(1, holeCount + 1).map(
    (number) => holes.find((hole) => hole.number === number) ?? createHoleDraft(number),
  );
}

export function createCourseDraft(
  values: Pick<CourseDraft, 'name' | 'timeZone' | 'holeCount'> & Partial<CourseDraft>,
): CourseDraft {
  return {
    town: '',
    centre: null,
    teeIntervalMin: DEFAULT_TEE_INTERVAL_MINUTES,
    teeSets: [{ id: 'white', name: 'White', colour: 'white', courseRating: null, slope: null }],
    halfwayBreak: null,
    proShopPhone: null,
    attribution: null,
    scenery: [],
    unassignedShapes: [],
    ...values,
    holes: fillHoleDrafts(values.holes ?? [], values.holeCount),
  };
}

export function getParTimeMin({ par, parTimeMin }: HoleDraft): number | null {
  return parTimeMin ?? (par === null ? null : getDefaultParTimeMin(par));
}

export function getCentreLine({ centreLine, tee, greenCentre }: HoleDraft): LatLng[] | null {
  return centreLine ?? (tee && greenCentre && [tee, greenCentre]);
}

export function getGreenPolygon({ greenPolygon, greenCentre }: HoleDraft): LatLng[] | null {
  return (
    greenPolygon ?? (greenCentre && createCirclePolygon(greenCentre, DEFAULT_GREEN_RADIUS_METERS))
  );
}

/**
 * Applies the default par time, centre line and green outline. Defaults are not stored, so they
 * follow later edits. Returns null while a value without a default is missing. The hole's number
 * is its id and label, until `completeCourse` replaces them.
 */
export function completeHole(draft: HoleDraft): Hole | null {
  const { par, strokeIndex, tee, greenCentre } = draft;
  const parTimeMin = getParTimeMin(draft);
  const centreLine = getCentreLine(draft);
  const greenPolygon = getGreenPolygon(draft);
  if (!par || !strokeIndex || !parTimeMin) return null;
  if (!tee || !greenCentre || !centreLine || !greenPolygon) return null;
  const values = { par, strokeIndex, parTimeMin, tee, centreLine, greenCentre, greenPolygon };
  return { ...draft, ...values, id: String(draft.number), label: String(draft.number) };
}

/**
 * The centre defaults to the first tee. Returns null while a hole is incomplete. `holeIds` are the
 * physical ids of a stored course's holes, in order.
 */
export function completeCourse(
  draft: CourseDraft,
  holeIds: readonly string[] = [],
): CompleteCourse | null {
  const holes = draft.holes
    .map(completeHole)
    .filter(isNotNil)
    .map((hole) => ({
      ...hole,
      id: holeIds[hole.number - 1] ?? hole.id,
      label: getHoleLabel(draft, hole.number),
    }));
  const centre = draft.centre ?? holes[0]?.tee;
  return centre && holes.length === draft.holeCount ? { ...draft, centre, holes } : null;
}
