import type { ReactElement } from 'react';

import type { RoundStatistics, RoundTimeBand } from '@/api/generated';
import BarChart, { type Bar } from '@/components/charts/BarChart';
import ChartLegend from '@/components/charts/ChartLegend';
import { Card } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatHoursMinutes, formatNumber, formatPercent, joinDetails } from '@/utils';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import { describeSample, formatFlightCount } from '../wording';

interface DistributionCardProps {
  rounds: RoundStatistics;
}

const TITLE = 'Round times';

export default function DistributionCard({
  rounds: { distribution, total },
}: DistributionCardProps): ReactElement {
  const { chart } = useAppTheme();
  const { meanParTimeMinutes } = total;

  function getBandColor({ fromMinutes, toMinutes }: RoundTimeBand): string {
    if (meanParTimeMinutes === null || toMinutes <= meanParTimeMinutes) return chart.primary;
    return fromMinutes >= meanParTimeMinutes ? chart.secondary : chart.muted;
  }

  function createBar(band: RoundTimeBand): Bar {
    const { fromMinutes, toMinutes, flightCount } = band;
    const axisLabel = formatHoursMinutes(fromMinutes);
    return {
      key: axisLabel,
      axisLabel,
      description: describeSample(
        `${axisLabel} to ${formatHoursMinutes(toMinutes)}`,
        `${formatPercent(flightCount / total.flightCount)} of rounds`,
        flightCount,
      ),
      segments: [{ value: flightCount, color: getBandColor(band) }],
    };
  }

  const legend = (
    <ChartLegend
      items={[
        { label: 'Under', color: chart.primary },
        { label: 'About par time', color: chart.muted },
        { label: 'Over', color: chart.secondary },
      ]}
    />
  );
  return (
    <Card
      title={TITLE}
      trailing={distribution && legend}
      subtitle="Flights in each 10-minute band"
      style={pairStyles.card}
    >
      {distribution && meanParTimeMinutes !== null ? (
        <BarChart
          label={TITLE}
          caption={joinDetails(
            `Par time ${formatHoursMinutes(meanParTimeMinutes)}`,
            formatFlightCount(total.flightCount),
          )}
          categories={distribution.map(createBar)}
          formatTick={formatNumber}
        />
      ) : (
        <InsufficientDataView flightCount={total.flightCount} />
      )}
    </Card>
  );
}
