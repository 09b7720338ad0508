import { getScoringMethod, type ScoringMethod } from '@fairpace/domain';

import type { ClubhouseRow, EventHeader } from '@/api/generated';
import { formatRankedValue, formatScoreToPar, formatThru, MISSING_VALUE } from '@/utils';

export interface ScoreColumn {
  title: string;
  formatValue: (row: ClubhouseRow) => string;
  isUnderPar: (row: ClubhouseRow) => boolean;
  /** `ranking` decides the order. A narrow table drops `secondary`. */
  priority: 'ranking' | 'primary' | 'secondary';
}

const TOTAL_TITLES = { gross: 'Gross', net: 'Net', toPar: 'To par' };
type TotalKey = keyof typeof TOTAL_TITLES;

const METHOD_COLUMNS: Record<
  ScoringMethod,
  { rankingTitle: string; gross: TotalKey[]; net: TotalKey[] }
> = {
  strokes: { rankingTitle: 'To par', gross: ['net', 'gross'], net: ['gross', 'net'] },
  points: { rankingTitle: 'Points', gross: ['gross'], net: ['gross'] },
  fairways: { rankingTitle: 'Points', gross: ['gross', 'toPar'], net: ['gross', 'toPar'] },
};

function createTotalColumn(key: TotalKey): ScoreColumn {
  const formatTotal = key === 'toPar' ? formatScoreToPar : String;
  const hasValue = (row: ClubhouseRow): boolean =>
    row.thru > 0 && !row.isNoReturn && !(row.isNetUnknown && key === 'net');
  return {
    title: TOTAL_TITLES[key],
    formatValue: (row) => (hasValue(row) ? formatTotal(row[key]) : MISSING_VALUE),
    isUnderPar: (row) => hasValue(row) && row[key] < 0,
    priority: 'secondary',
  };
}

/** The figures of a leaderboard row, ending with the one that ranks the event. */
export function listScoreColumns(event: EventHeader): ScoreColumn[] {
  const columns = METHOD_COLUMNS[getScoringMethod(event)];
  return [
    {
      title: 'Thru',
      formatValue: ({ thru, holeCount }) => formatThru(thru, holeCount),
      isUnderPar: () => false,
      priority: event.status === 'closed' ? 'secondary' : 'primary',
    },
    ...columns[event.rankingBasis].map(createTotalColumn),
    {
      title: columns.rankingTitle,
      formatValue: ({ value }) => formatRankedValue(value, event),
      isUnderPar: ({ value }) => value !== null && value < 0,
      priority: 'ranking',
    },
  ];
}
