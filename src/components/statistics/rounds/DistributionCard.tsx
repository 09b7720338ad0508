import type { ReactElement } from 'react';

import type { RoundStatistics, RoundTimeBand } from '@/api/generated';
import BarChart, { type Bar } from '@/components/charts/BarChart';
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

  function createBar({ fromMinutes, toMinutes, flightCount }: RoundTimeBand): Bar {
    const axisLabel = formatHoursMinutes(fromMinutes);
    const isOverParTime = meanParTimeMinutes !== null && fromMinutes >= meanParTimeMinutes;
    return {
      key: axisLabel,
      axisLabel,
      description: describeSample(
        `${axisLabel} to ${formatHoursMinutes(toMinutes)}`,
        `${formatPercent(flightCount / total.flightCount)} of rounds`,
        flightCount,
      ),
      segments: [{ value: flightCount, color: isOverParTime ? chart.secondary : chart.primary }],
    };
  }

  return (
    <Card title={TITLE} subtitle="Flights in each 10-minute band" style={pairStyles.card}>
      {distribution && meanParTimeMinutes !== null ? (
        <BarChart
          label={TITLE}
          caption={joinDetails(
            `Yellow bands are over the par time of ${formatHoursMinutes(meanParTimeMinutes)}`,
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
