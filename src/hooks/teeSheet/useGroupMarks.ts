import { useShallow } from 'zustand/react/shallow';

import type { GroupMark, TimedMark } from '@/services/flight/outbox/groupMarks';

import { useOutboxState } from '../outbox/useOutboxClient';
import { type StaffWriteResult, useStaffWrite } from '../outbox/useStaffWrite';
import { useTeeSheetRefetch } from './useTeeSheet';

interface GroupMarker {
  isPending: boolean;
  /** Without a connection, the mark waits in the outbox. `groupName` labels it there. */
  markGroup: (mark: GroupMark, groupName: string) => Promise<StaffWriteResult>;
}

/** Oldest first. */
export function useQueuedMarks(): TimedMark[] {
  return useOutboxState(
    useShallow(({ queuedOperations }) =>
      queuedOperations.filter((operation) => operation.type === 'mark_group'),
    ),
  );
}

export function useGroupMarker(): GroupMarker {
  const { mutateAsync, isPending } = useStaffWrite(useTeeSheetRefetch());
  return {
    isPending,
    markGroup: (mark, groupName) => mutateAsync({ type: 'mark_group', mark, groupName }),
  };
}
