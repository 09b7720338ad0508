import { MS_PER_HOUR } from '@fairpace/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { resolveApiUrl } from '@/api/apiClient';
import * as api from '@/api/generated';
import { listFlightSponsorsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';
import type { PickedFile } from '@/services/files/types';

import { useSocketEvent } from '../common/useSocket';

/** With `eventId`, the event's own sponsors; without it, the club's. */
export interface SponsorScope {
  clubId: string;
  eventId?: string;
}

interface SponsorChange {
  sponsorId: string;
  body: api.SponsorRequest;
}

function useSponsorChanges(onChange: () => unknown): void {
  useSocketEvent('course:update', ({ change }) => change === 'sponsors' && onChange());
  // The event of a change is lost while the device has no signal.
  useSocketEvent('connect', () => onChange());
}

/** The sponsors that a flight sees, with the event's placements already preferred to the club's. */
export function useFlightSponsors(flightId: string): api.Sponsor[] {
  const { data: sponsors, refetch } = useQuery({
    ...listFlightSponsorsOptions({ path: { flightId } }),
    ...PERSISTED_QUERY_OPTIONS,
    staleTime: MS_PER_HOUR,
  });
  useSponsorChanges(refetch);
  // A later hole may have no signal.
  useEffect(() => {
    for (const { logo } of sponsors ?? []) void Image.prefetch(resolveApiUrl(logo.path));
  }, [sponsors]);
  return sponsors ?? [];
}

export function useManagedSponsors({
  clubId,
  eventId,
}: SponsorScope): UseQueryResult<api.Sponsor[]> {
  const query = useQuery({
    queryKey: ['managedSponsors', clubId, eventId],
    queryFn: async () => {
      const { data } = await (eventId
        ? api.listEventSponsors({ path: { eventId } })
        : api.listClubSponsors({ path: { clubId } }));
      return data;
    },
  });
  useSponsorChanges(query.refetch);
  return query;
}

/** Leaderboards embed their sponsors, so a change invalidates more than the sponsor list. */
function useSponsorMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries() });
}

export function useSaveSponsor({
  clubId,
  eventId,
}: SponsorScope): UseMutationResult<unknown, Error, SponsorChange> {
  return useSponsorMutation(({ sponsorId, body }: SponsorChange) =>
    eventId
      ? api.saveEventSponsor({ path: { eventId, sponsorId }, body })
      : api.saveClubSponsor({ path: { clubId, sponsorId }, body }),
  );
}

export function useDeleteSponsor({
  clubId,
  eventId,
}: SponsorScope): UseMutationResult<unknown, Error, string> {
  return useSponsorMutation((sponsorId: string) =>
    eventId
      ? api.deleteEventSponsor({ path: { eventId, sponsorId } })
      : api.deleteClubSponsor({ path: { clubId, sponsorId } }),
  );
}

export function useUploadSponsorLogo(
  clubId: string,
): UseMutationResult<api.SponsorLogo, Error, PickedFile> {
  return useMutation({
    mutationFn: async ({ requestOptions }: PickedFile) =>
      (await api.uploadSponsorLogo({ path: { clubId }, ...requestOptions })).data,
  });
}
