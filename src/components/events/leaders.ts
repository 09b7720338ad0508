import type { ClubhouseRow, EventHeader } from '@/api/generated';
import { describeRankedValue, formatScoreToPar } from '@/utils';
import { getCompetitorNoun } from './wording';

/** The score that ranks `row`: "7 points", "−3 net". */
export function describeRankingScore(event: EventHeader, { value, toPar }: ClubhouseRow): string {
  // A deleted account's net figure is erased.
  return value === null ? `${formatScoreToPar(toPar)} gross` : describeRankedValue(value, event);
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
      : `${leaders.length} ${getCompetitorNoun(event).toLowerCase()}s share the ${isClosed ? 'win' : 'lead'}`;
  return `${subject} with ${describeRankingScore(event, leader)}`;
}
