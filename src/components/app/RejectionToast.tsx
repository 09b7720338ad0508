import { useEffect } from 'react';

import { useToast } from '@/components/common';
import { describeRejection, listSyncRows } from '@/components/sync/syncRows';
import { useOutboxState } from '@/hooks/outbox/useOutboxClient';

/** A queued write by staff can be refused on any screen, long after it was made. */
export default function RejectionToast(): null {
  const deadLetter = useOutboxState((state) => state.lastRejection);
  const showToast = useToast();

  useEffect(() => {
    if (deadLetter?.flightId !== null) return;
    const title = listSyncRows([deadLetter])[0]?.title;
    showToast(`${title} could not be saved. ${describeRejection(deadLetter)}`, {
      isError: true,
      isPersistent: true,
    });
  }, [deadLetter, showToast]);
  return null;
}
