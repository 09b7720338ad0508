import type { Timestamp } from '@fairpace/domain';
import { useShallow } from 'zustand/react/shallow';

import { summarizeOperations } from '@/services/sync/describeOperations';

import { useRoundState } from './useRoundClient';

interface SyncStatus {
  /** The number of the user's own changes that are not sent yet. Fixes do not count. */
  pendingCount: number;
  /** Such as "3 scores and 1 update". */
  pendingSummary: string | null;
  deadLetterCount: number;
}

export function useSyncStatus(): SyncStatus {
  return useRoundState(
    useShallow(({ entries, deadLetters }) => {
      const operations = entries.filter(({ type }) => type !== 'fix');
      return {
        pendingCount: operations.length,
        pendingSummary: summarizeOperations(operations),
        deadLetterCount: deadLetters.length,
      };
    }),
  );
}

/** When the server last reported the open flight's state. It changes with every upload. */
export function useSyncedAt(): Timestamp | null {
  return useRoundState(({ round }) => round?.syncedAt ?? null);
}
