import { useQuery } from '@tanstack/react-query';

import { type Course, getCourse } from '@/api/generated';
import { getCourseQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/api/queryState';
import { createUserKey, readStoredValue, writeStoredValue } from '@/services/storage/storage';

import { useCurrentUser } from '../account/useSession';
import { useServices } from '../common/useServices';
import { useCourseChanges } from './useCourseChanges';

/**
 * The course for the screens that staff use out on it. A phone stores it as a value of its own,
 * because the stored query cache is rewritten on every change, and a course has hundreds of KB.
 */
export function useOfflineCourse(courseId: string): QueryState<Course> {
  const { browser, crashReporter } = useServices();
  const isPhoneApp = browser === null;
  const storageKey = createUserKey(useCurrentUser().id, `staff-course:${courseId}`);
  const path = { courseId };

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    // The key differs from that of `useCourse`, whose response is not stored.
    queryKey: [...getCourseQueryKey({ path }), 'greens'],
    queryFn: async ({ signal }) => {
      const { data: course } = await getCourse({ path, signal });
      if (isPhoneApp) await writeStoredValue(storageKey, course).catch(crashReporter.reportError);
      return course;
    },
    refetchOnWindowFocus: false,
  });
  const { data: storedCourse } = useQuery({
    queryKey: ['storedStaffCourse', storageKey],
    queryFn: () => readStoredValue<Course>(storageKey),
    networkMode: 'always',
    enabled: isPhoneApp && data === undefined,
  });
  useCourseChanges(courseId, ['setup'], refetch);

  return { data: data ?? storedCourse ?? undefined, dataUpdatedAt, error, refetch };
}
