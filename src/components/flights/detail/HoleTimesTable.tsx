import type { ReactElement } from 'react';

import { DataTable, type DataTableColumn } from '@/components/common';
import { formatClockTime, formatDelta, formatDuration, MISSING_VALUE } from '@/utils';

import type { TimelineHole } from './holeTimeline';
import SectionMessage from './SectionMessage';

interface HoleTimesTableProps {
  timeline: TimelineHole[];
  utcOffsetMinutes: number;
}

function describeHoleTime({ source, elapsedMinutes }: TimelineHole): string {
  if (elapsedMinutes !== null) return formatDuration(elapsedMinutes);
  return source === 'skipped' ? 'Skipped' : 'Untimed';
}

export default function HoleTimesTable({
  timeline,
  utcOffsetMinutes,
}: HoleTimesTableProps): ReactElement {
  if (timeline.length === 0)
    return (
      <SectionMessage icon="flag-outline" text="Hole times appear once the flight tees off." />
    );

  const columns: DataTableColumn<TimelineHole>[] = [
    { title: 'Hole', flex: 2, variant: 'titleLarge', renderCell: (hole) => hole.label },
    {
      title: 'Start',
      flex: 3,
      renderCell: (hole) => formatClockTime(hole.enteredAt, utcOffsetMinutes),
    },
    { title: 'Time', flex: 4, renderCell: describeHoleTime },
    {
      title: 'Delta',
      flex: 3,
      align: 'right',
      variant: 'titleLarge',
      renderCell: ({ deltaMinutes }) =>
        deltaMinutes === null ? MISSING_VALUE : formatDelta(deltaMinutes),
    },
  ];
  return (
    <DataTable
      label="Hole times"
      items={timeline}
      getKey={({ holeNumber }) => String(holeNumber)}
      columns={columns}
    />
  );
}
