import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Course } from '@/api/generated';
import { getCourseOptions } from '@/api/generated/@tanstack/react-query.gen';

import { useCourseChanges } from './useCourseChanges';

/** A published course with its geometry, for staff screens. */
export function useCourse(courseId: string): UseQueryResult<Course, unknown> {
  const query = useQuery({
    ...getCourseOptions({ path: { courseId } }),
    refetchOnWindowFocus: false,
  });
  useCourseChanges(courseId, ['setup'], query.refetch);
  return query;
}
