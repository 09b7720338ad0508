import type { LatLng } from '@fairpace/domain';
import {
  CancelledError,
  type Mutation,
  type MutationKey,
  type QueryClient,
} from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { noop } from 'es-toolkit';

import { getErrorResponse } from './errors';
import { type DailyFlags, setFlags } from './generated';
import { getFlagsQueryKey } from './generated/@tanstack/react-query.gen';

export const FLAG_MUTATION_KEY = ['setFlag'];

export interface FlagChange {
  courseId: string;
  date: string;
  holeNumber: number;
  /** Null clears the flag. */
  point: LatLng | null;
}

async function sendFlagChange({ courseId, date, ...flag }: FlagChange): Promise<DailyFlags> {
  const { data } = await setFlags({ path: { courseId }, query: { date }, body: { flags: [flag] } });
  return data;
}

export function countUnsentFlags(queryClient: QueryClient): number {
  return queryClient.isMutating({ mutationKey: FLAG_MUTATION_KEY });
}

function isFlagMutationKey(mutationKey: MutationKey | undefined): boolean {
  return mutationKey?.[0] === FLAG_MUTATION_KEY[0];
}

/** True for a flag that waits for a connection. It is stored with the query cache. */
export function isQueuedFlag(mutation: Mutation): boolean {
  const { status, isPaused, failureCount } = mutation.state;
  return (
    isFlagMutationKey(mutation.options.mutationKey) &&
    status === 'pending' &&
    (isPaused || failureCount > 0)
  );
}

/** Calls `listener` for each flag that fails without a further retry. Returns the unsubscriber. */
export function subscribeToFlagFailures(
  queryClient: QueryClient,
  listener: (change: FlagChange, error: unknown) => void,
): () => void {
  return queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    // The cache does not know the type of a mutation's variables.
    if (isFlagMutationKey(event.mutation.options.mutationKey))
      listener(event.mutation.state.variables as FlagChange, event.action.error);
  });
}

/** `resumePausedMutations` would omit a flag that was stored between two attempts. */
export function resumeQueuedFlags(queryClient: QueryClient): void {
  for (const mutation of queryClient.getMutationCache().getAll().filter(isQueuedFlag)) {
    // The mutation's state holds the error, which the flag's card shows.
    mutation.continue().catch(noop);
  }
}

/** A restored mutation has no hook, so its options must be defaults of `queryClient`. */
export function registerFlagMutation(queryClient: QueryClient): void {
  queryClient.setMutationDefaults(FLAG_MUTATION_KEY, {
    mutationFn: (change: FlagChange) => {
      // Signing out clears `queryClient`, but does not cancel a scheduled retry.
      if (countUnsentFlags(queryClient) === 0) throw new CancelledError();
      return sendFlagChange(change);
    },
    networkMode: 'online',
    retry: (_failureCount, error) => isAxiosError(error) && !getErrorResponse(error),
    // Mutations of one scope run in series, so the last click is the last write.
    scope: { id: 'flags' },
    // A failure stays available for a retry while the screen is closed.
    gcTime: Infinity,
    onSuccess: async (flags: DailyFlags, { courseId, date }: FlagChange) => {
      const queryKey = getFlagsQueryKey({ path: { courseId }, query: { date } });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, flags);
    },
  });
}
