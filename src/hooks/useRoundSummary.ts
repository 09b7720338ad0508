import { calculateRoundTime, summarizeRound } from '@fairpace/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PlayerCard, RoundSummary } from '@/api/generated';
import { getRoundSummaryOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/components/common/states/QueryView';
import { getServerTime } from '@/stores/clockStore';
import { toLocalDate } from '@/utils';

import { type ActiveRound, useOptionalActiveRound } from './useActiveRound';
import { useEditedCards, useStoredScorecard } from './useScorecard';
import { useSyncedAt, useSyncStatus } from './useSyncStatus';

/** Only the comparisons with earlier rounds need the server's `fetched` summary. */
function createOpenRoundSummary(
  { roundId, flight, progress, clockStoppedAt }: ActiveRound,
  card: PlayerCard,
  fetched: RoundSummary | undefined,
): RoundSummary {
  return {
    isPersonalBest: false,
    averageFairwayPoints: null,
    sponsors: [],
    waitMinutes: flight.pace.waitMinutes,
    ...fetched,
    id: roundId,
    flightId: flight.id,
    flightStatus: progress.status,
    hasLeft: false,
    courseId: flight.courseId,
    courseName: flight.courseName,
    teeSetName: card.teeSetName,
    playDate: toLocalDate(flight.plan.teeTime, flight.utcOffsetMinutes),
    event: flight.event,
    card,
    totals: summarizeRound(card),
    time: calculateRoundTime(
      progress.holeLogs,
      flight.suspensions,
      clockStoppedAt ?? getServerTime(),
    ),
  };
}

/** The summary of one of the user's rounds, with unsent edits. The open round needs no signal. */
export function useRoundSummary(roundId: string): QueryState<RoundSummary> {
  const {
    data: fetched,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery(getRoundSummaryOptions({ path: { roundId } }));
  const isSynced = useSyncStatus().pendingCount === 0;
  useEffect(() => {
    if (isSynced) void refetch({ cancelRefetch: false });
  }, [isSynced, refetch]);

  const activeRound = useOptionalActiveRound();
  const syncedAt = useSyncedAt();
  const storedCard = useStoredScorecard(roundId)?.players.find((card) => card.roundId === roundId);
  const summary =
    activeRound && storedCard ? createOpenRoundSummary(activeRound, storedCard, fetched) : fetched;
  const [card] = useEditedCards(summary?.flightId, summary ? [summary.card] : []);
  const data = summary && card && { ...summary, card, totals: summarizeRound(card) };

  return storedCard && syncedAt !== null
    ? { data, dataUpdatedAt: syncedAt, error: null, refetch }
    : { data, dataUpdatedAt, error, refetch };
}
