import { useStore } from 'zustand';

import type { StaffOperationContent } from '@/services/round/operations';
import type { OutboxClient } from '@/services/round/outboxClient';
import { createRoundStore, type RoundState } from '@/services/round/roundStore';
import { getServerTime } from '@/stores/clockStore';

import { useServices } from '../common/useServices';

const EMPTY_STORE = createRoundStore('', { round: null, entries: [], deadLetters: [] });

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

export function useOutboxState<Selection>(select: (state: RoundState) => Selection): Selection {
  return useStore(useOutboxClient()?.store ?? EMPTY_STORE, select);
}
