import type { ReactElement } from 'react';

import type { HoleFigures, HoleStatistics } from '@/api/generated';
import BarChart, { type Bar } from '@/components/charts/BarChart';
import ChartLegend from '@/components/charts/ChartLegend';
import { Card } from '@/components/common';
import { useAppTheme } from '@/theme';
import { abbreviateHoleLabel } from '@/utils';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import { describeHole, describeHoleSamples } from '../wording';

interface HoleTimesCardProps {
  statistics: HoleStatistics;
}

const TITLE = 'Average time against par time';

export default function HoleTimesCard({
  statistics: { holes, flightCount },
}: HoleTimesCardProps): ReactElement {
  const { chart, colors } = useAppTheme();
  const hasFigures = holes.some(({ meanMinutes }) => meanMinutes !== null);

  function createBar(hole: HoleFigures): Bar {
    const { meanPlayingMinutes, meanWaitMinutes } = hole;
    return {
      key: String(hole.holeNumber),
      axisLabel: abbreviateHoleLabel(hole.holeLabel),
      description: describeHole(hole),
      referenceValue: hole.meanParTimeMinutes ?? hole.parTimeMin,
      segments:
        meanPlayingMinutes === null || meanWaitMinutes === null
          ? []
          : [
              { value: meanPlayingMinutes, color: chart.primary },
              { value: meanWaitMinutes, color: chart.secondary },
            ],
    };
  }

  const legend = (
    <ChartLegend
      items={[
        { label: 'Playing', color: chart.primary },
        { label: 'Waiting', color: chart.secondary },
        { label: 'Par time', color: colors.onSurface, shape: 'line' },
      ]}
    />
  );
  return (
    <Card title={TITLE} trailing={hasFigures && legend} style={pairStyles.card}>
      {hasFigures ? (
        <BarChart
          label={TITLE}
          caption={`${describeHoleSamples(holes)}. Choose a bar for its figures.`}
          categories={holes.map(createBar)}
          formatTick={(minutes) => `${minutes} min`}
        />
      ) : (
        <InsufficientDataView flightCount={flightCount} />
      )}
    </Card>
  );
}
