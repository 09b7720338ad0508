import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/api/generated';
import { createMessageActions, type MessageActions } from '@/services/round/messageActions';
import { applyMessageOperations, isUnread, markIfLapsed } from '@/services/round/messages';

import { useActiveRound } from './useActiveRound';
import { useRoundClient, useRoundState } from './useRoundClient';

interface RoundMessages extends MessageActions {
  /** Oldest first. `isPending` marks a reply, acknowledgement or answer that is not sent yet. */
  messages: (Message & { isPending: boolean })[];
  /** The number of messages from staff that nobody in the flight has acknowledged. */
  unreadCount: number;
}

export function useRoundMessages(): RoundMessages {
  const client = useRoundClient();
  const {
    flight,
    progress: { holeLogs },
  } = useActiveRound();
  const flightId = flight.id;
  const stored = useRoundState(({ round }) => round?.messages);
  const operations = useRoundState(
    useShallow(({ entries }) =>
      entries.filter((entry) => 'messageId' in entry || 'suspensionId' in entry),
    ),
  );

  return useMemo(() => {
    const messages = applyMessageOperations(flightId, stored ?? [], operations).map((message) => ({
      ...markIfLapsed(message, holeLogs),
      isPending: !stored?.includes(message),
    }));
    return {
      messages,
      unreadCount: messages.filter(isUnread).length,
      ...createMessageActions(client),
    };
  }, [client, flightId, stored, operations, holeLogs]);
}
