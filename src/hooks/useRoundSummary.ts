import { calculateRoundTime, summarizeRound, type Timestamp } from '@fairpace/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PlayerCard, RoundSummary, Scorecard } from '@/api/generated';
import {
  getRoundSummaryOptions,
  getScorecardOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { getServerTime } from '@/stores/clockStore';
import { toLocalDate } from '@/utils';

import { type ActiveRound, useOptionalActiveRound } from './useActiveRound';
import { useRoundState } from './useRoundClient';
import { useEditedScorecard } from './useScorecard';
import { useSocketEvent } from './useSocket';
import { useSyncedAt, useSyncStatus } from './useSyncStatus';

/** The part of a query's result that `QueryView` reads. */
interface RoundQuery<Data> {
  data: Data | undefined;
  dataUpdatedAt: Timestamp;
  error: unknown;
  refetch: () => unknown;
}

/** A deadline in the past, for the card of a player who left the flight. */
const EXPIRED_DEADLINE = 0;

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

/** The stored scorecard of the open round, if `roundId` is one of its columns. */
function useStoredScorecard(roundId: string): Scorecard | undefined {
  const scorecard = useRoundState(({ round }) => round?.scorecard);
  return scorecard?.players.some((card) => card.roundId === roundId) ? scorecard : undefined;
}

function useEditedCards(flightId: string | undefined, players: PlayerCard[]): PlayerCard[] {
  return useEditedScorecard({ flightId: flightId ?? '', players }).players;
}

/** The summary of one of the user's rounds, with unsent edits. The open round needs no signal. */
export function useRoundSummary(roundId: string): RoundQuery<RoundSummary> {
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

/** The scorecard of the flight of `roundId`, with unsent edits. The open round needs no signal. */
export function useRoundScorecard(roundId: string): RoundQuery<Scorecard> {
  const summaryQuery = useRoundSummary(roundId);
  const summary = summaryQuery.data;
  const storedScorecard = useStoredScorecard(roundId);
  const query = useQuery({
    ...getScorecardOptions({ path: { flightId: summary?.flightId ?? '' } }),
    enabled: !storedScorecard && summary?.hasLeft === false,
  });
  useSocketEvent('scorecard:update', ({ flightId }) => {
    if (query.isEnabled && flightId === summary?.flightId) void query.refetch();
  });
  const scorecard = storedScorecard ?? query.data;
  const players = useEditedCards(scorecard?.flightId, scorecard?.players ?? []);

  if (summary?.hasLeft) {
    const { flightId, courseName, card } = summary;
    return {
      ...summaryQuery,
      data: { flightId, courseName, editDeadline: EXPIRED_DEADLINE, players: [card] },
    };
  }
  const { dataUpdatedAt, error, refetch } = query.isEnabled ? query : summaryQuery;
  return { data: scorecard && { ...scorecard, players }, dataUpdatedAt, error, refetch };
}
