import { MS_PER_SECOND, type Timestamp } from '@fairpace/domain';
import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/stores/clockStore';

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MS_PER_SECOND);
  return () => clearInterval(timer);
}

/** False for a null `deadline`. The component renders again only when the result changes. */
export function useHasPassed(deadline: Timestamp | null): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => deadline !== null && getServerTime() > deadline,
  );
}
