import { listHoleScores, rankCards, type RankingRules, summarizeRound } from '@fairpace/domain';

import type { EventRankingRow, PlayerCard } from '@/api/generated';

export const OPEN_ROUND_RULES: RankingRules = {
  format: 'fairway',
  rankingBasis: 'gross',
  status: 'live',
};

/** Ranks the players of one flight as a fairway challenge event would. */
export function rankFlight(cards: PlayerCard[], ownRoundId: string): EventRankingRow[] {
  const rankingCards = cards.map((card, index) => ({
    ...summarizeRound(card),
    playerNumber: index + 1,
    name: card.name,
    isOwn: card.roundId === ownRoundId,
    status: 'active' as const,
    playingHandicap: card.playingHandicap,
    isNetUnknown: false,
    scores: listHoleScores(card).flatMap(({ holeNumber, strokes }) =>
      strokes === null ? [] : { holeNumber, strokes },
    ),
  }));
  return rankCards(rankingCards, OPEN_ROUND_RULES);
}
