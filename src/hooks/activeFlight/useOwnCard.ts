import { findOwnCard, type RoundCard } from '@fairpace/domain';

import { useActiveFlight } from './useActiveFlight';
import { useScorecard } from './useScorecard';

/** The user's column of the open flight's scorecard, with unsent edits. */
export function useOwnCard(): RoundCard {
  const { roundId, holes } = useActiveFlight();
  const card = findOwnCard(useScorecard().players, roundId);
  // After a change of players, the flight arrives before its scorecard.
  return card ?? { holes, playingHandicap: null, entries: [] };
}
