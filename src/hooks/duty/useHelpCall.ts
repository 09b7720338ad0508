import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { HelpRequest, HelpStatus } from '@/api/generated';
import { getHelpStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import {
  callForHelp,
  cancelHelpCall,
  findQueuedHelpCall,
  type QueuedHelpCall,
} from '@/services/flight/actions/helpActions';

import { useFlightClient, useFlightState } from '../activeFlight/useFlightClient';
import { useSocketEvent } from '../common/useSocket';

interface HelpCallControls {
  queuedCall: QueuedHelpCall | undefined;
  /** `queuedCall`, once a request has failed. */
  unsentCall: QueuedHelpCall | undefined;
  call: UseMutationResult<void, Error, Pick<HelpRequest, 'reason' | 'position'>>;
  /** The variable is the call's id. */
  cancellation: UseMutationResult<void, Error, string>;
}

export function useHelpCall(): HelpCallControls {
  const client = useFlightClient();
  const queuedCall = useFlightState(findQueuedHelpCall);
  const hasFailed = useFlightState((state) => state.isRetrying && queuedCall !== undefined);
  return {
    queuedCall,
    unsentCall: hasFailed ? queuedCall : undefined,
    call: useMutation({ mutationFn: (request) => callForHelp(client, request) }),
    cancellation: useMutation({ mutationFn: (callId) => cancelHelpCall(client, callId) }),
  };
}

/** Calls `listener` with the response to each call or cancellation that the outbox delivers. */
export function useHelpDelivery(listener: (status: HelpStatus) => void): void {
  const { store } = useFlightClient();
  const handleDelivery = useLatestCallback(listener);
  useEffect(
    () =>
      store.subscribe(({ savedHelpStatus }, previous) => {
        if (savedHelpStatus && savedHelpStatus !== previous.savedHelpStatus)
          handleDelivery(savedHelpStatus);
      }),
    [store, handleDelivery],
  );
}

/** Undefined while the server has not answered. A call whose cancellation is queued is left out. */
export function useHelpStatus(flightId: string): HelpStatus | undefined {
  const queryClient = useQueryClient();
  const options = getHelpStatusOptions({ path: { flightId } });
  const { data, refetch } = useQuery({
    ...options,
    gcTime: 0,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  useSocketEvent('marshalling:update', () => void refetch());
  useHelpDelivery((status) => queryClient.setQueryData(options.queryKey, status));
  const isCancelled = useFlightState(({ queuedOperations }) =>
    queuedOperations.some(
      (operation) => operation.type === 'cancel_help_call' && operation.callId === data?.call?.id,
    ),
  );
  return data && isCancelled ? { ...data, call: null } : data;
}
