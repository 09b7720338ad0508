import { useStore } from 'zustand';

import type { ArchivedRound, RoundArchive } from '@/services/flight/history/roundArchive';

import { useFlightRuntime } from '../activeFlight/useFlightClient';

export function useRoundArchive(): RoundArchive {
  const archive = useStore(useFlightRuntime().store, (state) => state.archive);
  if (!archive) throw new Error('useRoundArchive must be called on a screen of a signed-in user');
  return archive;
}

export function useArchivedRound(roundId: string): ArchivedRound | undefined {
  return useStore(useRoundArchive().store, (rounds) =>
    rounds.find(({ summary }) => summary.id === roundId),
  );
}
