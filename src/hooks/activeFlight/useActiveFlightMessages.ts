import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/api/generated';
import {
  createMessageActions,
  type MessageActions,
} from '@/services/flight/actions/messageActions';
import { applyMessageOperations, isUnread, markIfLapsed } from '@/services/flight/messages';

import { useActiveFlight } from './useActiveFlight';
import { useFlightClient, useFlightState } from './useFlightClient';

interface ActiveFlightMessages extends MessageActions {
  /** Oldest first. `isPending` marks a reply, acknowledgement or answer that is not sent yet. */
  messages: (Message & { isPending: boolean })[];
  /** The number of messages from staff that nobody in the flight has acknowledged. */
  unreadCount: number;
}

export function useActiveFlightMessages(): ActiveFlightMessages {
  const client = useFlightClient();
  const {
    flight,
    progress: { holeLogs },
  } = useActiveFlight();
  const flightId = flight.id;
  const stored = useFlightState(({ cachedFlight }) => cachedFlight?.messages);
  const operations = useFlightState(
    useShallow(({ queuedOperations }) =>
      queuedOperations.filter(
        (operation) => 'messageId' in operation || 'suspensionId' in operation,
      ),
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
