import { MS_PER_SECOND, type Timestamp } from '@fairpace/domain';

import type { LiveFlights } from '@/api/generated';
import { useNow } from '@/hooks/useNow';

import { type FlightSummary, summarizeFlights } from './flightSummaries';

const PACE_CLOCK_INTERVAL_MS = 5 * MS_PER_SECOND;

/** The current time, which is never earlier than `live` itself. */
export function usePaceClock(live: LiveFlights | undefined): Timestamp {
  return Math.max(useNow(PACE_CLOCK_INTERVAL_MS), live?.serverTime ?? 0);
}

/** The flights of `live` in list order, with deltas that advance with the clock. */
export function useFlightSummaries(live: LiveFlights): FlightSummary[] {
  return summarizeFlights(live, usePaceClock(live));
}
