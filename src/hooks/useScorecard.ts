import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Scorecard } from '@/api/generated';
import { applyScoreOperation, changesScorecard, mergeSavedEntry } from '@/services/round/scores';

import { useRoundState } from './useRoundClient';

/** Adds this phone's unsent and just-sent edits to a fetched scorecard of any flight. */
export function useEditedScorecard<Card extends Pick<Scorecard, 'flightId' | 'players'>>(
  scorecard: Card,
): Card {
  const savedEntries = useRoundState((state) => state.savedEntries);
  const operations = useRoundState(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.flightId === scorecard.flightId && changesScorecard(entry)),
    ),
  );
  return useMemo(() => {
    const players = scorecard.players.map((card) =>
      operations.reduce(applyScoreOperation, savedEntries.reduce(mergeSavedEntry, card)),
    );
    return { ...scorecard, players };
  }, [scorecard, savedEntries, operations]);
}

/** The open round's scorecard, with the edits that are still in the outbox. */
export function useScorecard(): Scorecard {
  const current = useRoundState(({ round }) => round?.scorecard);
  // A closed round's screens stay mounted during their exit animation.
  const [latest, setLatest] = useState(current);
  if (current && current !== latest) setLatest(current);
  const scorecard = current ?? latest;
  if (!scorecard) throw new Error('useScorecard must be called while a round is open');
  return useEditedScorecard(scorecard);
}
