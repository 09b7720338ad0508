import type { CourseDraft, HoleDraft } from '@fairpace/domain';
import { compact } from 'es-toolkit';

import type { ImportedCourse } from '@/api/generated';

import { formatHoleNumbers } from '../courseWording';

/** What the admin entered in `course` and would lose to `imported`, in the user's words. */
export function listReplacementWarnings(course: CourseDraft, imported: CourseDraft): string[] {
  function describeLoss(
    field: keyof HoleDraft,
    createSentence: (holes: string) => string,
  ): string | null {
    const holeNumbers = course.holes
      .filter(
        (hole, index) => hole[field] !== null && hole[field] !== imported.holes[index]?.[field],
      )
      .map(({ number }) => number);
    return holeNumbers.length > 0 ? createSentence(formatHoleNumbers(holeNumbers)) : null;
  }
  const hasParTimes = imported.holes.some(({ parTimeMin }) => parTimeMin !== null);
  return compact([
    describeLoss('parTimeMin', (holes) =>
      hasParTimes
        ? `The file replaces your par times on ${holes}.`
        : `Your par times on ${holes} are reset to the defaults.`,
    ),
    describeLoss('par', (holes) => `The file replaces your pars on ${holes}.`),
    describeLoss('strokeIndex', (holes) => `The import replaces your stroke indexes on ${holes}.`),
  ]);
}

/** The file's other 18-hole courses that play one of the named nines of `selected`. */
export function listOtherCombinations(
  courses: ImportedCourse[],
  selected: ImportedCourse,
): CourseDraft[] {
  const listNineNames = ({ course }: ImportedCourse): string[] =>
    compact(course.nines?.map(({ name }) => name) ?? []);
  return courses
    .filter(
      (other) =>
        other !== selected &&
        listNineNames(other).some((name) => listNineNames(selected).includes(name)),
    )
    .map(({ course }) => course);
}

/** A club with several nines usually plays them in pairs. */
export function findDefaultCourse(courses: ImportedCourse[] = []): ImportedCourse | undefined {
  return courses.find(({ course }) => course.nines?.length === 2) ?? courses[0];
}
