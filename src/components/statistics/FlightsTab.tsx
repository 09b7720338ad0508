import { getPaceStatus } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { PastFlight } from '@/api/generated';
import {
  Card,
  DataTable,
  type DataTableColumn,
  PaceStatusChip,
  QueryView,
  SkeletonTable,
  TwoLineCell,
} from '@/components/common';
import { usePastFlights } from '@/hooks/statistics/useStatistics';
import {
  formatClockTime,
  formatDelta,
  formatDuration,
  formatHoursMinutes,
  formatShortDate,
  joinDetails,
  MISSING_VALUE,
  toLocalDate,
} from '@/utils';

import type { StatisticsTabProps } from './tabs';

interface FlightsTabProps extends StatisticsTabProps {
  onOpenFlight: (flightId: string) => void;
}

const COLUMNS: DataTableColumn<PastFlight>[] = [
  {
    title: 'Flight',
    flex: 2,
    renderCell: ({ teeTime, utcOffsetMinutes, shotgunLabel, playerNames }) => (
      <TwoLineCell
        title={joinDetails(
          formatShortDate(toLocalDate(teeTime, utcOffsetMinutes)),
          formatClockTime(teeTime, utcOffsetMinutes),
          shotgunLabel,
        )}
        detail={playerNames.join(', ')}
      />
    ),
  },
  {
    title: 'Time',
    renderCell: ({ totalMinutes, completedHoleCount, holeCount, isAbandoned }) => (
      <TwoLineCell
        title={totalMinutes === null ? MISSING_VALUE : formatHoursMinutes(totalMinutes)}
        detail={joinDetails(
          completedHoleCount < holeCount
            ? `${completedHoleCount} of ${holeCount} holes`
            : `${holeCount} holes`,
          isAbandoned && 'Abandoned',
        )}
      />
    ),
  },
  {
    title: 'Waiting',
    width: 96,
    align: 'right',
    minTableWidth: 520,
    renderCell: ({ waitMinutes }) =>
      waitMinutes === null ? MISSING_VALUE : formatDuration(waitMinutes),
  },
  {
    title: 'To par time',
    width: 92,
    align: 'right',
    renderCell: ({ deltaMin }) =>
      deltaMin === null ? (
        MISSING_VALUE
      ) : (
        <PaceStatusChip status={getPaceStatus(deltaMin)} label={`${formatDelta(deltaMin)} min`} />
      ),
  },
];

export default function FlightsTab({ range, empty, onOpenFlight }: FlightsTabProps): ReactElement {
  const query = usePastFlights(range);
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonTable />}
      isEmpty={(flights) => flights.length === 0}
      empty={empty}
    >
      {(flights) => (
        <Card
          isFlush
          title="Past flights"
          subtitle="Latest first. Open one for its holes and messages."
        >
          <DataTable
            label="Past flights"
            columns={COLUMNS}
            items={flights}
            getKey={({ id }) => id}
            onRowPress={({ id }) => onOpenFlight(id)}
            paging={query}
          />
        </Card>
      )}
    </QueryView>
  );
}
