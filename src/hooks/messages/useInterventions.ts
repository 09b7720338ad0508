import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { dispatchMarshal, type Intervention } from '@/api/generated';
import {
  listInterventionsOptions,
  listInterventionsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';
import { useSocketEvent } from '../common/useSocket';
import { applyVisitOperation, useUnsentVisits, useVisitSentListener } from '../duty/useLogVisit';
import { useLiveFlightsRefetch } from '../flights/useLiveFlights';

function useInterventionsRefetch(flightId: string): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchAfterChange(client, listInterventionsQueryKey({ path: { flightId } }));
}

export function useInterventions(flightId: string): UseQueryResult<Intervention[], unknown> {
  const refetchInterventions = useInterventionsRefetch(flightId);
  const unsentVisits = useUnsentVisits(flightId);

  useVisitSentListener(refetchInterventions);
  useSocketEvent('connect', refetchInterventions);
  useSocketEvent('intervention:new', (event) => {
    if (event.flightId === flightId) void refetchInterventions();
  });
  return useQuery({
    ...listInterventionsOptions({ path: { flightId } }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    select: (interventions) => unsentVisits.reduce(applyVisitOperation, interventions),
  });
}

/** The variable is the id of the marshal to alert. */
export function useDispatchMarshal(flightId: string): Mutation<string | undefined> {
  const refetchInterventions = useInterventionsRefetch(flightId);
  const refetchFlights = useLiveFlightsRefetch();

  return useIdempotentMutation(
    (id, marshalId: string | undefined) =>
      dispatchMarshal({ path: { flightId }, body: { id, marshalId } }),
    () => Promise.all([refetchInterventions(), refetchFlights()]),
  );
}
