import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import { type GolferMatch, type GolferRounds, searchGolfers } from '@/api/generated';
import {
  getGolferRoundsOptions,
  searchGolfersQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

const SEARCH_DEBOUNCE_MS = 250;

export function useGolferSearch(clubId: string, search: string): UseQueryResult<GolferMatch[]> {
  const options = { path: { clubId }, query: { search } };
  return useQuery({
    queryKey: searchGolfersQueryKey(options),
    queryFn: async ({ signal }) => {
      // The next keystroke aborts `signal`.
      await delay(SEARCH_DEBOUNCE_MS, { signal });
      return (await searchGolfers({ ...options, signal })).data;
    },
    placeholderData: keepPreviousData,
  });
}

export function useGolferRounds(
  clubId: string,
  golfer: { name: string; userId?: string },
): UseQueryResult<GolferRounds, unknown> {
  return useQuery(getGolferRoundsOptions({ path: { clubId }, query: golfer }));
}
