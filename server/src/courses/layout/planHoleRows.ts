import { randomUUID } from 'node:crypto';

import {
  calculateDistanceMeters,
  type CourseDraft,
  getNineIndex,
  getNumberInNine,
  hasEqualTees,
  type HoleDraft,
  type HoleTees,
  type Nine,
  pickHoleGeometry,
  SHARED_FIELDS,
  TEE_FIELDS,
  type TeeSet,
} from '@fairpace/domain';
import { isEqual, pick, uniqBy } from 'es-toolkit';

import {
  type CourseHoleRow,
  createHoleDraftFromRows,
  type HoleRow,
  selectCourseGeometry,
} from './holeRows.ts';

/** Two drawings of one tee differ by less. */
const SAME_TEE_MAX_METERS = 20;

export interface CourseRows {
  holes: HoleRow[];
  courseHoles: CourseHoleRow[];
}

interface HoleEdit {
  after: HoleDraft;
  /** Undefined when the course did not play the physical hole at this number. */
  before: HoleDraft | undefined;
  isSecondLoop: boolean;
  /** The course's tee sets before and after the edit. */
  teeSets: TeeSet[];
}

function isOtherTee({ tee }: HoleTees, other: HoleTees): boolean {
  return (
    tee !== null &&
    other.tee !== null &&
    calculateDistanceMeters(tee, other.tee) > SAME_TEE_MAX_METERS
  );
}

/** A hole that joins the course keeps the tees it has, unless the course plays it from elsewhere. */
function usesOwnTees(hole: HoleRow, storedOwnTees: HoleTees | null, edit: HoleEdit): boolean {
  const { before, after, isSecondLoop, teeSets } = edit;
  if (hasEqualTees(after, selectCourseGeometry(hole, teeSets))) return false;
  if (!before) return isSecondLoop || isOtherTee(after, hole);
  return storedOwnTees !== null || (isSecondLoop && !hasEqualTees(before, after));
}

function applyTeeEdit(hole: HoleRow, { before, after, isSecondLoop, teeSets }: HoleEdit): HoleRow {
  if (isSecondLoop) return hole;
  if (!before) {
    const teePoints = uniqBy([...hole.teePoints, ...after.teePoints], ({ teeSetId }) => teeSetId);
    return { ...hole, teePoints };
  }
  if (hasEqualTees(before, after)) return hole;
  const otherPoints = hole.teePoints.filter(
    ({ teeSetId }) => !teeSets.some(({ id }) => id === teeSetId),
  );
  return { ...hole, ...pick(after, TEE_FIELDS), teePoints: [...after.teePoints, ...otherPoints] };
}

function applySharedEdit(hole: HoleRow, { before, after }: HoleEdit): HoleRow {
  const changedFields = SHARED_FIELDS.filter(
    (field) => before && !isEqual(before[field], after[field]),
  );
  return { ...hole, ...pick(after, changedFields) };
}

/**
 * The rows that store `course`. Only its changes reach a physical hole that exists, so a course
 * that starts to play another course's nine does not redraw it. `stored` holds the holes of
 * `course.nines` and the course's current rows.
 */
export function planHoleRows(
  courseId: string,
  course: Pick<CourseDraft, 'holes' | 'teeSets'> & { nines: Nine[] },
  stored: CourseRows & { teeSets: TeeSet[] },
): CourseRows {
  const holesById = new Map<string, HoleRow>();
  const courseHoles = course.nines.flatMap((nine, nineIndex) =>
    course.holes
      .filter(({ number }) => getNineIndex(number) === nineIndex)
      .map((after): CourseHoleRow => {
        const position = { nineId: nine.id, numberInNine: getNumberInNine(after.number) };
        const hole = [...holesById.values(), ...stored.holes].find(
          (row) => row.nineId === position.nineId && row.numberInNine === position.numberInNine,
        ) ?? { id: randomUUID(), ...position, ...pickHoleGeometry(after) };
        const storedHole = stored.holes.find(({ id }) => id === hole.id);
        const storedRow = stored.courseHoles.find(
          (row) => row.number === after.number && row.holeId === hole.id,
        );
        const edit = {
          after,
          before:
            storedRow &&
            storedHole &&
            createHoleDraftFromRows(storedRow, storedHole, stored.teeSets),
          isSecondLoop: holesById.has(hole.id),
          teeSets: [...stored.teeSets, ...course.teeSets],
        };
        const hasOwnTees = usesOwnTees(hole, storedRow?.ownTees ?? null, edit);
        holesById.set(hole.id, applySharedEdit(hasOwnTees ? hole : applyTeeEdit(hole, edit), edit));
        return {
          ...pick(after, ['number', 'par', 'strokeIndex', 'parTimeMin']),
          courseId,
          holeId: hole.id,
          ownTees: hasOwnTees ? pick(after, TEE_FIELDS) : null,
        };
      }),
  );
  return { holes: [...holesById.values()], courseHoles };
}
