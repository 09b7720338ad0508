import type { Timestamp } from '@fairpace/domain';
import { compact, uniqBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import type { DeadLetter, QueuedOperation } from '@/services/flight/outbox/operations';
import { formatCount } from '@/utils';

import { useFlightClient, useFlightState } from '../activeFlight/useFlightClient';

interface SyncStatus {
  /** The number of the user's own changes that are not sent yet. Fixes do not count. */
  pendingCount: number;
  /** Such as "3 scores and 1 update saved on this phone". */
  pendingSummary: string | null;
  deadLetterCount: number;
  /** Such as "2 changes were not accepted". */
  deadLetterSummary: string | null;
}

interface OutboxView {
  queuedOperations: QueuedOperation[];
  deadLetters: DeadLetter[];
  /** Resolves to true when nothing is left to send. */
  flushOutbox: () => Promise<boolean>;
  dismissDeadLetters: () => Promise<void>;
}

export function useOutbox(): OutboxView {
  const { store, outbox, sender } = useFlightClient();
  const deadLetters = useFlightState((state) => state.deadLetters);
  return {
    queuedOperations: useFlightState((state) => state.queuedOperations),
    deadLetters,
    flushOutbox: async () => {
      await sender.flushOutbox();
      return store.getState().queuedOperations.length === 0;
    },
    dismissDeadLetters: () => outbox.removeOperations(deadLetters),
  };
}

/** "3 scores and 1 update". All edits of one player's hole are one score, and fixes do not count. */
export function summarizeOperations(queuedOperations: QueuedOperation[]): string | null {
  const scoreCount = uniqBy(
    queuedOperations.filter((operation) => operation.type === 'score'),
    ({ roundId, holeNumber }) => `${roundId}:${holeNumber}`,
  ).length;
  const updateCount = queuedOperations.filter(
    ({ type }) => type !== 'score' && type !== 'fix',
  ).length;
  const parts = compact([
    scoreCount > 0 && formatCount(scoreCount, 'score'),
    updateCount > 0 && formatCount(updateCount, 'update'),
  ]);
  return parts.length > 0 ? parts.join(' and ') : null;
}

export function useSyncStatus(): SyncStatus {
  return useFlightState(
    useShallow(({ queuedOperations, deadLetters }) => {
      const summary = summarizeOperations(queuedOperations);
      const deadLetterCount = deadLetters.length;
      return {
        pendingCount: queuedOperations.filter(({ type }) => type !== 'fix').length,
        pendingSummary: summary && `${summary} saved on this phone`,
        deadLetterCount,
        deadLetterSummary:
          deadLetterCount > 0
            ? `${formatCount(deadLetterCount, 'change was', 'changes were')} not accepted`
            : null,
      };
    }),
  );
}

/** When the server last reported the open flight's state. It changes with every upload. */
export function useSyncedAt(): Timestamp | null {
  return useFlightState(({ cachedFlight }) => cachedFlight?.syncedAt ?? null);
}
