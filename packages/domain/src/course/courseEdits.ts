import { capitalize } from 'es-toolkit';

import { fillHoleDrafts } from './drafts.ts';
import { type CourseDraft, type HoleDraft, TEE_COLOURS } from './types.ts';

/** The most common colours come first. */
const NEW_TEE_COLOURS = ['white', 'yellow', 'red', 'blue', ...TEE_COLOURS] as const;

/** Nine-hole cards use 1-9, odd numbers or even numbers, so only the order of indexes counts. */
function calculateOddStrokeIndex({ strokeIndex }: HoleDraft, nine: HoleDraft[]): number | null {
  if (strokeIndex === null) return null;
  const harderHoles = nine.filter(
    (hole) => hole.strokeIndex !== null && hole.strokeIndex < strokeIndex,
  );
  return 2 * harderHoles.length + 1;
}

/** Makes holes 10-18 a second loop of 1-9. Stroke indexes interleave, and nine-hole ratings double. */
export function repeatFrontNine(course: CourseDraft): CourseDraft {
  const frontNine = course.holes
    .slice(0, 9)
    .map((hole, _index, nine) => ({ ...hole, strokeIndex: calculateOddStrokeIndex(hole, nine) }));
  const backNine = frontNine.map((hole) => ({
    ...hole,
    number: hole.number + 9,
    strokeIndex: hole.strokeIndex && hole.strokeIndex + 1,
  }));
  const teeSets = course.teeSets.map((teeSet) => ({
    ...teeSet,
    courseRating: teeSet.courseRating && teeSet.courseRating * (18 / course.holeCount),
  }));
  return { ...course, holeCount: 18, teeSets, holes: [...frontNine, ...backNine] };
}

/** Also removes the tee set's point from every hole. */
export function removeTeeSet(course: CourseDraft, teeSetId: string): CourseDraft {
  return {
    ...course,
    teeSets: course.teeSets.filter(({ id }) => id !== teeSetId),
    holes: course.holes.map((hole) => ({
      ...hole,
      teePoints: hole.teePoints.filter((teePoint) => teePoint.teeSetId !== teeSetId),
    })),
  };
}

/** Adds an unrated tee set with a colour that the course does not use yet. */
export function addTeeSet(course: CourseDraft, id: string): CourseDraft {
  const usedColours = course.teeSets.map(({ colour }) => colour);
  const colour = NEW_TEE_COLOURS.find((candidate) => !usedColours.includes(candidate)) ?? 'white';
  const teeSet = { id, name: capitalize(colour), colour, courseRating: null, slope: null };
  return { ...course, teeSets: [...course.teeSets, teeSet] };
}

/** Also removes a halfway break that would no longer come before the last hole. */
export function setHoleCount(
  course: CourseDraft,
  holeCount: CourseDraft['holeCount'],
): CourseDraft {
  const { halfwayBreak, holes } = course;
  return {
    ...course,
    holeCount,
    holes: fillHoleDrafts(holes, holeCount),
    halfwayBreak: halfwayBreak && halfwayBreak.afterHole < holeCount ? halfwayBreak : null,
  };
}

export function replaceHole(course: CourseDraft, hole: HoleDraft): CourseDraft {
  const holes = course.holes.map((other) => (other.number === hole.number ? hole : other));
  return { ...course, holes };
}
