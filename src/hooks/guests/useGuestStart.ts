import type { Timestamp } from '@fairpace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { type GuestSessionRequest, startGuestSession } from '@/api/generated';
import { createFlightActions } from '@/services/flight/actions/flightActions';
import { addPendingRoute, removePendingRoute } from '@/stores/pendingRouteStore';

import { useServices } from '../common/useServices';
import { shouldTrackNow } from '../flights/useEnterFlight';
import { useLocationAccess } from '../location/useLocation';
import { useFlightRuntime } from '../activeFlight/useFlightClient';

interface GuestStart {
  request: Omit<GuestSessionRequest, 'requestKey'>;
  teeTime: Timestamp;
}

/**
 * Asks for location access, starts a guest session and opens its round. It replaces a previous
 * guest, so that a club's spare phone serves round after round.
 */
export function useGuestStart(
  confirmLeaving: () => Promise<boolean>,
): UseMutationResult<void, Error, GuestStart> {
  const { session } = useServices();
  const runtime = useFlightRuntime();
  const { access, requestAccess } = useLocationAccess();
  // A retry repeats its key. With another choice, that key would return the earlier guest.
  const [getRequestKey] = useState(() =>
    memoize<(requestJson: string) => string>(() => randomUUID()),
  );

  async function startGuestRound({ request, teeTime }: GuestStart): Promise<void> {
    const { client } = runtime.store.getState();
    const previous = client?.store.getState();
    const isLeaving = Boolean(previous?.cachedFlight) && previous?.progress.status !== 'finished';
    if (isLeaving && previous?.cachedFlight?.flight.code === request.code)
      return addPendingRoute({ name: 'Round', params: undefined });
    if (isLeaving && !(await confirmLeaving())) return;
    if (access === 'undetermined') await requestAccess();

    const body = { ...request, requestKey: getRequestKey(JSON.stringify(request)) };
    const { data } = await startGuestSession({ body });
    if (client && isLeaving) await createFlightActions(client).leaveFlight();
    await client?.sender.flushOutbox();
    removePendingRoute('StartRound');
    await session.startSession(data);
    // The new user's client downloads the flight by itself, and opening it starts the tracking.
    if (shouldTrackNow(teeTime)) addPendingRoute({ name: 'Round', params: undefined });
  }

  return useMutation({ mutationFn: startGuestRound });
}
