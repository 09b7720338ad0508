import { compact, uniq } from 'es-toolkit';

import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { normalizeHeader } from '../../sheets/mapping/headers.ts';
import type { SheetPlayer } from '../../sheets/sheets.schemas.ts';
import type { SheetScope } from '../sheetLoader.ts';

/** "Red / White", "Red to White course" and "red-white" are equal. */
function getCourseKey(name: string): string {
  return normalizeHeader(name.replace(/\b(to|and|course|nines?)\b/gi, ''));
}

/** By name, by its nines in order, or by its first nine. */
export function findCourse(
  courses: PublishedCourse[],
  courseName: string | null,
): PublishedCourse | undefined {
  const key = getCourseKey(courseName ?? '');
  const getNameForms = [
    ({ name }: PublishedCourse) => name,
    ({ nines }: PublishedCourse) => nines.map(({ name }) => name).join(),
    ({ nines }: PublishedCourse) => nines[0]?.name ?? '',
  ];
  const matches = getNameForms.map((getName) =>
    courses.find((course) => getCourseKey(getName(course)) === key),
  );
  return key ? compact(matches)[0] : undefined;
}

/**
 * Reports each row whose course is not on this sheet. A file with a single course name is exempt
 * unless the name is that of `otherCourseNames`, because booking systems have names of their own.
 */
export function addCourseProblems(
  sheetPlayers: SheetPlayer[],
  { courses }: SheetScope,
  otherCourseNames: string[],
): SheetPlayer[] {
  const isSingleName =
    uniq(compact(sheetPlayers.map(({ booking }) => booking.courseName))).length === 1;
  const otherKeys = otherCourseNames.map(getCourseKey);
  return sheetPlayers.map((sheetPlayer) => {
    const { courseName } = sheetPlayer.booking;
    if (!courseName || findCourse(courses, courseName)) return sheetPlayer;
    if (isSingleName && !otherKeys.includes(getCourseKey(courseName))) return sheetPlayer;
    const message = `"${courseName}" is not on this sheet, which has: ${courses.map(({ name }) => name).join(', ')}`;
    return { ...sheetPlayer, problems: [...sheetPlayer.problems, { column: 'course', message }] };
  });
}
