import {
  DEFAULT_EVENT_OPTIONS,
  rankCompetitors,
  type RankingRules,
  scoreCompetitor,
} from '@fairpace/domain';

import type { EventRankingRow, PlayerCard } from '@/api/generated';

export type OpenFlightGame = 'fairway' | 'stableford';

export function getOpenFlightRules(format: OpenFlightGame): RankingRules {
  return { ...DEFAULT_EVENT_OPTIONS, format, rankingBasis: 'net', status: 'live' };
}

/** Ranks the players of one flight as an event with `rules` would. */
export function rankFlight(
  cards: PlayerCard[],
  ownRoundId: string,
  rules: RankingRules,
): EventRankingRow[] {
  const competitors = cards.map((card, index) => ({
    ...card,
    playerNumber: index,
    score: scoreCompetitor([card], rules),
  }));
  return rankCompetitors(competitors, rules).flatMap((rank) => {
    const competitor = competitors[rank.playerNumber];
    if (!competitor) return [];
    const { score, name, status, holes, roundId } = competitor;
    return {
      ...score,
      ...rank,
      name,
      status,
      holeCount: holes.length,
      isOwn: roundId === ownRoundId,
      isNetUnknown: false,
    };
  });
}
