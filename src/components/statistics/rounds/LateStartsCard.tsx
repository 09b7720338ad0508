import type { ReactElement } from 'react';

import type { HourlyStartFigures, LateStarts } from '@/api/generated';
import BarChart, { type Bar } from '@/components/charts/BarChart';
import { Card } from '@/components/common';
import { useAppTheme } from '@/theme';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import { describeStarts, formatTeeHour } from '../wording';

interface LateStartsCardProps {
  lateStarts: LateStarts;
}

const TITLE = 'Late starts';

export default function LateStartsCard({
  lateStarts: { thresholdMinutes, total, hours },
}: LateStartsCardProps): ReactElement {
  const { chart } = useAppTheme();

  function createBar(hour: HourlyStartFigures): Bar {
    const axisLabel = formatTeeHour(hour.teeHour);
    return {
      key: axisLabel,
      axisLabel,
      description: describeStarts(`Tee times from ${axisLabel}`, hour),
      segments:
        hour.latePercent === null ? [] : [{ value: hour.latePercent, color: chart.secondary }],
    };
  }

  return (
    <Card
      title={TITLE}
      subtitle={`Flights that teed off over ${thresholdMinutes} minutes late, by tee time`}
      style={pairStyles.card}
    >
      {total.latePercent === null ? (
        <InsufficientDataView flightCount={total.flightCount} />
      ) : (
        <BarChart
          label={TITLE}
          caption={describeStarts('All day', total)}
          categories={hours.map(createBar)}
          formatTick={(percent) => `${percent}%`}
        />
      )}
    </Card>
  );
}
