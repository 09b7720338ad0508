import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { addGuest, type GuestRequest, removeGuest, updateGuest } from '@/api/generated';

import { useFlightActions } from '../activeFlight/useActiveFlight';

export function useAddGuest(flightId: string): UseMutationResult<void, Error, GuestRequest> {
  const { updateFlight } = useFlightActions();
  return useMutation({
    mutationFn: async (body: GuestRequest) =>
      updateFlight((await addGuest({ path: { flightId }, body })).data),
  });
}

export function useUpdateGuest(flightId: string): UseMutationResult<void, Error, GuestRequest> {
  const { updateFlight } = useFlightActions();
  return useMutation({
    mutationFn: async ({ roundId, ...body }: GuestRequest) =>
      updateFlight((await updateGuest({ path: { flightId, roundId }, body })).data),
  });
}

export function useRemoveGuest(flightId: string): UseMutationResult<void, Error, string> {
  const { updateFlight } = useFlightActions();
  return useMutation({
    mutationFn: async (roundId: string) =>
      updateFlight((await removeGuest({ path: { flightId, roundId } })).data),
  });
}
