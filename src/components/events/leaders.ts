import type { ClubhouseRow, EventHeader } from '@/api/generated';
import { formatCount, formatScoreToPar } from '@/utils';

/** The score that ranks `row`: "7 points", "−3 net". */
export function describeRankingScore(
  { format, rankingBasis }: EventHeader,
  row: ClubhouseRow,
): string {
  if (format === 'fairway') return formatCount(row.fairwayPoints, 'point');
  return rankingBasis === 'net' && !row.isNetUnknown
    ? `${formatScoreToPar(row.netToPar)} net`
    : `${formatScoreToPar(row.toPar)} gross`;
}

/** "Jordan Vale leads with 7 points". Undefined while no card is ranked. */
export function describeLeaders(event: EventHeader, rows: ClubhouseRow[]): string | undefined {
  const leaders = rows.filter(({ position }) => position === 1);
  const [leader] = leaders;
  if (!leader) return undefined;

  const isClosed = event.status === 'closed';
  const subject =
    leaders.length === 1
      ? `${leader.name} ${isClosed ? 'wins' : 'leads'}`
      : `${leaders.length} players share the ${isClosed ? 'win' : 'lead'}`;
  return `${subject} with ${describeRankingScore(event, leader)}`;
}
