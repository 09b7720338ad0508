import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  type BroadcastResult,
  delayCourseFlights,
  delayEventFlights,
  listCourseDelays,
  listEventDelays,
  shortenCourseDelay,
  shortenEventDelay,
  type StartDelay,
  type StartDelayRequest,
} from '@/api/generated';
import { getStartSheetQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { FlightScope } from '@/api/liveFlights';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';
import { useLiveFlightsRefetch } from './useLiveFlights';

const QUERY_KEY = 'startDelays';

export function useStartDelays(scope: FlightScope): UseQueryResult<StartDelay[]> {
  return useQuery({
    queryKey: [QUERY_KEY, scope],
    queryFn: async () => {
      const { data } = await ('courseId' in scope
        ? listCourseDelays({ path: scope })
        : listEventDelays({ path: scope }));
      return data;
    },
    staleTime: 0,
  });
}

function useTeeTimesRefetch(scope: FlightScope): () => Promise<unknown> {
  const client = useQueryClient();
  const refetchFlights = useLiveFlightsRefetch();
  return () =>
    Promise.all([
      refetchFlights(),
      refetchAfterChange(client, [QUERY_KEY]),
      'eventId' in scope && refetchAfterChange(client, getStartSheetQueryKey({ path: scope })),
    ]);
}

export function useAddDelay(
  scope: FlightScope,
): Mutation<Omit<StartDelayRequest, 'id'>, BroadcastResult> {
  return useIdempotentMutation(
    (id, request: Omit<StartDelayRequest, 'id'>) =>
      'courseId' in scope
        ? delayCourseFlights({ path: scope, body: { id, ...request } })
        : delayEventFlights({ path: scope, body: { id, ...request } }),
    useTeeTimesRefetch(scope),
  );
}

/** 0 minutes undoes the delay. */
export function useShortenDelay(
  scope: FlightScope,
): Mutation<{ delayId: string; minutes: number }> {
  return useMutation({
    mutationFn: ({ delayId, minutes }) =>
      'courseId' in scope
        ? shortenCourseDelay({ path: { ...scope, delayId }, body: { minutes } })
        : shortenEventDelay({ path: { ...scope, delayId }, body: { minutes } }),
    onSuccess: useTeeTimesRefetch(scope),
  });
}
