import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { differenceBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Course } from '@/api/generated';
import { getCourseOptions } from '@/api/generated/@tanstack/react-query.gen';

type CourseShapes = Pick<Course, 'holes' | 'scenery'>;

function listLoadedCourses(results: UseQueryResult<Course, unknown>[]): Course[] {
  return results.flatMap(({ data }) => data ?? []);
}

/**
 * Each physical hole of `course` and of the courses that share a nine with it. The holes of the
 * other courses are numbered on from the course's own, and keep their labels. The scenery is
 * that of all the courses.
 */
export function useLinkedHoles(course: Course, courseIds: readonly string[]): CourseShapes {
  const linkedCourses = useQueries({
    queries: courseIds
      .filter((courseId) => courseId !== course.id)
      .map((courseId) => getCourseOptions({ path: { courseId } })),
    combine: listLoadedCourses,
  });

  return useMemo(() => {
    const getId = ({ id }: Course['holes'][number]): string => id;
    const linkedHoles = linkedCourses.flatMap(({ holes }) => holes);
    const otherHoles = uniqBy(differenceBy(linkedHoles, course.holes, getId), getId);
    return {
      holes: [
        ...uniqBy(course.holes, getId),
        ...otherHoles.map((hole, index) => ({ ...hole, number: course.holes.length + index + 1 })),
      ],
      scenery: [course, ...linkedCourses].flatMap(({ scenery }) => scenery ?? []),
    };
  }, [course, linkedCourses]);
}
