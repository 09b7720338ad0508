import type { EventHeader, LeaderboardRow } from '@/api/generated';
import { type DataTableColumn, Text } from '@/components/common';
import { formatPosition } from '@/utils';

import { listScoreColumns, type ScoreColumn } from '../scoreColumns';
import { getCompetitorNoun } from '../wording';
import LeaderboardPlayerCell from './LeaderboardPlayerCell';

const MIN_TABLE_WIDTHS = { ranking: 0, primary: 0, secondary: 440 };
const NARROW_COLUMN_WIDTHS = { ranking: 56, primary: 38, secondary: 50 };
const WIDE_COLUMN_WIDTH = 104;

function toTableColumn(
  { title, priority, formatValue, isUnderPar }: ScoreColumn,
  isWide: boolean,
): DataTableColumn<LeaderboardRow> {
  const isRanking = priority === 'ranking';
  const color = isRanking ? 'onSurface' : 'onSurfaceVariant';
  return {
    title,
    width: isWide ? WIDE_COLUMN_WIDTH : NARROW_COLUMN_WIDTHS[priority],
    align: 'right',
    minTableWidth: MIN_TABLE_WIDTHS[priority],
    renderCell: (row) => (
      <Text
        variant={isRanking ? 'headlineMedium' : 'titleLarge'}
        color={isUnderPar(row) ? 'error' : color}
      >
        {formatValue(row)}
      </Text>
    ),
  };
}

export function listLeaderboardColumns(
  event: EventHeader,
  isWide: boolean,
): DataTableColumn<LeaderboardRow>[] {
  return [
    { title: 'Pos', width: 38, variant: 'titleLarge', renderCell: formatPosition },
    {
      title: getCompetitorNoun(event),
      renderCell: (row) => <LeaderboardPlayerCell event={event} row={row} />,
    },
    ...listScoreColumns(event).map((column) => toTableColumn(column, isWide)),
  ];
}
