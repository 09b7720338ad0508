import { calculateDeltaMinutes, MS_PER_SECOND, type Timestamp } from '@fairpace/domain';

import { useNow } from '../common/useNow';
import type { ActiveRound } from './useActiveRound';

const PACE_CLOCK_INTERVAL_MS = 5 * MS_PER_SECOND;

interface RoundPace {
  now: Timestamp;
  deltaMin: number;
}

/** The flight's delta from the phone's own hole log. It advances without the server. */
export function useRoundPace({ progress, flight, clockStoppedAt }: ActiveRound): RoundPace {
  const now = useNow(PACE_CLOCK_INTERVAL_MS);
  return {
    now,
    deltaMin: calculateDeltaMinutes(progress.holeLogs, flight.suspensions, clockStoppedAt ?? now),
  };
}
