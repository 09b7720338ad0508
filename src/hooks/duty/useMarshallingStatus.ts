import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { claimHelpCall, type HelpCall, type MarshallingStatus } from '@/api/generated';
import {
  getMarshallingStatusOptions,
  getMarshallingStatusQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import type { Mutation } from '../common/useIdempotentMutation';
import { useSocketEvent } from '../common/useSocket';

function useStatusRefetch(clubId: string): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchAfterChange(client, getMarshallingStatusQueryKey({ path: { clubId } }));
}

/** Keeps the club's status current, also in a browser tab that is hidden. Mount it once. */
export function useMarshallingFeed(clubId: string): MarshallingStatus | undefined {
  const refetchStatus = useStatusRefetch(clubId);

  useSocketEvent('connect', refetchStatus);
  useSocketEvent('marshalling:update', refetchStatus);
  useSocketEvent('intervention:new', refetchStatus);
  useSocketEvent('message:new', ({ message }) => {
    if (message.senderRole === 'golfer') void refetchStatus();
  });
  useSocketEvent('course:update', ({ change }) => {
    if (change === 'suspension') void refetchStatus();
  });
  return useQuery({
    ...getMarshallingStatusOptions({ path: { clubId } }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    refetchIntervalInBackground: true,
  }).data;
}

/** Reads what `useMarshallingFeed` fetches. */
export function useMarshallingStatus(clubId: string): MarshallingStatus | undefined {
  return useQuery({ ...getMarshallingStatusOptions({ path: { clubId } }), enabled: false }).data;
}

/** The variable is false to hand the call back. */
export function useClaimHelpCall(clubId: string, { id, flightId }: HelpCall): Mutation<boolean> {
  return useMutation({
    mutationFn: (isTaken: boolean) =>
      claimHelpCall({ path: { flightId, callId: id }, body: { isTaken } }),
    onSuccess: useStatusRefetch(clubId),
  });
}
