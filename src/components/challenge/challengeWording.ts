import type { RoundTotals } from '@fairpace/domain';

import type { EventHeader, EventRanking, EventRankingRow } from '@/api/generated';
import { formatCount, formatOrdinal, formatScoreToPar, joinDetails, MISSING_VALUE } from '@/utils';
import { formatPosition } from '@/utils/standings';

type RankedTotals = Pick<RoundTotals, 'thru' | 'toPar' | 'netToPar' | 'fairwayPoints'> & {
  isNetUnknown?: boolean;
};

/** The user's row, once it has a position or a status to show. */
export function findOwnStanding(ranking: EventRanking | undefined): EventRankingRow | undefined {
  return ranking?.rows.find(
    (row) => row.isOwn && (row.position !== null || row.status !== 'active'),
  );
}

/** "2nd" or "T3". A bare "2" beside a score would read as another score. */
export function formatOwnPosition(row: EventRankingRow): string {
  return row.position === null || row.isTied ? formatPosition(row) : formatOrdinal(row.position);
}

/** The figure by which `event` ranks its players. */
export function formatRankedValue(
  totals: RankedTotals,
  event: Pick<EventHeader, 'format' | 'rankingBasis'>,
): string {
  if (event.format === 'fairway') return String(totals.fairwayPoints);
  if (totals.thru === 0) return MISSING_VALUE;
  if (event.rankingBasis === 'gross') return formatScoreToPar(totals.toPar);
  return totals.isNetUnknown ? MISSING_VALUE : formatScoreToPar(totals.netToPar);
}

/** The column title of `formatRankedValue`. */
export function formatRankedTitle(event: Pick<EventHeader, 'format' | 'rankingBasis'>): string {
  if (event.format === 'fairway') return 'Points';
  return event.rankingBasis === 'net' ? 'Net to par' : 'To par';
}

/** "4 pts", "4 pts · T3", and "+2 · T3" in a stroke event. */
export function formatChipLabel(totals: RankedTotals, ranking: EventRanking | undefined): string {
  const standing = findOwnStanding(ranking);
  const position = standing && formatOwnPosition(standing);
  if (ranking?.event.format !== 'stroke')
    return joinDetails(formatCount(totals.fairwayPoints, 'pt'), position);
  return totals.thru === 0
    ? 'Leaderboard'
    : joinDetails(formatRankedValue(totals, ranking.event), position);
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
