import { useShallow } from 'zustand/react/shallow';

import { isConnectionError } from '@/api/errors';
import { type GroupMark, sendGroupMark, type TimedMark } from '@/services/flight/outbox/groupMarks';
import type { QueuedOperation } from '@/services/flight/outbox/operations';
import { getServerTime } from '@/stores/clockStore';

import { useOutboxClient, useOutboxState } from '../outbox/useOutboxClient';
import { useTeeSheetMutation } from './useTeeSheetChanges';

interface GroupMarker {
  isPending: boolean;
  /** Without a connection, the mark waits in the outbox. `groupName` labels it there. */
  markGroup: (mark: GroupMark, groupName: string) => Promise<{ isQueued: boolean }>;
}

function isMarkOperation(
  operation: QueuedOperation,
): operation is QueuedOperation & { type: 'mark_group' } {
  return operation.type === 'mark_group';
}

/** Oldest first. */
export function useQueuedMarks(): TimedMark[] {
  return useOutboxState(
    useShallow(({ queuedOperations }) => queuedOperations.filter(isMarkOperation)),
  );
}

export function useGroupMarker(): GroupMarker {
  const client = useOutboxClient();
  const { mutateAsync, isPending } = useTeeSheetMutation(sendGroupMark);

  async function markGroup(mark: GroupMark, groupName: string): Promise<{ isQueued: boolean }> {
    const at = getServerTime();
    // A request must not overtake a queued mark, which it may undo.
    if (!client?.store.getState().queuedOperations.some(isMarkOperation)) {
      try {
        await mutateAsync({ mark, at });
        return { isQueued: false };
      } catch (error) {
        if (!client || !isConnectionError(error)) throw error;
      }
    }
    await client.outbox.addOperation({ type: 'mark_group', flightId: null, at, mark, groupName });
    return { isQueued: true };
  }

  return { isPending, markGroup };
}
