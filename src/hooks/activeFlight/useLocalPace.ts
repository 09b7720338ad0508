import { calculateDeltaMinutes, MS_PER_SECOND, type Timestamp } from '@fairpace/domain';

import { useNow } from '../common/useNow';
import type { ActiveFlight } from './useActiveFlight';

const PACE_CLOCK_INTERVAL_MS = 5 * MS_PER_SECOND;

interface LocalPace {
  now: Timestamp;
  deltaMin: number;
}

/** The flight's delta from the phone's own hole log. It advances without the server. */
export function useLocalPace({ progress, flight, clockStoppedAt }: ActiveFlight): LocalPace {
  const now = useNow(PACE_CLOCK_INTERVAL_MS);
  return {
    now,
    deltaMin: calculateDeltaMinutes(progress.holeLogs, flight.suspensions, clockStoppedAt ?? now),
  };
}
