import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { differenceBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Course } from '@/api/generated';
import { getCourseOptions } from '@/api/generated/@tanstack/react-query.gen';

type Holes = Course['holes'];

function listLoadedHoles(results: UseQueryResult<Course, unknown>[]): Holes {
  return results.flatMap(({ data }) => data?.holes ?? []);
}

/**
 * Each physical hole of `course` and of the courses that share a nine with it. The holes of the
 * other courses are numbered on from the course's own, and keep their labels.
 */
export function useLinkedHoles(course: Course, courseIds: readonly string[]): Holes {
  const linkedHoles = useQueries({
    queries: courseIds
      .filter((courseId) => courseId !== course.id)
      .map((courseId) => getCourseOptions({ path: { courseId } })),
    combine: listLoadedHoles,
  });

  return useMemo(() => {
    const getId = ({ id }: Holes[number]): string => id;
    const otherHoles = uniqBy(differenceBy(linkedHoles, course.holes, getId), getId);
    return [
      ...uniqBy(course.holes, getId),
      ...otherHoles.map((hole, index) => ({ ...hole, number: course.holes.length + index + 1 })),
    ];
  }, [course.holes, linkedHoles]);
}
