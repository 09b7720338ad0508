import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  markRepliesRead,
  type Message,
  type MessageRequest,
  sendMessage,
  sendSkipRequest,
  type SocketEvents,
} from '@/api/generated';
import {
  listMessagesOptions,
  listMessagesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';
import { useIsAppFocused } from '../common/useIsAppFocused';
import { useSocketEvent } from '../common/useSocket';
import { useLiveFlightsRefetch } from '../flights/useLiveFlights';

// The staff side of a flight's thread. Golfers use useActiveFlightMessages, which works offline.

function useMessagesRefetch(flightId: string): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchAfterChange(client, listMessagesQueryKey({ path: { flightId } }));
}

export function isUnreadReply({ senderRole, ackAt }: Message): boolean {
  return senderRole === 'golfer' && ackAt === null;
}

export function useFlightMessages(flightId: string): UseQueryResult<Message[], unknown> {
  const refetchMessages = useMessagesRefetch(flightId);

  function handleMessage({ message }: SocketEvents['message:new']): void {
    if (message.flightId === flightId) void refetchMessages();
  }

  useSocketEvent('message:new', handleMessage);
  useSocketEvent('message:ack', handleMessage);
  useSocketEvent('connect', refetchMessages);
  return useQuery({
    ...listMessagesOptions({ path: { flightId } }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** Marks the replies in `query` as read, unless the app is in the background. */
export function useReadReceipts(
  flightId: string,
  query: UseQueryResult<Message[], unknown>,
  { isEnabled }: { isEnabled: boolean },
): void {
  const isDue = useIsAppFocused() && isEnabled && query.data?.some(isUnreadReply);
  const { mutate } = useMutation({
    mutationFn: () => markRepliesRead({ path: { flightId } }),
    onSuccess: useLiveFlightsRefetch(),
  });

  // Each refetch changes `dataUpdatedAt`, which retries a failed request.
  useEffect(() => {
    if (isDue) mutate();
  }, [isDue, mutate, query.dataUpdatedAt]);
}

/** Keeps a flight's unsent text in the user's query cache while another flight is open. */
export function useUnsentText(flightId: string): [string | undefined, (text: string) => void] {
  const client = useQueryClient();
  const queryKey = ['unsentText', flightId];
  const storeText = useLatestCallback((text: string) => client.setQueryData(queryKey, text));
  return [client.getQueryData<string>(queryKey), storeText];
}

export function useSendMessage(flightId: string): Mutation<Omit<MessageRequest, 'id'>> {
  return useIdempotentMutation(
    (id, draft: Omit<MessageRequest, 'id'>) =>
      sendMessage({ path: { flightId }, body: { ...draft, id } }),
    useMessagesRefetch(flightId),
  );
}

export function useSendSkipRequest(flightId: string): Mutation<number> {
  return useIdempotentMutation(
    (id, holeNumber: number) => sendSkipRequest({ path: { flightId }, body: { id, holeNumber } }),
    useMessagesRefetch(flightId),
  );
}
