import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type ContestResult,
  type ListPrizesData,
  type PrizeList,
  setContestWinner,
} from '@/api/generated';
import { listContestsOptions, listPrizesOptions } from '@/api/generated/@tanstack/react-query.gen';

import type { Mutation } from '../common/useIdempotentMutation';
import { useEventMutation } from './useEvents';

export type PrizeOptions = ListPrizesData['query'];
type WinnerChoice = { holeNumber: number; participantId: string | null };

export function usePrizes(
  eventId: string,
  query: PrizeOptions,
): UseQueryResult<PrizeList[], unknown> {
  return useQuery({
    ...listPrizesOptions({ path: { eventId }, query }),
    placeholderData: keepPreviousData,
  });
}

export function useContests(eventId: string): UseQueryResult<ContestResult[], unknown> {
  return useQuery(listContestsOptions({ path: { eventId } }));
}

export function useSetContestWinner(eventId: string): Mutation<WinnerChoice> {
  return useEventMutation(eventId, ({ holeNumber, participantId }: WinnerChoice) =>
    setContestWinner({ path: { eventId, holeNumber }, body: { participantId } }),
  );
}
