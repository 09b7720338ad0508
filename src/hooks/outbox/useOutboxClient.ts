import { useStore } from 'zustand';

import type { StaffOperationContent } from '@/services/flight/outbox/operations';
import type { OutboxClient } from '@/services/flight/outbox/outboxClient';
import { createFlightStore, type FlightState } from '@/services/flight/flightStore';
import { getServerTime } from '@/stores/clockStore';
import { formatCount } from '@/utils';

import { useServices } from '../common/useServices';

const EMPTY_STORE = createFlightStore('', {
  cachedFlight: null,
  queuedOperations: [],
  deadLetters: [],
});

/** Works in the phone app and in the console. Null until the user's outbox is read from disk. */
export function useOutboxClient(): OutboxClient | null {
  return useStore(useServices().outboxClientStore, ({ client }) => client);
}

/** Returns a function that queues a write by staff. It resolves once the write is on disk. */
export function useStaffOperation(): (content: StaffOperationContent) => Promise<void> {
  const client = useOutboxClient();
  return async (content) => {
    if (!client) throw new Error(`${content.type} was queued before the outbox was read`);
    await client.outbox.addOperation({ ...content, flightId: null, at: getServerTime() });
  };
}

/** "2 changes unsent", for the offline notice of a staff screen. */
export function usePendingStaffSummary(): string | undefined {
  const pendingCount = useOutboxState(
    ({ queuedOperations }) => queuedOperations.filter(({ flightId }) => flightId === null).length,
  );
  return pendingCount > 0 ? `${formatCount(pendingCount, 'change')} unsent` : undefined;
}

export function useOutboxState<Selection>(select: (state: FlightState) => Selection): Selection {
  return useStore(useOutboxClient()?.store ?? EMPTY_STORE, select);
}
