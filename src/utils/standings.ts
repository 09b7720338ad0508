import {
  type EventFormat,
  getScoringMethod,
  type ParticipantStatus,
  type RankingBasis,
  type ScoringMethod,
  type ScoringSettings,
} from '@fairpace/domain';

import { formatScoreToPar, MISSING_VALUE } from './numbers';
import { formatCount } from './text';

interface Standing {
  position: number | null;
  isTied: boolean;
  isNoReturn?: boolean;
  status: ParticipantStatus;
}

type FormatSettings = Omit<ScoringSettings, 'isMaximumScore'> & { rankingBasis: RankingBasis };

export const NO_RETURN_ABBREVIATION = 'NR';
const STATUS_ABBREVIATIONS = { withdrawn: 'WD', disqualified: 'DQ', no_show: 'NS' };

export const PARTICIPANT_STATUS_LABELS: Record<ParticipantStatus, string> = {
  active: 'Playing',
  withdrawn: 'Withdrawn',
  disqualified: 'Disqualified',
  no_show: 'No-show',
};

export const FORMAT_NAMES: Record<EventFormat, string> = {
  stroke: 'Stroke play',
  stableford: 'Stableford',
  four_ball: 'Four-ball',
  foursomes: 'Foursomes',
  scramble: 'Scramble',
  fairway: 'Fairway challenge',
};

const VALUE_FORMATTERS: Record<ScoringMethod, (value: number) => string> = {
  strokes: formatScoreToPar,
  points: String,
  fairways: String,
};

/** "1", "T3", "WD", "NR", or a dash for an unranked card. */
export function formatPosition({ position, isTied, isNoReturn, status }: Standing): string {
  if (status !== 'active') return STATUS_ABBREVIATIONS[status];
  if (isNoReturn) return NO_RETURN_ABBREVIATION;
  if (position === null) return MISSING_VALUE;
  return isTied ? `T${position}` : String(position);
}

/** The number of scored holes, "F" for a complete card, or a dash before the first score. */
export function formatThru(thru: number, holeCount: number): string {
  if (thru === 0) return MISSING_VALUE;
  return thru === holeCount ? 'F' : String(thru);
}

/** The figure that ranks a row: "−3" or "36". */
export function formatRankedValue(value: number | null, event: FormatSettings): string {
  return value === null ? MISSING_VALUE : VALUE_FORMATTERS[getScoringMethod(event)](value);
}

/** "Stroke play, net", "Four-ball Stableford". Points are net unless the name says otherwise. */
export function formatEventFormat(event: FormatSettings): string {
  const name = FORMAT_NAMES[event.format];
  const pointsName = event.format === 'four_ball' ? `${name} ${FORMAT_NAMES.stableford}` : name;
  const names: Record<ScoringMethod, string> = {
    strokes: `${name}, ${event.rankingBasis}`,
    points: event.rankingBasis === 'net' ? pointsName : `${pointsName}, gross`,
    fairways: name,
  };
  return names[getScoringMethod(event)];
}

/** "36 points", "−3 net". */
export function describeRankedValue(value: number | null, event: FormatSettings): string {
  if (value === null) return MISSING_VALUE;
  return getScoringMethod(event) === 'strokes'
    ? `${formatScoreToPar(value)} ${event.rankingBasis}`
    : formatCount(value, 'point');
}

/** "Division A, net", "Overall, gross". */
export function formatBoardName({
  division,
  basis,
}: {
  division: string | null;
  basis: RankingBasis;
}): string {
  return `${division ?? 'Overall'}, ${basis}`;
}
