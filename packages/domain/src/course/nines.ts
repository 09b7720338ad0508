import { calculateDistanceMeters } from '../geometry/index.ts';
import { formatOrdinal } from '../ordinals.ts';
import type { CourseDraft, HoleDraft, Nine, NineDraft } from './types.ts';

export const HOLES_PER_NINE = 9;

/** Two drawings of one green differ by less, and two neighbouring greens by more. */
const SAME_GREEN_MAX_METERS = 20;

type GreenPosition = Pick<HoleDraft, 'greenCentre'>;

/** 0 for holes 1 to 9, and 1 for holes 10 to 18. */
export function getNineIndex(holeNumber: number): number {
  return Math.floor((holeNumber - 1) / HOLES_PER_NINE);
}

/** From 1 to 9. */
export function getNumberInNine(holeNumber: number): number {
  return ((holeNumber - 1) % HOLES_PER_NINE) + 1;
}

export function listNineHoles<CourseHole>(
  holes: readonly CourseHole[],
  nineIndex: number,
): CourseHole[] {
  return holes.slice(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE);
}

/** One entry for each nine of the course, also where `nines` lacks it. */
export function listNines({
  nines = [],
  holeCount,
}: Pick<CourseDraft, 'nines' | 'holeCount'>): NineDraft[] {
  return Array.from(
    { length: holeCount / HOLES_PER_NINE },
    (_, index) => nines[index] ?? { name: '' },
  );
}

/** "Red 4" on a named nine, otherwise the hole's number. */
export function getHoleLabel({ nines }: Pick<CourseDraft, 'nines'>, holeNumber: number): string {
  const name = nines?.[getNineIndex(holeNumber)]?.name;
  return name ? `${name} ${getNumberInNine(holeNumber)}` : String(holeNumber);
}

/** "Hole 4", "Hole 7A", or "Red 4" for a label that names its nine. */
export function formatHoleTitle(label: string): string {
  return /^\d+[A-Z]?$/.test(label) ? `Hole ${label}` : label;
}

/** For the middle of a sentence: "hole 4", "Red 4". */
export function formatHoleName(label: string): string {
  return formatHoleTitle(label) === label ? label : `hole ${label}`;
}

/** "10th", or "Red 1" for a label that names its nine. */
export function formatOrdinalHole(label: string): string {
  return /^\d+$/.test(label) ? formatOrdinal(Number(label)) : label;
}

export function isNineRepeated({ nines = [] }: Pick<CourseDraft, 'nines'>): boolean {
  return nines[0]?.id !== undefined && nines[0].id === nines[1]?.id;
}

/** Compares two nines hole by hole. Tees are not compared, because a second loop often has its own. */
export function countMatchingGreens(
  holes: readonly GreenPosition[],
  otherHoles: readonly GreenPosition[],
): number {
  return holes.filter(({ greenCentre }, index) => {
    const otherCentre = otherHoles[index]?.greenCentre;
    if (!greenCentre || !otherCentre) return false;
    return calculateDistanceMeters(greenCentre, otherCentre) <= SAME_GREEN_MAX_METERS;
  }).length;
}

/** The course with `courseId` and those that share a nine with it, directly or through another. */
export function listLinkedCourses<Course extends { id: string; nines: readonly Nine[] }>(
  courses: readonly Course[],
  courseId: string,
): Course[] {
  const linkedCourses = new Set(courses.filter(({ id }) => id === courseId));
  // The iteration also visits the entries that it adds.
  for (const { nines } of linkedCourses) {
    for (const course of courses)
      if (course.nines.some(({ id }) => nines.some((nine) => nine.id === id)))
        linkedCourses.add(course);
  }
  return courses.filter((course) => linkedCourses.has(course));
}
