import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import type { ActiveFlight } from '@/services/flight/activeFlight';
import { createFlightActions, type FlightActions } from '@/services/flight/actions/flightActions';
import { getTrackingStatus } from '@/services/flight/flightStore';
import type { TrackingStatus } from '@/services/flight/types';

import { useFlightClient, useFlightState } from './useFlightClient';

export type { ActiveFlight };

export function useOptionalActiveFlight(): ActiveFlight | null {
  return useFlightState(({ cachedFlight, activeFlight }) => cachedFlight && activeFlight);
}

/** For screens that exist only while a flight is open. */
export function useActiveFlight(): ActiveFlight {
  const activeFlight = useFlightState((state) => state.activeFlight);
  if (!activeFlight) throw new Error('useActiveFlight must be called while a flight is open');
  return activeFlight;
}

export function useFlightActions(): FlightActions {
  const client = useFlightClient();
  return useMemo(() => createFlightActions(client), [client]);
}

export function useTrackingStatus(): TrackingStatus {
  return useFlightState(getTrackingStatus);
}

/** Refetches `resource` while the calling screen is visible, to recover lost socket events. */
export function useFlightPolling(resource: 'scorecard' | 'messages'): void {
  const client = useFlightClient();
  useFocusEffect(
    useCallback(() => {
      const { fetcher, handleError } = client;
      if (focusManager.isFocused()) client.refreshUnlessCurrent(resource).catch(handleError);
      const timer = setInterval(() => {
        if (focusManager.isFocused()) fetcher.refreshResource(resource).catch(handleError);
      }, LIVE_REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [client, resource]),
  );
}
