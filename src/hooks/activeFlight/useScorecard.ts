import { findOwnCard } from '@fairpace/domain';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PlayerCard, Scorecard } from '@/api/generated';
import { applyScoreOperation, changesScorecard, mergeSavedEntry } from '@/services/flight/scores';

import { useFlightState } from './useFlightClient';

/** Adds this phone's unsent and just-sent edits to the fetched cards of any flight. */
export function useEditedCards(flightId: string | undefined, cards: PlayerCard[]): PlayerCard[] {
  const savedEntries = useFlightState((state) => state.savedEntries);
  const operations = useFlightState(
    useShallow(({ queuedOperations }) =>
      queuedOperations.filter(
        (operation) => operation.flightId === flightId && changesScorecard(operation),
      ),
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

/** The stored scorecard of the open flight, if `roundId` is one of its columns. */
export function useStoredScorecard(roundId: string): Scorecard | undefined {
  const scorecard = useFlightState(({ cachedFlight }) => cachedFlight?.scorecard);
  return findOwnCard(scorecard?.players ?? [], roundId) ? scorecard : undefined;
}

/** The open flight's scorecard, with the edits that are still in the outbox. */
export function useScorecard(): Scorecard {
  const current = useFlightState(({ cachedFlight }) => cachedFlight?.scorecard);
  // A closed flight's screens stay mounted during their exit animation.
  const [latest, setLatest] = useState(current);
  if (current && current !== latest) setLatest(current);
  const scorecard = current ?? latest;
  if (!scorecard) throw new Error('useScorecard must be called while a flight is open');
  return { ...scorecard, players: useEditedCards(scorecard.flightId, scorecard.players) };
}
