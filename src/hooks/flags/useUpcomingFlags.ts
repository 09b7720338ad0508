import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DatedFlag } from '@/api/generated';
import { listUpcomingFlagsOptions } from '@/api/generated/@tanstack/react-query.gen';

/** The flags of today and later dates. They are fetched again whenever `isEnabled` turns true. */
export function useUpcomingFlags(
  courseId: string,
  isEnabled: boolean,
): UseQueryResult<DatedFlag[], unknown> {
  return useQuery({
    ...listUpcomingFlagsOptions({ path: { courseId } }),
    enabled: isEnabled,
    staleTime: 0,
  });
}
