import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Course, getCourse } from '@/api/generated';
import { getCourseQueryKey } from '@/api/generated/@tanstack/react-query.gen';

import { useStaffQueryPersistence } from '../staff/useStaffQueryPersistence';
import { useCourseChanges } from './useCourseChanges';

/**
 * The course for the screens that staff use out on it, which a phone stores. It has its own key,
 * so that no other screen's course is stored.
 */
export function useOfflineCourse(courseId: string): UseQueryResult<Course, unknown> {
  const path = { courseId };
  const query = useQuery({
    // Phones have stored courses under this key.
    queryKey: [...getCourseQueryKey({ path }), 'greens'],
    queryFn: async ({ signal }) => (await getCourse({ path, signal })).data,
    refetchOnWindowFocus: false,
    ...useStaffQueryPersistence(),
  });
  useCourseChanges(courseId, ['setup'], query.refetch);
  return query;
}
