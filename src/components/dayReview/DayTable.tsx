import { memo, type ReactElement, useMemo } from 'react';

import type { DayFlight, DayReview } from '@/api/generated';
import { DataTable, type DataTableColumn, TwoLineCell } from '@/components/common';
import { formatDelta, formatHoursMinutes, formatNumber, MISSING_VALUE } from '@/utils';

import { describeFinding, formatFlightName } from './dayWording';

interface DayTableProps {
  day: DayReview;
  isVirtualized: boolean;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string) => void;
}

const WIDE_TABLE_WIDTH = 520;

function createColumns(day: DayReview): DataTableColumn<DayFlight>[] {
  return [
    {
      title: 'Group',
      flex: 2.4,
      renderCell: (flight) => (
        <TwoLineCell title={formatFlightName(flight, day)} detail={flight.playerNames.join(', ')} />
      ),
    },
    {
      title: 'Round',
      renderCell: ({ roundMinutes }) =>
        roundMinutes === null ? MISSING_VALUE : formatHoursMinutes(roundMinutes),
    },
    {
      title: 'Delta',
      minTableWidth: WIDE_TABLE_WIDTH,
      renderCell: ({ explanation }) =>
        explanation ? `${formatDelta(explanation.deltaMin)} min` : MISSING_VALUE,
    },
    {
      title: 'Waited',
      renderCell: ({ explanation }) =>
        explanation ? `${formatNumber(explanation.waitMinutes)} min` : MISSING_VALUE,
    },
    {
      title: 'Finding',
      flex: 1.6,
      minTableWidth: WIDE_TABLE_WIDTH,
      renderCell: (flight) => describeFinding(flight)?.label ?? MISSING_VALUE,
    },
  ];
}

function DayTable({
  day,
  isVirtualized,
  selectedFlightId,
  onSelectFlight,
}: DayTableProps): ReactElement {
  const columns = useMemo(() => createColumns(day), [day]);

  return (
    <DataTable
      label="Groups of the day"
      columns={columns}
      items={day.flights}
      isVirtualized={isVirtualized}
      getKey={({ id }) => id}
      selectedKey={selectedFlightId}
      onRowPress={({ id }) => onSelectFlight(id)}
    />
  );
}

export default memo(DayTable);
