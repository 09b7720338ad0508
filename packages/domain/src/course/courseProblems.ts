import { compact, maxBy, sumBy } from 'es-toolkit';

import type { LatLng } from '../geometry/index.ts';
import { findLocationProblem, isNearCourseLocation } from './coordinates.ts';
import { listHoleProblems } from './holeProblems.ts';
import type { CourseDraft, CourseProblem, HoleDraft, TeeSet } from './types.ts';

/** Wider than any real course, and narrower than a nine-hole rating on 18 holes. */
const MAX_RATING_TO_PAR_STROKES = 15;

/** The point that most others are near, so that one misplaced point is the one reported. */
export function findCourseLocation({ centre, holes }: CourseDraft): LatLng | null {
  const points = compact([centre, ...holes.flatMap((hole) => [hole.tee, hole.greenCentre])]);
  return (
    maxBy(points, (point) => points.filter((other) => isNearCourseLocation(other, point)).length) ??
    null
  );
}

function findTeeSetProblem(teeSet: TeeSet, { teeSets, holes }: CourseDraft): CourseProblem | null {
  const { name, courseRating, slope } = teeSet;
  const target = { holeNumber: null, field: 'teeSets' } as const;
  if (teeSets.find((other) => other.name.toLowerCase() === name.toLowerCase()) !== teeSet) {
    return { ...target, code: 'repeated_tee_set_name', message: `Two tee sets are named ${name}` };
  }
  if ((courseRating === null) !== (slope === null)) {
    const message = `The ${name} tees need both a course rating and a slope, or neither`;
    return { ...target, code: 'invalid_rating', message };
  }
  if (courseRating === null || holes.some((hole) => hole.par === null)) return null;

  const par = sumBy(holes, (hole) => hole.par ?? 0);
  if (Math.abs(courseRating - par) <= MAX_RATING_TO_PAR_STROKES) return null;
  const message = `The ${name} tees are rated ${courseRating}, but par is ${par}. Enter the rating for ${holes.length} holes`;
  return { ...target, code: 'invalid_rating', message };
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
    ...course.teeSets.map((teeSet) => findTeeSetProblem(teeSet, course)),
    findHalfwayBreakProblem(course),
    ...course.holes.flatMap((hole) => [
      ...listHoleProblems(hole, location),
      findStrokeIndexProblem(hole, course.holes),
    ]),
  ]);
}
