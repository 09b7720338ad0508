import { useMutation } from '@tanstack/react-query';

import { deleteSighting, saveSighting, type SightingRequest } from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import { useLiveFlightsRefetch } from '../flights/useLiveFlights';

/** Saving the same `id` again corrects the sighting. */
export function useSaveSighting(courseId: string): Mutation<SightingRequest & { id: string }> {
  const refetchFlights = useLiveFlightsRefetch();
  return useMutation({
    mutationFn: ({ id, ...body }) => saveSighting({ path: { courseId, sightingId: id }, body }),
    onSuccess: refetchFlights,
  });
}

export function useDeleteSighting(courseId: string): Mutation<string> {
  const refetchFlights = useLiveFlightsRefetch();
  return useMutation({
    mutationFn: (sightingId) => deleteSighting({ path: { courseId, sightingId } }),
    onSuccess: refetchFlights,
  });
}
