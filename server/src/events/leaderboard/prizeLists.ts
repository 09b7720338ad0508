import { allocatePrizes, type Board, type RankingBasis } from '@fairpace/domain';

import type { PrizeList, PrizeQuery } from './leaderboard.schemas.ts';
import { listRows, type Standings } from './standings.ts';

function getPrizeCount(
  { division, basis }: Board,
  eventBasis: RankingBasis,
  query: PrizeQuery,
): number {
  if (basis === eventBasis) return division === null ? query.overallCount : query.divisionCount;
  return division === null ? query.otherBasisCount : 0;
}

export function listPrizes(standings: Standings, query: PrizeQuery): PrizeList[] {
  const boards = standings.result.boards
    .map((board) => ({
      ...board,
      prizeCount: getPrizeCount(board, standings.event.rankingBasis, query),
    }))
    .filter(({ prizeCount }) => prizeCount > 0)
    .map((board) => ({ ...board, rows: listRows(standings, board.ranks) }));
  const winnerLists = allocatePrizes(boards, query.limit === 'one_per_player');
  return boards.map(({ division, basis }, index) => ({
    division,
    basis,
    winners: winnerLists[index] ?? [],
  }));
}
