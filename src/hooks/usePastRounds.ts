import { useFocusEffect } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { GolferStatistics, PastRound, PastRoundsPage } from '@/api/generated';
import {
  getGolferStatisticsOptions,
  listPastRoundsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';

import { useRoundState } from './useRoundClient';
import { useSyncStatus } from './useSyncStatus';

const PAGE_OPTIONS = { query: { limit: 10 } };

function selectRounds({ pages }: InfiniteData<PastRoundsPage>): PastRound[] {
  return pages.flatMap((page) => page.rounds);
}

/** Newest first. */
export function usePastRounds(): UseInfiniteQueryResult<PastRound[], unknown> {
  return useInfiniteQuery({
    ...listPastRoundsInfiniteOptions(PAGE_OPTIONS),
    ...PERSISTED_QUERY_OPTIONS,
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: selectRounds,
  });
}

export function useGolferStatistics(): UseQueryResult<GolferStatistics, unknown> {
  return useQuery({ ...getGolferStatisticsOptions(), ...PERSISTED_QUERY_OPTIONS });
}

/** Refetches both queries when the screen gains focus, the outbox empties or the round ends. */
export function useRoundHistorySync(): void {
  const queryClient = useQueryClient();
  const isSynced = useSyncStatus().pendingCount === 0;
  const hasRoundEnded = useRoundState(
    ({ round, progress }) => round === null || progress.status === 'finished',
  );
  useFocusEffect(
    useCallback(() => {
      if (!isSynced || !hasRoundEnded) return;
      const queries = [listPastRoundsInfiniteOptions(PAGE_OPTIONS), getGolferStatisticsOptions()];
      for (const { queryKey } of queries) void queryClient.invalidateQueries({ queryKey });
    }, [queryClient, isSynced, hasRoundEnded]),
  );
}
