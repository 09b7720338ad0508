import { type CourseDraft, listUnassignedAreas, suggestPar } from '@fairpace/domain';

interface CourseFileSummary {
  courses: {
    name: string;
    holes: { number: number; par: number | null; suggestedPar?: number | null }[];
    warnings: string[];
  }[];
  unassignedGreenCount: number;
}

export function summarizeCourseFile(
  importedCourses: { course: CourseDraft; warnings: string[] }[],
): CourseFileSummary {
  const courses = importedCourses.map(({ course, warnings }) => ({
    name: course.name,
    holes: course.holes
      .filter(({ tee }) => tee !== null)
      .map((hole) => ({
        number: hole.number,
        par: hole.par,
        ...(hole.par === null && { suggestedPar: suggestPar(hole) }),
      })),
    warnings,
  }));
  // Neighbouring courses list the same spare green.
  const greenKeys = importedCourses
    .flatMap(({ course }) => listUnassignedAreas(course.unassignedShapes, 'green'))
    .map(({ polygon }) => JSON.stringify(polygon[0]));
  return { courses, unassignedGreenCount: new Set(greenKeys).size };
}
