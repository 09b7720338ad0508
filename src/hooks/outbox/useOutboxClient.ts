import { useStore } from 'zustand';

import type { OutboxClient } from '@/services/round/outboxClient';
import { createRoundStore, type RoundState } from '@/services/round/roundStore';

import { useServices } from '../useServices';

const EMPTY_STORE = createRoundStore('', { round: null, entries: [], deadLetters: [] });

/** Works in the phone app and in the console. Null until the user's outbox is read from disk. */
export function useOutboxClient(): OutboxClient | null {
  return useStore(useServices().outboxClientStore, ({ client }) => client);
}

export function useOutboxState<Selection>(select: (state: RoundState) => Selection): Selection {
  return useStore(useOutboxClient()?.store ?? EMPTY_STORE, select);
}
