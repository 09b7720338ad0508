import { useStore } from 'zustand';

import type { FlightClient } from '@/services/flight/flightClient';
import type { FlightRuntime } from '@/services/flight/flightRuntime';
import type { FlightState } from '@/services/flight/flightStore';

import { useServices } from '../common/useServices';

export function useFlightRuntime(): FlightRuntime {
  const { flightRuntime } = useServices();
  if (!flightRuntime)
    throw new Error('Services.flightRuntime is null: flight hooks need the phone app');
  return flightRuntime;
}

export function useFlightClient(): FlightClient {
  const client = useStore(useFlightRuntime().store, (state) => state.client);
  if (!client) throw new Error('useFlightClient must be called on a screen of a signed-in user');
  return client;
}

export function useFlightState<Selection>(select: (state: FlightState) => Selection): Selection {
  return useStore(useFlightClient().store, select);
}
