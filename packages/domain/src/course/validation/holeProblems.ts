import { compact } from 'es-toolkit';

import { calculateDistanceMeters, isInsidePolygon, type LatLng } from '../../geometry/index.ts';
import { MAX_POLYGON_VERTICES } from '../../limits.ts';
import { listRings } from '../areas.ts';
import { findLocationProblem } from '../coordinates.ts';
import { findSelfCrossing } from './selfCrossing.ts';
import type { CourseProblem, HoleDraft } from '../types.ts';

export const MIN_HOLE_LENGTH_METERS = 10;
export const MAX_HOLE_LENGTH_METERS = 1000;
const MAX_LINE_TO_TEE_METERS = 120;
const MAX_LINE_TO_GREEN_METERS = 60;

const REQUIRED_FIELDS = ['par', 'strokeIndex', 'tee', 'greenCentre'] as const;
const POLYGON_FIELDS = ['greenPolygon', 'teeBoxes', 'fairways', 'hazards'] as const;
const GEOMETRY_FIELDS = [
  'tee',
  'teePoints',
  'greenCentre',
  'centreLine',
  ...POLYGON_FIELDS,
] as const;
type GeometryField = (typeof GEOMETRY_FIELDS)[number];

const SUBJECTS = {
  par: 'The par',
  strokeIndex: 'The stroke index',
  tee: 'The tee',
  teePoints: "A tee set's marker",
  teeBoxes: 'A tee box',
  centreLine: 'The centre line',
  greenCentre: 'The green centre',
  greenPolygon: 'The green outline',
  fairways: 'A fairway outline',
  hazards: 'A hazard outline',
};

type HoleProblem = Omit<CourseProblem, 'holeNumber'>;

function getVertexLists(hole: HoleDraft): Record<GeometryField, LatLng[][]> {
  return {
    tee: [compact([hole.tee])],
    teePoints: [hole.teePoints.map(({ point }) => point)],
    teeBoxes: hole.teeBoxes,
    centreLine: compact([hole.centreLine]),
    greenCentre: [compact([hole.greenCentre])],
    greenPolygon: compact([hole.greenPolygon]),
    fairways: hole.fairways.flatMap(listRings),
    hazards: hole.hazards.flatMap(listRings),
  };
}

function findGeometryProblem(
  field: GeometryField,
  vertexLists: LatLng[][],
  courseLocation: LatLng | null,
): HoleProblem | null {
  const subject = SUBJECTS[field];
  if (vertexLists.some((vertices) => vertices.length > MAX_POLYGON_VERTICES)) {
    const message = `${subject} has more than ${MAX_POLYGON_VERTICES} points`;
    return { code: 'too_many_vertices', field, message };
  }
  const locationProblem = findLocationProblem(subject, vertexLists.flat(), courseLocation);
  if (locationProblem) return { ...locationProblem, field };

  const isPolygon = POLYGON_FIELDS.some((polygonField) => polygonField === field);
  return isPolygon && vertexLists.some(findSelfCrossing)
    ? { code: 'self_crossing_polygon', field, message: `${subject} crosses itself` }
    : null;
}

/** Checks that the tee, centre line and green fit together. */
function findLayoutProblem(hole: HoleDraft): HoleProblem | null {
  const { tee, greenCentre, greenPolygon, centreLine } = hole;
  if (greenCentre && greenPolygon && !isInsidePolygon(greenCentre, greenPolygon)) {
    const message = 'The green centre is outside the green outline';
    return { code: 'green_centre_outside', field: 'greenCentre', message };
  }
  if (!tee || !greenCentre) return null;

  const lengthMeters = Math.round(calculateDistanceMeters(tee, greenCentre));
  if (lengthMeters < MIN_HOLE_LENGTH_METERS || lengthMeters > MAX_HOLE_LENGTH_METERS) {
    const message = `The tee is ${lengthMeters} m from the green. Check both positions`;
    return { code: 'implausible_length', field: 'tee', message };
  }
  if (
    calculateDistanceMeters(centreLine?.[0] ?? tee, tee) > MAX_LINE_TO_TEE_METERS ||
    calculateDistanceMeters(centreLine?.at(-1) ?? greenCentre, greenCentre) >
      MAX_LINE_TO_GREEN_METERS
  ) {
    const message = 'The centre line must run from the tee to the green';
    return { code: 'detached_centre_line', field: 'centreLine', message };
  }
  return null;
}

export function listHoleProblems(hole: HoleDraft, courseLocation: LatLng | null): CourseProblem[] {
  const missingValues = REQUIRED_FIELDS.filter((field) => hole[field] === null).map(
    (field): HoleProblem => ({
      code: 'missing_value',
      field,
      message: `${SUBJECTS[field]} is missing`,
    }),
  );
  const vertexLists = getVertexLists(hole);
  const geometryProblems = compact(
    GEOMETRY_FIELDS.map((field) => findGeometryProblem(field, vertexLists[field], courseLocation)),
  );
  // A misplaced point also breaks the layout; only its cause is reported.
  const layoutProblem = geometryProblems.length === 0 && findLayoutProblem(hole);
  return compact([...missingValues, ...geometryProblems, layoutProblem]).map((problem) => ({
    ...problem,
    holeNumber: hole.number,
  }));
}
