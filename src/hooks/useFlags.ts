import type { LatLng } from '@fairpace/domain';
import {
  type MutationState,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { FLAG_MUTATION_KEY, type FlagChange } from '@/api/flagMutation';
import type { DailyFlags } from '@/api/generated';
import { getFlagsOptions } from '@/api/generated/@tanstack/react-query.gen';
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

interface FlagSaver {
  /** The hole's latest change, which can be from before a restart of the app. */
  lastChange: MutationState<DailyFlags, Error, FlagChange> | undefined;
  /** A null `point` clears the flag. */
  saveFlag: (point: LatLng | null) => void;
}

export function useFlagSaver(courseId: string, date: string, holeNumber: number): FlagSaver {
  const mutationKey = [...FLAG_MUTATION_KEY, courseId, date, holeNumber];
  const { mutate } = useMutation<DailyFlags, Error, FlagChange>({ mutationKey });
  const changes = useMutationState<MutationState<DailyFlags, Error, FlagChange>>({
    filters: { mutationKey },
  });
  return {
    lastChange: changes.at(-1),
    saveFlag: (point) => mutate({ courseId, date, holeNumber, point }),
  };
}
