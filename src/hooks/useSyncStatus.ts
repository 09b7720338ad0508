import type { Timestamp } from '@fairpace/domain';
import { countBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import type { DeadLetter, OutboxEntry } from '@/services/sync/operations';
import { formatCount } from '@/utils';

import { useRoundClient, useRoundState } from './useRoundClient';

interface SyncStatus {
  /** The number of the user's own changes that are not sent yet. Fixes do not count. */
  pendingCount: number;
  /** Such as "3 scores and 1 update". */
  pendingSummary: string | null;
  deadLetterCount: number;
}

interface OutboxView {
  entries: OutboxEntry[];
  deadLetters: DeadLetter[];
  /** Resolves to true when nothing is left to send. */
  flushOutbox: () => Promise<boolean>;
  dismissDeadLetters: () => Promise<void>;
}

export function useOutbox(): OutboxView {
  const { store, outbox, sender } = useRoundClient();
  const deadLetters = useRoundState((state) => state.deadLetters);
  return {
    entries: useRoundState((state) => state.entries),
    deadLetters,
    flushOutbox: async () => {
      await sender.flushOutbox();
      return store.getState().entries.length === 0;
    },
    dismissDeadLetters: () => outbox.removeEntries(deadLetters),
  };
}

export function summarizeOperations(entries: OutboxEntry[]): string | null {
  const counts = countBy(entries, ({ type }) => (type === 'score' ? 'score' : 'update'));
  const parts = Object.entries(counts).map(([noun, count]) => formatCount(count, noun));
  return parts.length > 0 ? parts.join(' and ') : null;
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
