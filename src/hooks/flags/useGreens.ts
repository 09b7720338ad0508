import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Course, getCourse } from '@/api/generated';
import { getCourseQueryKey } from '@/api/generated/@tanstack/react-query.gen';

import { useCourseChanges } from '../courses/useCourseChanges';
import { useStaffQueryPersistence } from '../staff/useStaffQueryPersistence';

/** The course for Daily flags. It has its own key, so that no other screen's course is stored. */
export function useGreens(courseId: string): UseQueryResult<Course, unknown> {
  const path = { courseId };
  const query = useQuery({
    queryKey: [...getCourseQueryKey({ path }), 'greens'],
    queryFn: async ({ signal }) => (await getCourse({ path, signal })).data,
    refetchOnWindowFocus: false,
    ...useStaffQueryPersistence(),
  });
  useCourseChanges(courseId, ['setup'], query.refetch);
  return query;
}
