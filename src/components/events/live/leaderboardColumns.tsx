import type { EventHeader, LeaderboardRow } from '@/api/generated';
import { type DataTableColumn, Text } from '@/components/common';
import { formatPosition } from '@/utils';

import { listScoreColumns, type ScoreColumn } from '../scoreColumns';
import LeaderboardPlayerCell from './LeaderboardPlayerCell';

const MIN_TABLE_WIDTHS = { ranking: 0, primary: 0, secondary: 440, tertiary: 540 };

function toTableColumn(
  { title, priority, formatValue, isUnderPar }: ScoreColumn,
  width: number,
): DataTableColumn<LeaderboardRow> {
  const isRanking = priority === 'ranking';
  const color = isRanking ? 'onSurface' : 'onSurfaceVariant';
  return {
    title,
    width,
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
  figureWidth: number,
): DataTableColumn<LeaderboardRow>[] {
  return [
    { title: 'Pos', width: 44, variant: 'titleLarge', renderCell: formatPosition },
    { title: 'Player', renderCell: (row) => <LeaderboardPlayerCell event={event} row={row} /> },
    ...listScoreColumns(event).map((column) => toTableColumn(column, figureWidth)),
  ];
}
