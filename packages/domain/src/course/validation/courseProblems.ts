import { compact, maxBy } from 'es-toolkit';

import type { LatLng } from '../../geometry/index.ts';
import { listCardProblems } from './cardProblems.ts';
import { findLocationProblem, isNearCourseLocation } from '../coordinates.ts';
import { listHoleProblems } from './holeProblems.ts';
import type { CourseDraft, CourseProblem, HoleDraft, TeeSet } from '../types.ts';

/** The point that most others are near, so that one misplaced point is the one reported. */
export function findCourseLocation({ centre, holes }: CourseDraft): LatLng | null {
  const points = compact([centre, ...holes.flatMap((hole) => [hole.tee, hole.greenCentre])]);
  return (
    maxBy(points, (point) => points.filter((other) => isNearCourseLocation(other, point)).length) ??
    null
  );
}

function findTeeSetNameProblem(teeSet: TeeSet, { teeSets }: CourseDraft): CourseProblem | null {
  const { name } = teeSet;
  if (teeSets.find((other) => other.name.toLowerCase() === name.toLowerCase()) === teeSet)
    return null;
  const message = `Two tee sets are named ${name}`;
  return { code: 'repeated_tee_set_name', holeNumber: null, field: 'teeSets', message };
}

function findHalfwayBreakProblem({ halfwayBreak, holeCount }: CourseDraft): CourseProblem | null {
  if (!halfwayBreak || halfwayBreak.afterHole < holeCount) return null;
  return {
    code: 'invalid_halfway_break',
    holeNumber: null,
    field: 'halfwayBreak',
    message: `The halfway break must come before hole ${holeCount}`,
  };
}

function findStrokeIndexProblem(hole: HoleDraft, holes: HoleDraft[]): CourseProblem | null {
  const duplicate = holes.find((other) => other !== hole && other.strokeIndex === hole.strokeIndex);
  if (hole.strokeIndex === null || !duplicate) return null;
  return {
    code: 'repeated_stroke_index',
    holeNumber: hole.number,
    field: 'strokeIndex',
    message: `Stroke index ${hole.strokeIndex} is also on hole ${duplicate.number}`,
  };
}

/** Everything that prevents publishing: the whole course first, then hole by hole. */
export function listCourseProblems(course: CourseDraft): CourseProblem[] {
  const location = findCourseLocation(course);
  const centreProblem = findLocationProblem(
    'The course centre',
    compact([course.centre]),
    location,
  );
  return compact([
    centreProblem && { ...centreProblem, holeNumber: null, field: 'centre' as const },
    ...course.teeSets.flatMap((teeSet) => [
      findTeeSetNameProblem(teeSet, course),
      ...listCardProblems(teeSet, course),
    ]),
    findHalfwayBreakProblem(course),
    ...course.holes.flatMap((hole) => [
      ...listHoleProblems(hole, location),
      findStrokeIndexProblem(hole, course.holes),
    ]),
  ]);
}
