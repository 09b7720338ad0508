import { findOwnCard } from '@fairpace/domain';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PlayerCard, Scorecard } from '@/api/generated';
import { applyScoreOperation, changesScorecard, mergeSavedEntry } from '@/services/round/scores';

import { useRoundState } from './useRoundClient';

/** Adds this phone's unsent and just-sent edits to the fetched cards of any flight. */
export function useEditedCards(flightId: string | undefined, cards: PlayerCard[]): PlayerCard[] {
  const savedEntries = useRoundState((state) => state.savedEntries);
  const operations = useRoundState(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.flightId === flightId && changesScorecard(entry)),
    ),
  );
  return useMemo(
    () =>
      cards.map((card) =>
        operations.reduce(applyScoreOperation, savedEntries.reduce(mergeSavedEntry, card)),
      ),
    [cards, savedEntries, operations],
  );
}

/** The stored scorecard of the open round, if `roundId` is one of its columns. */
export function useStoredScorecard(roundId: string): Scorecard | undefined {
  const scorecard = useRoundState(({ round }) => round?.scorecard);
  return findOwnCard(scorecard?.players ?? [], roundId) ? scorecard : undefined;
}

/** The open round's scorecard, with the edits that are still in the outbox. */
export function useScorecard(): Scorecard {
  const current = useRoundState(({ round }) => round?.scorecard);
  // A closed round's screens stay mounted during their exit animation.
  const [latest, setLatest] = useState(current);
  if (current && current !== latest) setLatest(current);
  const scorecard = current ?? latest;
  if (!scorecard) throw new Error('useScorecard must be called while a round is open');
  return { ...scorecard, players: useEditedCards(scorecard.flightId, scorecard.players) };
}
