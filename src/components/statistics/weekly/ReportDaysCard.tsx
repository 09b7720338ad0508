import type { ReactElement } from 'react';

import type { WeeklyReport } from '@/api/generated';
import { Card, DataTable, type DataTableColumn } from '@/components/common';

import { listReportDays, type ReportDay } from './reportDays';

interface ReportDaysCardProps {
  report: WeeklyReport;
  onOpenDay: (date: string) => void;
}

const COLUMNS: DataTableColumn<ReportDay>[] = [
  { title: 'Day', flex: 2, variant: 'titleSmall', renderCell: ({ name }) => name },
  {
    title: 'Timed rounds',
    minTableWidth: 480,
    renderCell: ({ flightCount }) => String(flightCount),
  },
  { title: 'Round', renderCell: ({ round }) => round },
  { title: 'Waiting', renderCell: ({ waiting }) => waiting },
];

export default function ReportDaysCard({ report, onOpenDay }: ReportDaysCardProps): ReactElement {
  return (
    <Card title="Day by day" subtitle="Averages. Choose a day to review it.">
      <DataTable
        label="Days of the week"
        columns={COLUMNS}
        items={listReportDays(report)}
        getKey={({ date }) => date}
        onRowPress={({ date }) => onOpenDay(date)}
      />
    </Card>
  );
}
