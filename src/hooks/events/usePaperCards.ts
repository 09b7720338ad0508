import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PaperCardsRequest, savePaperCards, type Scorecard } from '@/api/generated';
import { getScorecardOptions } from '@/api/generated/@tanstack/react-query.gen';

import type { Mutation } from '../common/useIdempotentMutation';
import { useEventMutation } from './useEvents';

/** Never cached: the grid starts from the scores as they are now. */
export function useFlightScorecard(flightId: string): UseQueryResult<Scorecard, unknown> {
  return useQuery({ ...getScorecardOptions({ path: { flightId } }), gcTime: 0 });
}

export function useSavePaperCards(eventId: string, flightId: string): Mutation<PaperCardsRequest> {
  return useEventMutation(eventId, (body: PaperCardsRequest) =>
    savePaperCards({ path: { flightId }, body }),
  );
}
