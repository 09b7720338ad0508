import { useFocusEffect } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { differenceBy, sortBy } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { GolferStatistics, PastRound, PastRoundsPage } from '@/api/generated';
import {
  getGolferStatisticsOptions,
  listPastRoundsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';

import { useSocketEvent } from '../common/useSocket';
import { useSyncStatus } from '../outbox/useSyncStatus';
import { useFlightClient, useFlightState } from '../activeFlight/useFlightClient';
import { useRoundArchive } from './useRoundArchive';

const PAGE_OPTIONS = { query: { limit: 10 } };

function selectRounds({ pages }: InfiniteData<PastRoundsPage>): PastRound[] {
  return pages.flatMap((page) => page.rounds);
}

interface PastRounds {
  query: UseInfiniteQueryResult<PastRound[], unknown>;
  /** Newest first, with the rounds that ended on this phone since `query` was fetched. */
  rounds: PastRound[];
}

export function usePastRounds(): PastRounds {
  const query = useInfiniteQuery({
    ...listPastRoundsInfiniteOptions(PAGE_OPTIONS),
    ...PERSISTED_QUERY_OPTIONS,
    initialPageParam: {},
    getNextPageParam: (page) => page.nextCursor,
    select: selectRounds,
  });
  const { data: listedRounds = [], dataUpdatedAt } = query;
  const { store, handleError } = useFlightClient();
  const archive = useRoundArchive();
  useEffect(() => {
    const { queuedOperations } = store.getState();
    const supersededRounds = archive.store
      .getState()
      .filter(({ closedAt }) => closedAt < dataUpdatedAt)
      .filter(({ summary }) =>
        queuedOperations.every(({ flightId }) => flightId !== summary.flightId),
      );
    archive.removeRounds(supersededRounds.map(({ summary }) => summary.id)).catch(handleError);
  }, [archive, store, handleError, dataUpdatedAt]);

  const archivedRounds = sortBy(useStore(archive.store), [({ closedAt }) => -closedAt]);
  const unlistedRounds = differenceBy(
    archivedRounds.map(({ summary }) => summary),
    listedRounds,
    ({ id }) => id,
  );
  return { query, rounds: [...unlistedRounds, ...listedRounds] };
}

export function useGolferStatistics(): UseQueryResult<GolferStatistics, unknown> {
  return useQuery({ ...getGolferStatisticsOptions(), ...PERSISTED_QUERY_OPTIONS });
}

/** Refetches the history on focus, when the outbox empties or the round ends, and after a correction. */
export function useRoundHistorySync(): void {
  const queryClient = useQueryClient();
  const isSynced = useSyncStatus().pendingCount === 0;
  const flightIdInPlay = useFlightState(({ cachedFlight, progress }) =>
    progress.status === 'finished' ? undefined : cachedFlight?.flight.id,
  );
  const invalidateHistory = useCallback(() => {
    const queries = [listPastRoundsInfiniteOptions(PAGE_OPTIONS), getGolferStatisticsOptions()];
    for (const { queryKey } of queries) void queryClient.invalidateQueries({ queryKey });
  }, [queryClient]);

  useFocusEffect(
    useCallback(() => {
      if (isSynced && !flightIdInPlay) invalidateHistory();
    }, [invalidateHistory, isSynced, flightIdInPlay]),
  );
  useSocketEvent('scorecard:update', ({ flightId }) => {
    if (flightId !== flightIdInPlay) invalidateHistory();
  });
}
