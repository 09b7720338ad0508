import { findOwnCard, type RoundCard } from '@fairpace/domain';

import { useActiveRound } from './useActiveRound';
import { useScorecard } from './useScorecard';

/** The user's column of the open round's scorecard, with unsent edits. */
export function useOwnCard(): RoundCard {
  const { roundId, holes } = useActiveRound();
  const card = findOwnCard(useScorecard().players, roundId);
  // After a change of players, the flight arrives before its scorecard.
  return card ?? { holes, playingHandicap: null, entries: [] };
}
