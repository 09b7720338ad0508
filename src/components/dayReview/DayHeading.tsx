import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';

import type { DayReview } from '@/api/generated';
import ChartLegend from '@/components/charts/ChartLegend';
import {
  Column,
  IconButton,
  Row,
  SectionHeading,
  SegmentedChoice,
  Text,
} from '@/components/common';
import { useAppTheme } from '@/theme';

import { getStateColors } from './DayPlot';
import { describeDay } from './dayWording';
import type { ChartZoom } from './useChartZoom';

interface DayHeadingProps {
  day: DayReview;
  showsTable: boolean;
  zoom: ChartZoom;
  onChangeView: (showsTable: boolean) => void;
}

const VIEW_OPTIONS = [
  { value: false, label: 'Chart' },
  { value: true, label: 'Table' },
] as const;

function DayHeading({ day, showsTable, zoom, onChangeView }: DayHeadingProps): ReactElement {
  const theme = useAppTheme();
  const colors = getStateColors(theme);
  const hasInterventions = day.flights.some(({ interventions }) => interventions.length > 0);
  const legendItems = compact([
    { label: 'Playing', color: colors.playing, shape: 'line' } as const,
    { label: 'Waiting', color: colors.waiting, shape: 'line' } as const,
    { label: 'Slow', color: colors.slow, shape: 'line' } as const,
    { label: 'Estimated', color: colors.estimated, shape: 'dotted' } as const,
    hasInterventions &&
      ({ label: 'Staff action', color: theme.colors.onSurface, shape: 'dot' } as const),
    day.suspensions.length > 0 && { label: 'Suspended', color: theme.tones.info.tint },
  ]);

  return (
    <Column gap="xs">
      <SectionHeading
        title="Every group, hole by hole"
        trailing={
          <Row gap="xs">
            {!showsTable && (
              <>
                <IconButton
                  icon="minus"
                  label="Zoom the chart out"
                  isRepeatable
                  isDisabled={zoom.scale === 1}
                  onPress={zoom.zoomOut}
                />
                <IconButton
                  icon="plus"
                  label="Zoom the chart in"
                  isRepeatable
                  isDisabled={!zoom.canZoomIn}
                  onPress={zoom.zoomIn}
                />
              </>
            )}
            <SegmentedChoice
              label="View"
              options={VIEW_OPTIONS}
              value={showsTable}
              onChange={onChangeView}
            />
          </Row>
        }
      />
      <Text color="onSurfaceVariant">{describeDay(day)}</Text>
      {!showsTable && <ChartLegend items={legendItems} />}
    </Column>
  );
}

export default memo(DayHeading);
