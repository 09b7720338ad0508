import type { LatLng } from '@fairpace/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DailyFlags, Hole } from '@/api/generated';
import { getFlagsOptions, getFlagsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { refetchAfterChange } from '@/api/refetchAfterChange';
import type { DeadLetter, Operation, QueuedOperation } from '@/services/flight/outbox/operations';

import { useCourseChanges } from '../courses/useCourseChanges';
import { useOutboxClient, useOutboxState, useStaffOperation } from '../outbox/useOutboxClient';
import { useStaffQueryPersistence } from '../staff/useStaffQueryPersistence';

/** Shows the response to a delivered flag at once, so that the flag does not jump back. */
function useSavedFlags(): void {
  const queryClient = useQueryClient();
  const store = useOutboxClient()?.store;
  useEffect(
    () =>
      store?.subscribe(({ savedFlags }, previous) => {
        if (!savedFlags || savedFlags === previous.savedFlags) return;
        const { courseId, date, flags } = savedFlags;
        const queryKey = getFlagsQueryKey({ path: { courseId }, query: { date } });
        queryClient.setQueryData(queryKey, { date, flags });
        // A request in progress may have been answered before the flag was saved.
        if (queryClient.isFetching({ queryKey })) void queryClient.refetchQueries({ queryKey });
      }),
    [queryClient, store],
  );
}

export function useFlags(courseId: string, date: string): UseQueryResult<DailyFlags, unknown> {
  const queryClient = useQueryClient();
  const options = getFlagsOptions({ path: { courseId }, query: { date } });
  // A change of setup removes the flags that are no longer on a green.
  useCourseChanges(courseId, ['flags', 'setup'], () =>
    refetchAfterChange(queryClient, options.queryKey),
  );
  useSavedFlags();
  return useQuery({ ...options, ...useStaffQueryPersistence() });
}

type FlagOperation = Operation & { type: 'set_flag' };

interface FlagSaver {
  /** The hole's latest unsent change, which can be from before a restart of the app. */
  pendingChange: FlagOperation | undefined;
  rejectedChange: (DeadLetter & FlagOperation) | undefined;
  /** A null `point` clears the flag. It resolves once the change is on disk. */
  saveFlag: (point: LatLng | null) => Promise<void>;
}

export function useFlagSaver(
  courseId: string,
  date: string,
  { number: holeNumber, label: holeLabel }: Pick<Hole, 'number' | 'label'>,
): FlagSaver {
  const client = useOutboxClient();
  const addOperation = useStaffOperation();
  const isOwnChange = <Entry extends QueuedOperation>(
    operation: Entry,
  ): operation is Entry & FlagOperation =>
    operation.type === 'set_flag' &&
    operation.courseId === courseId &&
    operation.date === date &&
    operation.holeNumber === holeNumber;

  return {
    pendingChange: useOutboxState(({ queuedOperations }) =>
      queuedOperations.filter(isOwnChange).at(-1),
    ),
    rejectedChange: useOutboxState(({ deadLetters }) => deadLetters.filter(isOwnChange).at(-1)),
    saveFlag: async (point) => {
      await client?.outbox.removeOperations(
        client.store.getState().deadLetters.filter(isOwnChange),
      );
      await addOperation({ type: 'set_flag', courseId, date, holeNumber, holeLabel, point });
    },
  };
}
