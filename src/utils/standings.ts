import type { EventFormat, ParticipantStatus, RankingBasis } from '@fairpace/domain';

import { MISSING_VALUE } from './numbers';

interface Standing {
  position: number | null;
  isTied: boolean;
  status: ParticipantStatus;
}

const STATUS_ABBREVIATIONS = { withdrawn: 'WD', disqualified: 'DQ', no_show: 'NS' };

/** "1", "T3", "WD", or a dash for an unranked card. */
export function formatPosition({ position, isTied, status }: Standing): string {
  if (status !== 'active') return STATUS_ABBREVIATIONS[status];
  if (position === null) return MISSING_VALUE;
  return isTied ? `T${position}` : String(position);
}

/** The number of scored holes, "F" for a complete card, or a dash before the first score. */
export function formatThru(thru: number, holeCount: number): string {
  if (thru === 0) return MISSING_VALUE;
  return thru === holeCount ? 'F' : String(thru);
}

export function formatEventFormat(event: {
  format: EventFormat;
  rankingBasis: RankingBasis;
}): string {
  return event.format === 'fairway' ? 'Fairway challenge' : `Stroke play, ${event.rankingBasis}`;
}
