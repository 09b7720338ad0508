import type { ReactElement } from 'react';

import { Card, DataTable, QueryView, SkeletonTable } from '@/components/common';
import { useHoleStatistics } from '@/hooks/statistics/useStatistics';

import type { StatisticsTabProps } from '../tabs';
import { HOLE_COLUMNS } from './holeColumns';
import ParTimesNotice from './ParTimesNotice';

export default function HolesTab({ range, empty }: StatisticsTabProps): ReactElement {
  const query = useHoleStatistics(range);
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonTable />}
      isEmpty={({ flightCount }) => flightCount === 0}
      empty={empty}
    >
      {({ holes }) => (
        <>
          <ParTimesNotice holes={holes} />
          <Card
            isFlush
            title="Hole by hole"
            subtitle="A suggested par time is the average of the flights that did not wait."
          >
            <DataTable
              label="Hole by hole"
              columns={HOLE_COLUMNS}
              items={holes}
              getKey={({ holeNumber }) => String(holeNumber)}
            />
          </Card>
        </>
      )}
    </QueryView>
  );
}
