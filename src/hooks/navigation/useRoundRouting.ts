import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createRoundActions } from '@/services/round/roundActions';
import { getTrackingStatus } from '@/services/round/roundStore';

import { useRoundRuntime } from '../rounds/useRoundClient';

interface RoundRouting {
  /** True once the signed-in user's round and outbox are read from disk. */
  isRestored: boolean;
  isUnreadable: boolean;
  retryRestoration: () => void;
  hasRound: boolean;
  /** True for an unfinished round that the user has opened on this phone. */
  isRoundInProgress: boolean;
  /** Starts tracking a round that the phone learned of from the server. */
  handleRoundFocus: () => void;
}

/** What the root navigator needs to know about the round, also while nobody is signed in. */
export function useRoundRouting(): RoundRouting {
  const runtime = useRoundRuntime();
  const { client, isUnreadable } = useStore(runtime.store);
  const subscribe = useCallback(
    (onChange: () => void) => client?.store.subscribe(onChange) ?? noop,
    [client],
  );
  const status = useSyncExternalStore(subscribe, () => {
    const state = client?.store.getState();
    return state?.round ? getTrackingStatus(state) : null;
  });

  return {
    isRestored: client !== null,
    isUnreadable,
    retryRestoration: () => void runtime.loadClient(),
    hasRound: status !== null,
    isRoundInProgress: status !== null && status !== 'not_started' && status !== 'finished',
    handleRoundFocus: () => {
      if (client && status === 'not_started')
        createRoundActions(client).startTracking().catch(client.handleError);
    },
  };
}
