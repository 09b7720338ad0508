import {
  type CompetitorScore,
  getRankedValue,
  getScoringMethod,
  type RankingBasis,
  type RoundTotals,
  type ScoringSettings,
} from '@fairpace/domain';

import type { EventRanking, EventRankingRow } from '@/api/generated';
import { formatCount, formatOrdinal, formatScoreToPar, joinDetails } from '@/utils';
import { formatPosition } from '@/utils/standings';

export type RankedSettings = ScoringSettings & { rankingBasis: RankingBasis };

/** The user's row, once it has a position or a status to show. */
export function findOwnStanding(ranking: EventRanking | undefined): EventRankingRow | undefined {
  return ranking?.rows.find(
    (row) => row.isOwn && (row.position !== null || row.status !== 'active' || row.isNoReturn),
  );
}

/** "2nd" or "T3". A bare "2" beside a score would read as another score. */
export function formatOwnPosition(row: EventRankingRow): string {
  return row.position === null || row.isTied ? formatPosition(row) : formatOrdinal(row.position);
}

/** The title of the column of ranked values. */
export function formatRankedTitle(event: RankedSettings): string {
  if (getScoringMethod(event) !== 'strokes') return 'Points';
  return event.rankingBasis === 'net' ? 'Net to par' : 'To par';
}

/** "4 pts", "4 pts · T3", and "+2 · T3" in stroke play. */
export function formatChipLabel(
  score: CompetitorScore,
  rules: RankedSettings,
  ranking: EventRanking | undefined,
): string {
  const standing = findOwnStanding(ranking);
  const position = standing && formatOwnPosition(standing);
  const value = getRankedValue(score, rules);
  if (getScoringMethod(rules) !== 'strokes')
    return joinDetails(formatCount(value ?? 0, 'pt'), position);
  return value === null ? 'Leaderboard' : joinDetails(formatScoreToPar(value), position);
}

/** "4 of 5 fairways · 9 to play". */
export function describeFairways(totals: RoundTotals, isInPlay: boolean): string {
  const { fairwayPoints, recordedFairwayCount, remainingFairwayCount } = totals;
  if (recordedFairwayCount === 0)
    return isInPlay
      ? `${formatCount(remainingFairwayCount, 'fairway')} to play`
      : 'No fairways recorded';
  return joinDetails(
    `${fairwayPoints} of ${formatCount(recordedFairwayCount, 'fairway')}`,
    isInPlay && remainingFairwayCount > 0 && `${remainingFairwayCount} to play`,
  );
}
