import type { ReactElement } from 'react';

import type { RoundStatistics } from '@/api/generated';
import ChartLegend from '@/components/charts/ChartLegend';
import LineChart from '@/components/charts/LineChart';
import { Card } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatCount, formatHoursMinutes } from '@/utils';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import { formatFlightCount } from '../wording';
import { listTrendPoints } from './trendPoints';

interface TrendCardProps {
  rounds: RoundStatistics;
}

const TITLE = 'Day by day';

export default function TrendCard({ rounds }: TrendCardProps): ReactElement {
  const { chart, colors } = useAppTheme();
  const { days, total } = rounds;
  const hasFigures = days.some(({ meanRoundMinutes }) => meanRoundMinutes !== null);
  const legend = (
    <ChartLegend
      items={[
        { label: 'Average', color: chart.primary, shape: 'line' },
        { label: 'Par time', color: colors.onSurface, shape: 'line' },
      ]}
    />
  );
  return (
    <Card
      title={TITLE}
      subtitle="How long a round took"
      trailing={hasFigures && legend}
      style={pairStyles.card}
    >
      {hasFigures ? (
        <LineChart
          label={TITLE}
          caption={`${formatFlightCount(total.flightCount)} on ${formatCount(days.length, 'day')}`}
          categories={listTrendPoints(rounds)}
          formatTick={formatHoursMinutes}
        />
      ) : (
        <InsufficientDataView flightCount={total.flightCount} />
      )}
    </Card>
  );
}
