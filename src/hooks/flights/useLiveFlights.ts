import {
  type QueryFunction,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { LiveFlights, SocketEvents } from '@/api/generated';
import {
  applyPositions,
  fetchLiveFlights,
  type FlightSource,
  requiresRefetch,
} from '@/api/liveFlights';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { useSocketEvent } from '../common/useSocket';
import { useStaffQueryPersistence } from '../staff/useStaffQueryPersistence';

const LIVE_FLIGHTS_KEY = 'liveFlights';

function useQueryOptions(source: FlightSource): {
  queryKey: QueryKey;
  queryFn: QueryFunction<LiveFlights>;
} {
  const client = useQueryClient();
  const persistence = useStaffQueryPersistence();
  const isOverview = 'courseId' in source && !('isWholeDay' in source);
  const queryKey = [LIVE_FLIGHTS_KEY, source];
  return {
    ...(isOverview && persistence),
    queryKey,
    queryFn: async ({ signal }) => {
      const response = await fetchLiveFlights(source, signal);
      const storedFlights = client.getQueryData<LiveFlights>(queryKey)?.flights ?? [];
      // A position that arrived during the request can be newer than the response.
      return applyPositions(
        response,
        storedFlights.map((flight) => ({ ...flight, flightId: flight.id })),
      );
    },
  };
}

/** The flights of `source`. Positions come from the socket; any other change is refetched. */
export function useLiveFlights(
  source: FlightSource,
  { isEnabled = true } = {},
): UseQueryResult<LiveFlights> {
  const client = useQueryClient();
  const options = useQueryOptions(source);
  const { queryKey } = options;

  function refetchFlights(): void {
    void refetchAfterChange(client, queryKey);
  }

  // Pace depends on every flight of the courses that share holes, also on those that `source` does not list.
  function isInScope({ courseId }: { courseId: string }): boolean {
    if (!('courseId' in source)) return true;
    const courseIds = client.getQueryData<LiveFlights>(queryKey)?.courseIds ?? [source.courseId];
    return courseIds.includes(courseId);
  }

  function handleMessage({ message }: SocketEvents['message:new']): void {
    if (message.senderRole === 'golfer') refetchFlights();
  }

  useSocketEvent('flight:update', ({ flights }) => {
    const updates = flights.filter(isInScope);
    const live = client.getQueryData<LiveFlights>(queryKey);
    if (live && updates.length > 0) client.setQueryData(queryKey, applyPositions(live, updates));
    if (updates.some((update) => requiresRefetch(live, update))) refetchFlights();
  });
  useSocketEvent('course:update', (update) => {
    if (isInScope(update)) refetchFlights();
  });
  useSocketEvent('message:new', handleMessage);
  useSocketEvent('message:ack', handleMessage);
  useSocketEvent('intervention:new', refetchFlights);
  useSocketEvent('connect', refetchFlights);

  // Each `setQueryData` restarts `refetchInterval`, so it would never fire on a busy course.
  // This timer restarts only with a response.
  const query = useQuery({ ...options, enabled: isEnabled });
  const responseTime = query.data?.serverTime;
  const pollFlights = useEffectEvent(refetchFlights);
  useEffect(() => {
    const timer = setInterval(() => pollFlights(), LIVE_REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [responseTime]);

  return query;
}

/** A value derived from what `useLiveFlights` has loaded. The caller renders only when it changes. */
export function useLiveFlightsSelector<Value>(
  source: FlightSource,
  select: (live: LiveFlights) => Value,
): Value | undefined {
  return useQuery({ ...useQueryOptions(source), enabled: false, select }).data;
}

export function useLiveFlightsRefetch(): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchAfterChange(client, [LIVE_FLIGHTS_KEY]);
}
