import { useStore } from 'zustand';

import type { RoundClient } from '@/services/round/roundClient';
import type { RoundRuntime } from '@/services/round/roundRuntime';
import type { RoundState } from '@/services/round/roundStore';

import { useServices } from '../common/useServices';

export function useRoundRuntime(): RoundRuntime {
  const { roundRuntime } = useServices();
  if (!roundRuntime)
    throw new Error('Services.roundRuntime is null: round hooks need the phone app');
  return roundRuntime;
}

export function useRoundClient(): RoundClient {
  const client = useStore(useRoundRuntime().store, (state) => state.client);
  if (!client) throw new Error('useRoundClient must be called on a screen of a signed-in user');
  return client;
}

export function useRoundState<Selection>(select: (state: RoundState) => Selection): Selection {
  return useStore(useRoundClient().store, select);
}
