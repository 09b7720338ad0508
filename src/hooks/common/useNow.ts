import type { Timestamp } from '@fairpace/domain';
import { useEffect, useState } from 'react';

import { getServerTime } from '@/stores/clockStore';

/** For event handlers, which need the time of the event. */
export { getServerTime };

/** The time on the server's clock. The component renders again every `intervalMs`. */
export function useNow(intervalMs: number): Timestamp {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
