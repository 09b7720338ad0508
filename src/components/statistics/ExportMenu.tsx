import type { ReactElement } from 'react';

import type { DateRange, StatisticsTable } from '@/api/generated';
import { Button, IconButton, Menu, useBreakpoint } from '@/components/common';
import { useStatisticsExport, type RoundLength } from '@/hooks/statistics/useStatistics';

interface ExportMenuProps {
  range: DateRange;
  holeCount: RoundLength;
}

export default function ExportMenu({ range, holeCount }: ExportMenuProps): ReactElement {
  const { exportTable, isExporting } = useStatisticsExport(range, holeCount);
  const Anchor = useBreakpoint() === 'compact' ? IconButton : Button;
  const tables: { table: StatisticsTable; label: string }[] = [
    { table: 'holes', label: 'Holes and bottlenecks' },
    { table: 'heat-map', label: 'Holes by tee time' },
    { table: 'tee-intervals', label: 'Tee interval planner' },
    { table: 'round-times', label: `Round times, ${holeCount} holes` },
    { table: 'days', label: `Day by day, ${holeCount} holes` },
    { table: 'late-starts', label: 'Late starts' },
    { table: 'interventions', label: 'Interventions' },
    { table: 'flights', label: 'Past flights' },
  ];
  return (
    <Menu
      label="Export CSV"
      items={tables.map(({ table, label }) => ({ label, onPress: () => exportTable(table) }))}
      renderAnchor={(openMenu) => (
        <Anchor
          variant="primary"
          icon="download"
          label="Export CSV"
          isBusy={isExporting}
          onPress={openMenu}
        />
      )}
    />
  );
}
