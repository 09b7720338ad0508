import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';

import type { DayReview } from '@/api/generated';
import ChartLegend from '@/components/charts/ChartLegend';
import { Column, SectionHeading, SegmentedChoice, Text } from '@/components/common';
import { useAppTheme } from '@/theme';

import { getStateColors } from './DayPlot';
import { describeDay } from './dayWording';

interface DayHeadingProps {
  day: DayReview;
  showsTable: boolean;
  onChangeView: (showsTable: boolean) => void;
}

const VIEW_OPTIONS = [
  { value: false, label: 'Chart' },
  { value: true, label: 'Table' },
] as const;

function DayHeading({ day, showsTable, onChangeView }: DayHeadingProps): ReactElement {
  const theme = useAppTheme();
  const colors = getStateColors(theme);
  const hasInterventions = day.flights.some(({ interventions }) => interventions.length > 0);
  const legendItems = compact([
    { label: 'Playing', color: colors.playing, shape: 'line' } as const,
    { label: 'Waiting', color: colors.waiting, shape: 'line' } as const,
    { label: 'Slow', color: colors.slow, shape: 'line' } as const,
    { label: 'Estimated (dotted)', color: colors.estimated, shape: 'line' } as const,
    hasInterventions &&
      ({ label: 'Staff action', color: theme.colors.onSurface, shape: 'dot' } as const),
    day.suspensions.length > 0 && { label: 'Suspended', color: theme.tones.info.tint },
  ]);

  return (
    <Column gap="xs">
      <SectionHeading
        title="Every group, hole by hole"
        trailing={
          <SegmentedChoice
            label="View"
            options={VIEW_OPTIONS}
            value={showsTable}
            onChange={onChangeView}
          />
        }
      />
      <Text color="onSurfaceVariant">{describeDay(day)}</Text>
      {!showsTable && <ChartLegend items={legendItems} />}
    </Column>
  );
}

export default memo(DayHeading);
