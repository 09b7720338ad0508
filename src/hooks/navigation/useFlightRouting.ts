import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createFlightActions } from '@/services/flight/actions/flightActions';
import { getTrackingStatus } from '@/services/flight/flightStore';

import { useFlightRuntime } from '../activeFlight/useFlightClient';

interface FlightRouting {
  /** True once the signed-in user's flight and outbox are read from disk. */
  isRestored: boolean;
  isUnreadable: boolean;
  retryRestoration: () => void;
  hasFlight: boolean;
  /** True for an unfinished flight that the user has opened on this phone. */
  isFlightInProgress: boolean;
  /** Starts tracking a flight that the phone learned of from the server. */
  handleFlightFocus: () => void;
}

/** What the root navigator needs to know about the flight, also while nobody is signed in. */
export function useFlightRouting(): FlightRouting {
  const runtime = useFlightRuntime();
  const { client, isUnreadable } = useStore(runtime.store);
  const subscribe = useCallback(
    (onChange: () => void) => client?.store.subscribe(onChange) ?? noop,
    [client],
  );
  const status = useSyncExternalStore(subscribe, () => {
    const state = client?.store.getState();
    return state?.cachedFlight ? getTrackingStatus(state) : null;
  });

  return {
    isRestored: client !== null,
    isUnreadable,
    retryRestoration: () => void runtime.loadClient(),
    hasFlight: status !== null,
    isFlightInProgress: status !== null && status !== 'not_started' && status !== 'finished',
    handleFlightFocus: () => {
      if (client && status === 'not_started')
        createFlightActions(client).startTracking().catch(client.handleError);
    },
  };
}
