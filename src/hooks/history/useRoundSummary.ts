import { findOwnCard, summarizeRound } from '@fairpace/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RoundSummary } from '@/api/generated';
import { getRoundSummaryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { RECENT_QUERY_OPTIONS } from '@/api/queryPersistence';
import type { QueryState } from '@/api/queryState';
import { createOpenRoundSummary } from '@/services/flight/history/roundSummary';

import { useSocketEvent } from '../common/useSocket';
import { useSyncedAt, useSyncStatus } from '../outbox/useSyncStatus';
import { useOptionalActiveFlight } from '../activeFlight/useActiveFlight';
import { useEditedCards, useStoredScorecard } from '../activeFlight/useScorecard';
import { useArchivedRound } from './useRoundArchive';

/** The summary of one of the user's rounds, with unsent edits. The open round needs no signal. */
export function useRoundSummary(roundId: string): QueryState<RoundSummary> {
  const {
    data: fetched,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({ ...getRoundSummaryOptions({ path: { roundId } }), ...RECENT_QUERY_OPTIONS });
  useSocketEvent('scorecard:update', ({ flightId }) => {
    if (flightId === fetched?.flightId) void refetch();
  });
  const isSynced = useSyncStatus().pendingCount === 0;
  useEffect(() => {
    if (isSynced) void refetch({ cancelRefetch: false });
  }, [isSynced, refetch]);

  const activeFlight = useOptionalActiveFlight();
  const syncedAt = useSyncedAt();
  const storedCard = findOwnCard(useStoredScorecard(roundId)?.players ?? [], roundId);
  const archived = useArchivedRound(roundId);
  const closedSummary = archived && archived.closedAt > dataUpdatedAt ? archived.summary : fetched;
  const summary =
    activeFlight && storedCard
      ? createOpenRoundSummary(activeFlight, storedCard, fetched)
      : closedSummary;
  const [card] = useEditedCards(summary?.flightId, summary ? [summary.card] : []);
  const data = summary && card && { ...summary, card, totals: summarizeRound(card) };

  return storedCard && syncedAt !== null
    ? { data, dataUpdatedAt: syncedAt, error: null, refetch }
    : { data, dataUpdatedAt: dataUpdatedAt || (archived?.closedAt ?? 0), error, refetch };
}
