import { MS_PER_SECOND, type Timestamp } from '@fairpace/domain';

import type { LiveFlights } from '@/api/generated';
import { useNow } from '@/hooks/common/useNow';

const PACE_CLOCK_INTERVAL_MS = 5 * MS_PER_SECOND;

/** The current time, which is never earlier than `live` itself. */
export function usePaceClock(live: LiveFlights | undefined): Timestamp {
  return Math.max(useNow(PACE_CLOCK_INTERVAL_MS), live?.serverTime ?? 0);
}
