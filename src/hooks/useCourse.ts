import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Course } from '@/api/generated';
import { getCourseOptions } from '@/api/generated/@tanstack/react-query.gen';

import { useSocketEvent } from './useSocket';

/** A published course with its geometry, for staff screens. */
export function useCourse(courseId: string): UseQueryResult<Course, unknown> {
  const query = useQuery({
    ...getCourseOptions({ path: { courseId } }),
    refetchOnWindowFocus: false,
  });
  useSocketEvent('course:update', (update) => {
    if (update.courseId === courseId && update.change === 'setup') void query.refetch();
  });
  return query;
}
