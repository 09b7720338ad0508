import type { ReactElement } from 'react';

import { Card, IconCircle, ListRow, StatTile, TileGrid } from '@/components/common';
import { useGolferStatistics } from '@/hooks/history/usePastRounds';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { formatHoursMinutes, formatNumber, formatPercent, MISSING_VALUE } from '@/utils';

export const MIN_TILE_WIDTH = 96;

function formatOptional(
  value: number | null | undefined,
  format: (value: number) => string,
): string {
  return typeof value === 'number' ? format(value) : MISSING_VALUE;
}

export default function StatisticsTiles(): ReactElement {
  const { data: statistics } = useGolferStatistics();
  const navigation = useRootNavigation();

  return (
    <>
      <TileGrid minTileWidth={MIN_TILE_WIDTH}>
        <StatTile
          isCompact
          label={statistics?.holeCount === 9 ? 'Avg 9 holes' : 'Avg score'}
          value={formatOptional(statistics?.averageScore, (score) => formatNumber(score, 1))}
        />
        <StatTile
          isCompact
          label="Fairways"
          value={formatOptional(statistics?.fairwayHitRate, formatPercent)}
        />
        <StatTile
          isCompact
          label="Avg time"
          value={formatOptional(statistics?.averageTotalMinutes, formatHoursMinutes)}
        />
      </TileGrid>
      <Card isFlush>
        <ListRow
          leading={<IconCircle icon="chart-bar" />}
          title="My game"
          subtitle="Trends, misses and every hole"
          onPress={() => navigation.navigate('Game')}
        />
      </Card>
    </>
  );
}
