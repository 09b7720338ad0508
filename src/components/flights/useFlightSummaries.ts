import type { LiveFlights } from '@/api/generated';

import { type FlightSummary, summarizeFlights } from './flightSummaries';
import { usePaceClock } from './usePaceClock';

/** The flights of `live` in list order, with deltas that advance with the clock. */
export function useFlightSummaries(live: LiveFlights): FlightSummary[] {
  return summarizeFlights(live, usePaceClock(live));
}
