import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { callForHelp, cancelHelpCall, type HelpRequest, type HelpStatus } from '@/api/generated';
import { getHelpStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';
import { useSocketEvent } from '../common/useSocket';

interface HelpCallControls {
  /** Undefined while the server has not answered. */
  status: HelpStatus | undefined;
  call: Mutation<HelpRequest, HelpStatus>;
  /** The variable is the call's id. */
  cancellation: Mutation<string>;
}

/** A call is never queued: a golfer must know at once when it has reached nobody. */
export function useHelpCall(flightId: string): HelpCallControls {
  const client = useQueryClient();
  const options = getHelpStatusOptions({ path: { flightId } });
  const { data, refetch } = useQuery({
    ...options,
    gcTime: 0,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  const storeStatus = (status: HelpStatus): unknown =>
    client.setQueryData(options.queryKey, status);
  useSocketEvent('marshalling:update', () => void refetch());

  return {
    status: data,
    call: useIdempotentMutation(
      (callId, body: HelpRequest) => callForHelp({ path: { flightId, callId }, body }),
      storeStatus,
    ),
    cancellation: useMutation({
      mutationFn: (callId: string) => cancelHelpCall({ path: { flightId, callId } }),
      onSuccess: (response) => storeStatus(response.data),
    }),
  };
}
