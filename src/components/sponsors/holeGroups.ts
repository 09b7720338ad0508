import { getNineIndex, getNumberInNine, listLinkedCourses } from '@fairpace/domain';
import { groupBy, uniqBy } from 'es-toolkit';

import type { CourseSummary } from '@/api/generated';
import { formatHoleRanges, joinDetails } from '@/utils';

export interface GroupHole {
  id: string;
  /** Within the group. */
  number: number;
}

/** A named nine, or the other holes of a course. `name` is empty where numbers suffice. */
export interface HoleGroup {
  name: string;
  holes: GroupHole[];
}

/** Lists each physical hole of `courses` once. */
export function listHoleGroups(courses: CourseSummary[]): HoleGroup[] {
  const hasSeparateCourses = courses.some(
    ({ id }) => listLinkedCourses(courses, id).length < courses.length,
  );
  const holes = courses.flatMap((course) =>
    course.holeIds.map((id, index) => {
      const nineName = course.nines[getNineIndex(index + 1)]?.name;
      return nineName
        ? { id, number: getNumberInNine(index + 1), groupName: nineName }
        : { id, number: index + 1, groupName: hasSeparateCourses ? course.name : '' };
    }),
  );
  const holesByGroup = groupBy(
    uniqBy(holes, ({ id }) => id),
    ({ groupName }) => groupName,
  );
  return Object.entries(holesByGroup).map(([name, groupHoles]) => ({ name, holes: groupHoles }));
}

/** "Holes 2, 7", or "Red 1–3 · Blue 9". */
export function describeHoleIds(groups: HoleGroup[], holeIds: string[]): string {
  return joinDetails(
    ...groups.map(({ name, holes }) => {
      const numbers = holes.filter(({ id }) => holeIds.includes(id)).map(({ number }) => number);
      return numbers.length > 0 && formatHoleRanges(numbers, name || undefined);
    }),
  );
}
