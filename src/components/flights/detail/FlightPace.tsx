import type { ReactElement } from 'react';

import { HoleMinutesChart } from '@/components/charts';
import { Column, Row, Text } from '@/components/common';
import LastVisitNotice from '@/components/duty/LastVisitNotice';
import { abbreviateHoleLabel, formatDelta, formatNumber, MISSING_VALUE } from '@/utils';

import DiagnosisBanner from './DiagnosisBanner';
import type { FlightDetail } from './flightDetail';

interface FlightPaceProps {
  detail: FlightDetail;
  plotHeight?: number;
  onOpenFlight: (flightId: string) => void;
}

const MIN_CHART_HOLE_COUNT = 9;

function formatOptionalDelta(minutes: number | null): string {
  return minutes === null ? MISSING_VALUE : formatDelta(minutes);
}

function listFigures({ flight, deltaMin, finishTime, isEnded }: FlightDetail): [string, string][] {
  const holeLabel = flight.estimate?.holeLabel ?? flight.currentHoleLabel;
  return [
    [flight.estimate ? 'About hole' : 'Hole', abbreviateHoleLabel(holeLabel)],
    ['Delta, min', formatOptionalDelta(deltaMin)],
    isEnded
      ? ['Waited, min', formatNumber(flight.pace.waitMinutes)]
      : ['Gap, min', formatOptionalDelta(flight.pace.gapAheadMin)],
    [isEnded ? 'Finish' : 'Finish about', finishTime ?? MISSING_VALUE],
  ];
}

/** The players, the figures, the cause of any delay and the hole timeline. */
export default function FlightPace({
  detail,
  plotHeight = 44,
  onOpenFlight,
}: FlightPaceProps): ReactElement {
  const { flight, diagnosis, timeline, plannedHoleNumbers } = detail;
  const { blockingFlightId } = flight;
  const chartHoles = plannedHoleNumbers
    .slice(0, Math.max(MIN_CHART_HOLE_COUNT, timeline.length))
    .map((holeNumber, index) => ({
      holeNumber,
      deltaMinutes: timeline[index]?.deltaMinutes ?? null,
    }));

  return (
    <Column gap="md">
      <Text color="onSurfaceVariant">{flight.playerNames.join(', ') || 'No players'}</Text>
      <Row wrap justify="space-between" align="flex-start">
        {listFigures(detail).map(([label, value]) => (
          <Column key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="headlineMedium">{value}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {diagnosis && (
        <DiagnosisBanner
          {...diagnosis}
          onPress={blockingFlightId ? () => onOpenFlight(blockingFlightId) : undefined}
        />
      )}
      <LastVisitNotice summary={detail} suspensions={detail.suspensions} />
      {timeline.length > 0 && detail.deltaMin !== null && (
        <Column>
          <Text variant="overline" color="onSurfaceVariant">
            Hole timeline
          </Text>
          <HoleMinutesChart
            holes={chartHoles}
            nines={detail.course.nines}
            slowTone={detail.isHeldUp ? 'neutral' : 'behind'}
            plotHeight={plotHeight}
          />
        </Column>
      )}
    </Column>
  );
}
