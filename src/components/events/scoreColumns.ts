import type { ClubhouseRow, EventHeader } from '@/api/generated';
import { formatScoreToPar, formatThru, MISSING_VALUE } from '@/utils';

export interface ScoreColumn {
  title: string;
  formatValue: (row: ClubhouseRow) => string;
  isUnderPar: (row: ClubhouseRow) => boolean;
  /** `ranking` decides the order. A narrow table drops `tertiary` first, then `secondary`. */
  priority: 'ranking' | 'primary' | 'secondary' | 'tertiary';
}

type ScoreKey = 'gross' | 'net' | 'toPar' | 'netToPar' | 'fairwayPoints';

const TITLES: Record<ScoreKey, string> = {
  gross: 'Gross',
  net: 'Net',
  toPar: 'To par',
  netToPar: 'To par',
  fairwayPoints: 'Points',
};

function hasValue(row: ClubhouseRow, key: ScoreKey): boolean {
  if (row.isNetUnknown && (key === 'net' || key === 'netToPar')) return false;
  // A fairway hit earns its point before the hole has a score.
  return row.thru > 0 || row[key] !== 0;
}

function createColumn(key: ScoreKey, priority: ScoreColumn['priority']): ScoreColumn {
  const formatScore = key === 'toPar' || key === 'netToPar' ? formatScoreToPar : String;
  return {
    title: TITLES[key],
    formatValue: (row) => (hasValue(row, key) ? formatScore(row[key]) : MISSING_VALUE),
    isUnderPar: (row) => hasValue(row, key) && row[key] < 0,
    priority,
  };
}

/** The figures of a leaderboard row, ending with the one that ranks the event. */
export function listScoreColumns({
  format,
  rankingBasis,
  holeCount,
  status,
}: EventHeader): ScoreColumn[] {
  const thruColumn: ScoreColumn = {
    title: 'Thru',
    formatValue: ({ thru }) => formatThru(thru, holeCount),
    isUnderPar: () => false,
    priority: status === 'closed' ? 'secondary' : 'primary',
  };
  if (format === 'fairway') {
    return [
      thruColumn,
      createColumn('net', 'tertiary'),
      createColumn('gross', 'secondary'),
      createColumn('toPar', 'secondary'),
      createColumn('fairwayPoints', 'ranking'),
    ];
  }
  const isNet = rankingBasis === 'net';
  return [
    thruColumn,
    createColumn('fairwayPoints', 'tertiary'),
    createColumn(isNet ? 'gross' : 'net', 'secondary'),
    createColumn(rankingBasis, 'secondary'),
    createColumn(isNet ? 'netToPar' : 'toPar', 'ranking'),
  ];
}
