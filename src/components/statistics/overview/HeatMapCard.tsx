import { zipWith } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { HoleStatistics } from '@/api/generated';
import ChartLegend from '@/components/charts/ChartLegend';
import HeatMap from '@/components/charts/HeatMap';
import { Card, useBreakpoint } from '@/components/common';
import { useAppTheme } from '@/theme';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import { createHeatGrid, describeSlowestCells, HEAT_LEVEL_LABELS } from './heatGrid';

interface HeatMapCardProps {
  statistics: HoleStatistics;
}

export default function HeatMapCard({ statistics }: HeatMapCardProps): ReactElement {
  const { chart } = useAppTheme();
  // Eighteen columns do not fit a phone.
  const rowAxis = useBreakpoint() === 'compact' ? 'holes' : 'hours';
  const descriptions = describeSlowestCells(statistics);
  const hasFigures = descriptions.length > 0;
  const legendItems = zipWith(HEAT_LEVEL_LABELS, chart.heat, (label, { fill }) => ({
    label,
    color: fill,
  }));

  return (
    <Card
      title="When the course slows down"
      subtitle="Minutes over par time, by tee time and hole"
      trailing={hasFigures && <ChartLegend items={legendItems} />}
      style={pairStyles.card}
    >
      {hasFigures ? (
        <HeatMap
          label="The slowest holes and tee times, in minutes over par time"
          descriptions={descriptions}
          caption={`Slowest · ${descriptions[0]}`}
          grid={createHeatGrid(statistics, rowAxis)}
        />
      ) : (
        <InsufficientDataView flightCount={statistics.flightCount} />
      )}
    </Card>
  );
}
