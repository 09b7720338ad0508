import type { LiveFlights } from '@/api/generated';
import type { QueryState } from '@/api/queryState';
import { toLocalDate } from '@/utils';

import { isLiveDataOutdated } from './liveDataAge';
import { usePaceClock } from './usePaceClock';

/** The state of `query` for `QueryView`. It drops flights that a phone stored on an earlier day. */
export function useLiveQueryState(query: QueryState<LiveFlights>): QueryState<LiveFlights> {
  const { data: live, error, refetch } = query;
  const now = usePaceClock(live);
  if (!live) return query;

  const { serverTime, utcOffsetMinutes } = live;
  const isOutdated = isLiveDataOutdated(live, now);
  const isEarlierDay =
    toLocalDate(serverTime, utcOffsetMinutes) !== toLocalDate(now, utcOffsetMinutes);
  const data = isOutdated && isEarlierDay ? undefined : live;
  // The query's own `dataUpdatedAt` also advances with each position from the socket.
  return { data, dataUpdatedAt: serverTime, error, refetch, isOutdated };
}
