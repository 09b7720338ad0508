import type { ContestResult, EventHeader, PrizeList } from '@/api/generated';
import type { PrizeSection } from '@/services/browser/types';
import {
  type DistanceUnit,
  formatBoardName,
  formatContestDistance,
  formatOrdinal,
  joinDetails,
} from '@/utils';

import { describeRankingScore } from '../leaders';
import { describeMembers, formatContest } from '../wording';

function toBoardSection(event: EventHeader, list: PrizeList): PrizeSection {
  const { winners, basis } = list;
  return {
    title: formatBoardName(list),
    prizes: winners.map(({ prizePosition, row }) => {
      const isShared = winners.filter((other) => other.prizePosition === prizePosition).length > 1;
      return {
        prize: `${isShared ? 'Joint ' : ''}${formatOrdinal(prizePosition)}`,
        winner: joinDetails(row.name, describeMembers(row)),
        result: joinDetails(
          describeRankingScore({ ...event, rankingBasis: basis }, row),
          row.isDecidedByCountback && 'countback',
        ),
      };
    }),
  };
}

export function listPrizeSections(
  event: EventHeader,
  lists: PrizeList[],
  contests: ContestResult[],
  unit: DistanceUnit,
): PrizeSection[] {
  const contestPrizes = contests.map((contest) => {
    const { name = 'Not confirmed', distanceMeters = null } = contest.winner ?? {};
    return {
      prize: formatContest(contest, event),
      winner: name,
      result:
        distanceMeters === null ? '' : formatContestDistance(contest.type, distanceMeters, unit),
    };
  });
  return [
    ...lists.map((list) => toBoardSection(event, list)),
    { title: 'Contests', prizes: contestPrizes },
  ].filter(({ prizes }) => prizes.length > 0);
}
