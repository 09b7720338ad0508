import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  correctScore,
  type EventHeader,
  exportEventResults,
  getPlayerCard,
  type IncompleteCard,
  type LateScore,
  type LateScoreResolution,
  type Leaderboard,
  type PlayerCard,
  resolveLateScores,
  type ScoreCorrection,
  unlockScore,
} from '@/api/generated';
import {
  getLeaderboardOptions,
  listIncompleteCardsOptions,
  listLateScoresOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';

import { useFileExport } from '../common/useFileExport';
import type { Mutation } from '../common/useIdempotentMutation';
import { useEventMutation } from './useEvents';

type HoleCorrection = ScoreCorrection & { roundId: string; holeNumber: number };

export function useLeaderboard(
  eventId: string,
  boardIndex?: number,
): UseQueryResult<Leaderboard, unknown> {
  return useQuery({
    ...getLeaderboardOptions({ path: { eventId }, query: { boardIndex } }),
    placeholderData: keepPreviousData,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useParticipantCard(
  eventId: string,
  roundId: string,
): UseQueryResult<PlayerCard, unknown> {
  return useQuery({
    // `eventId` in the key refetches the card together with the event's other queries.
    queryKey: [{ _id: 'getPlayerCard', path: { eventId, roundId } }],
    queryFn: async ({ signal }) => (await getPlayerCard({ path: { roundId }, signal })).data,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useCorrectScore(eventId: string): Mutation<HoleCorrection> {
  return useEventMutation(eventId, ({ roundId, holeNumber, ...body }: HoleCorrection) =>
    correctScore({ path: { roundId, holeNumber }, body }),
  );
}

export function useUnlockScore(eventId: string): Mutation<{ roundId: string; holeNumber: number }> {
  return useEventMutation(eventId, (path: { roundId: string; holeNumber: number }) =>
    unlockScore({ path }),
  );
}

export function useIncompleteCards(eventId: string): UseQueryResult<IncompleteCard[], unknown> {
  // Never cached: the organiser accepts exactly the list that is shown.
  return useQuery({ ...listIncompleteCardsOptions({ path: { eventId } }), gcTime: 0 });
}

export function useLateScores(eventId: string): UseQueryResult<LateScore[], unknown> {
  return useQuery({
    ...listLateScoresOptions({ path: { eventId } }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useResolveLateScores(eventId: string): Mutation<LateScoreResolution> {
  return useEventMutation(eventId, (body: LateScoreResolution) =>
    resolveLateScores({ path: { eventId }, body }),
  );
}

export function useResultsExport(event: EventHeader): {
  exportResults: () => void;
  isExporting: boolean;
} {
  const { exportFile, isExporting } = useFileExport();
  const exportResults = (): void =>
    exportFile({
      title: `${event.name} results`,
      extension: 'csv',
      download: (options) => exportEventResults({ ...options, path: { eventId: event.id } }),
    });
  return { exportResults, isExporting };
}
