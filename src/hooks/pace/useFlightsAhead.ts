import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FlightsAhead } from '@/api/generated';
import { getFlightsAheadOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';

import { useSocketEvent } from '../common/useSocket';

/** Fetches only while the calling screen is focused, to save mobile data. */
export function useFlightsAhead(flightId: string): UseQueryResult<FlightsAhead> {
  const isFocused = useIsFocused();
  const query = useQuery({
    ...getFlightsAheadOptions({ query: { flightId } }),
    ...PERSISTED_QUERY_OPTIONS,
    enabled: isFocused,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  useSocketEvent('flight:update', ({ flights }) => {
    if (isFocused && flights.some((update) => update.flightId === flightId)) void query.refetch();
  });
  return query;
}
