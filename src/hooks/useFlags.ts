import type { LatLng } from '@fairpace/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type DailyFlags, setFlags } from '@/api/generated';
import { getFlagsOptions, getFlagsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { useCourseChanges } from './useCourseChanges';

export function useFlags(courseId: string, date: string): UseQueryResult<DailyFlags, unknown> {
  const queryClient = useQueryClient();
  const options = getFlagsOptions({ path: { courseId }, query: { date } });
  // A change of setup removes the flags that are no longer on a green.
  useCourseChanges(courseId, ['flags', 'setup'], () =>
    refetchAfterChange(queryClient, options.queryKey),
  );
  return useQuery(options);
}

/** The variable is the flag's position, or null to clear it. */
export function useSetFlag(
  courseId: string,
  date: string,
  holeNumber: number,
): UseMutationResult<DailyFlags, Error, LatLng | null> {
  const queryClient = useQueryClient();
  const request = { path: { courseId }, query: { date } };
  const queryKey = getFlagsQueryKey(request);
  return useMutation({
    // Mutations of one scope run in series, so the last click is the last write.
    scope: { id: `flags:${courseId}` },
    // A flag that is set on a green without a signal is sent when the connection returns.
    networkMode: 'online',
    mutationFn: async (point: LatLng | null) =>
      (await setFlags({ ...request, body: { flags: [{ holeNumber, point }] } })).data,
    onSuccess: async (flags) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, flags);
    },
  });
}
