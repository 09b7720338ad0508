import type { CourseDraft, HoleDraft } from './types.ts';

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
