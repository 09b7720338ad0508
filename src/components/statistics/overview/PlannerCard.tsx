import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeeIntervalPlan, TeeIntervalPlans } from '@/api/generated';
import { Card, DataTable, type DataTableColumn } from '@/components/common';
import { spacing } from '@/theme';
import { formatDuration, formatHoursMinutes, joinDetails } from '@/utils';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import { formatFlightCount } from '../wording';

interface PlannerCardProps {
  planner: TeeIntervalPlans;
}

export default function PlannerCard({
  planner: { plans, teeIntervalMin, flightCount },
}: PlannerCardProps): ReactElement {
  const columns: DataTableColumn<TeeIntervalPlan>[] = [
    {
      title: 'Interval',
      flex: 1.5,
      variant: 'titleSmall',
      renderCell: (plan) =>
        joinDetails(`${plan.teeIntervalMin} min`, plan.teeIntervalMin === teeIntervalMin && 'now'),
    },
    {
      title: 'Round',
      align: 'right',
      variant: 'titleLarge',
      renderCell: (plan) => formatHoursMinutes(plan.roundMinutes),
    },
    {
      title: 'Waiting',
      align: 'right',
      minTableWidth: 320,
      renderCell: (plan) => formatDuration(plan.waitMinutes),
    },
    {
      title: 'Flights',
      align: 'right',
      variant: 'titleLarge',
      renderCell: (plan) => plan.flightCount,
    },
  ];
  return (
    <Card
      isFlush
      title="Tee interval planner"
      subtitle={`A full day at the pace of ${plans ? formatFlightCount(flightCount) : 'your flights'}, some a little faster or slower.`}
      style={[pairStyles.card, styles.card]}
    >
      {plans ? (
        <DataTable
          isDense
          label="Tee interval planner"
          columns={columns}
          items={plans}
          getKey={(plan) => String(plan.teeIntervalMin)}
          selectedKey={String(teeIntervalMin)}
        />
      ) : (
        <InsufficientDataView flightCount={flightCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
});
