import { useMutation } from '@tanstack/react-query';

import { isConnectionError } from '@/api/errors';
import type { StaffOperation, StaffOperationContent } from '@/services/flight/outbox/operations';
import { sendStaffOperation } from '@/services/flight/outbox/staffOperations';
import { getServerTime } from '@/stores/clockStore';

import type { Mutation } from '../common/useIdempotentMutation';
import { useOutboxClient } from './useOutboxClient';

export interface StaffWriteResult {
  isQueued: boolean;
}

/**
 * A write whose refusal the user must see at once. It is sent directly, and waits in the outbox
 * only without a connection. It stays pending until `refetchData` shows it.
 */
export function useStaffWrite<Content extends StaffOperationContent>(
  refetchData: () => Promise<void>,
): Mutation<Content, StaffWriteResult> {
  const client = useOutboxClient();

  async function sendOrQueue(content: StaffOperationContent): Promise<StaffWriteResult> {
    if (!client) throw new Error(`${content.type} was written before the outbox was read`);
    const operation: StaffOperation = { ...content, flightId: null, at: getServerTime() };
    // A request must not overtake a queued write, which it may undo.
    if (!client.store.getState().queuedOperations.some(({ type }) => type === content.type)) {
      try {
        await sendStaffOperation(client.store, operation);
        await refetchData();
        return { isQueued: false };
      } catch (error) {
        if (!isConnectionError(error)) throw error;
      }
    }
    await client.outbox.addOperation(operation);
    return { isQueued: true };
  }

  return useMutation({ mutationFn: (content: Content) => sendOrQueue(content) });
}
