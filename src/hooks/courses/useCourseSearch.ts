import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import { type CourseSearchResult, searchCourses } from '@/api/generated';
import { searchCoursesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';

const SEARCH_DEBOUNCE_MS = 200;

/** Published courses, the user's recent ones first. An empty `search` matches all. */
export function useCourseSearch(search: string): UseQueryResult<CourseSearchResult[]> {
  const options = { query: { search } };
  return useQuery({
    ...(search === '' && PERSISTED_QUERY_OPTIONS),
    queryKey: searchCoursesQueryKey(options),
    queryFn: async ({ signal }) => {
      // The next keystroke aborts `signal`.
      if (search !== '') await delay(SEARCH_DEBOUNCE_MS, { signal });
      return (await searchCourses({ ...options, signal })).data;
    },
    placeholderData: keepPreviousData,
  });
}
