import {
  getScoringMethod,
  type HoleScore,
  type CardTotals,
  type ScoringMethod,
} from '@fairpace/domain';

import type { ScorecardEvent } from '@/api/generated';
import type { CardMode } from '@/stores/preferencesStore';
import { formatCount } from '@/utils';

export type { CardMode };

interface CardModeRules {
  label: string;
  getDetail: (score: HoleScore) => number | null;
  /** "2 putts", "net 4". */
  describeDetail: (detail: number) => string;
  getTotal: (totals: CardTotals) => number | null;
}

export const CARD_MODES: Record<CardMode, CardModeRules> = {
  putts: {
    label: 'Putts',
    getDetail: ({ putts }) => putts,
    describeDetail: (putts) => formatCount(putts, 'putt'),
    getTotal: ({ putts }) => putts,
  },
  net: {
    label: 'Net',
    getDetail: ({ strokes, handicapStrokes }) =>
      strokes === null ? null : strokes - handicapStrokes,
    describeDetail: (net) => `net ${net}`,
    getTotal: ({ net }) => net,
  },
  points: {
    label: 'Points',
    getDetail: ({ points }) => points,
    describeDetail: (points) => formatCount(points, 'point'),
    getTotal: ({ points }) => points,
  },
};

/** The mode that shows what `event` ranks. */
export function getEventCardMode(event: ScorecardEvent): CardMode {
  const modes: Record<ScoringMethod, CardMode> = {
    strokes: event.rankingBasis === 'net' ? 'net' : 'putts',
    points: 'points',
    fairways: 'putts',
  };
  return modes[getScoringMethod(event)];
}
