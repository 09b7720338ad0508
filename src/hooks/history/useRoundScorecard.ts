import { useQuery } from '@tanstack/react-query';

import type { Scorecard } from '@/api/generated';
import { getScorecardOptions } from '@/api/generated/@tanstack/react-query.gen';
import { RECENT_QUERY_OPTIONS } from '@/api/queryPersistence';
import type { QueryState } from '@/api/queryState';

import { useSocketEvent } from '../common/useSocket';
import { useEditedCards, useStoredScorecard } from '../activeFlight/useScorecard';
import { useArchivedRound } from './useRoundArchive';
import { useRoundSummary } from './useRoundSummary';

/** A deadline in the past, for the card of a player who left the flight. */
const EXPIRED_DEADLINE = 0;

/** The scorecard of the flight of `roundId`, with unsent edits. The open round needs no signal. */
export function useRoundScorecard(roundId: string): QueryState<Scorecard> {
  const summaryQuery = useRoundSummary(roundId);
  const summary = summaryQuery.data;
  const storedScorecard = useStoredScorecard(roundId);
  const query = useQuery({
    ...getScorecardOptions({ path: { flightId: summary?.flightId ?? '' } }),
    ...RECENT_QUERY_OPTIONS,
    enabled: !storedScorecard && summary?.hasLeft === false,
  });
  useSocketEvent('scorecard:update', ({ flightId }) => {
    if (query.isEnabled && flightId === summary?.flightId) void query.refetch();
  });
  const archived = useArchivedRound(roundId);
  const isArchived = archived !== undefined && archived.closedAt > query.dataUpdatedAt;
  const scorecard = storedScorecard ?? (isArchived ? archived.scorecard : query.data);
  const players = useEditedCards(scorecard?.flightId, scorecard?.players ?? []);

  if (summary?.hasLeft) {
    const { flightId, courseName, card } = summary;
    return {
      ...summaryQuery,
      data: { flightId, courseName, editDeadline: EXPIRED_DEADLINE, event: null, players: [card] },
    };
  }
  const { dataUpdatedAt, error, refetch } = query.isEnabled && !isArchived ? query : summaryQuery;
  return { data: scorecard && { ...scorecard, players }, dataUpdatedAt, error, refetch };
}
