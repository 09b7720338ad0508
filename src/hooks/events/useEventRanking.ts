import { MS_PER_MINUTE, type RoundTotals } from '@fairpace/domain';
import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { EventRanking } from '@/api/generated';
import { getEventRankingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';

import { useSocketEvent } from '../common/useSocket';
import { useSyncStatus } from '../outbox/useSyncStatus';

type RankingQuery = UseQueryResult<EventRanking, unknown>;

/** The Hole view shows for hours, and in a large event some score changes every few seconds. */
const OWN_RANKING_REFETCH_INTERVAL_MS = 3 * MS_PER_MINUTE;

function useRankingQuery(
  eventId: string | undefined,
  scope: 'nearby' | 'all',
  refetchInterval: number,
  boardIndex?: number,
): RankingQuery {
  const isFocused = useIsFocused();
  return useQuery({
    ...getEventRankingOptions({ path: { eventId: eventId ?? '' }, query: { scope, boardIndex } }),
    placeholderData: keepPreviousData,
    enabled: isFocused && eventId !== undefined,
    refetchInterval,
  });
}

/** The leaders and the rows around the user, live while the screen is visible. */
export function useNearbyRanking(eventId: string | undefined): RankingQuery {
  const query = useRankingQuery(eventId, 'nearby', LIVE_REFETCH_INTERVAL_MS);
  useSocketEvent('leaderboard:update', (update) => {
    if (update.eventId === eventId && query.isEnabled && focusManager.isFocused())
      void query.refetch({ cancelRefetch: false });
  });
  return query;
}

/** The whole field. It is too large to download again on each `leaderboard:update`. */
export function useFullRanking(eventId: string, boardIndex: number | undefined): RankingQuery {
  return useRankingQuery(eventId, 'all', LIVE_REFETCH_INTERVAL_MS, boardIndex);
}

/** The ranking for the user's position. It is refetched rarely, and after the user's own scores. */
export function useOwnRanking(
  eventId: string | undefined,
  totals: Pick<RoundTotals, 'gross' | 'fairwayPoints'>,
): EventRanking | undefined {
  const { data, refetch, isEnabled } = useRankingQuery(
    eventId,
    'nearby',
    OWN_RANKING_REFETCH_INTERVAL_MS,
  );
  const { pendingCount } = useSyncStatus();
  const isOutdated = data?.rows.some(
    (row) =>
      row.isOwn && (row.gross !== totals.gross || row.fairwayPoints !== totals.fairwayPoints),
  );
  const isRefetchDue = isEnabled && isOutdated && pendingCount === 0;
  useEffect(() => {
    if (isRefetchDue) void refetch();
  }, [isRefetchDue, refetch]);
  return data;
}
