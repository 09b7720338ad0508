import type { ReactElement } from 'react';

import { HoleMinutesChart } from '@/components/charts';
import { Column, Text } from '@/components/common';
import LastVisitNotice from '@/components/duty/LastVisitNotice';

import DiagnosisBanner from './DiagnosisBanner';
import type { FlightDetail } from './flightDetail';

interface FlightPaceProps {
  detail: FlightDetail;
  plotHeight?: number;
  onOpenFlight: (flightId: string) => void;
}

const MIN_CHART_HOLE_COUNT = 9;

/** The cause of any delay and the hole timeline. */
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
