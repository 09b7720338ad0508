import { area, curveMonotoneX, line } from 'd3-shape';
import { isNotNil } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import ChartFrame, { type ChartCategory, type ChartProps, type PlotScales } from './ChartFrame';

export interface LinePoint extends ChartCategory {
  /** Null interrupts the line. */
  value: number | null;
  referenceValue: number | null;
}

interface LineChartProps extends ChartProps<LinePoint> {
  /** Drawn as a dashed line. */
  average?: number;
  /** Tints the area below the line. */
  isFilled?: boolean;
}

const MAX_DOT_RADIUS = 3.5;

function createLinePath(values: (number | null)[], { getX, getY }: PlotScales): string {
  const generatePath = line<number | null>()
    .defined(isNotNil)
    .x((_, index) => getX(index))
    .y((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return generatePath(values) ?? '';
}

function createAreaPath(values: (number | null)[], { getX, getY, bottomY }: PlotScales): string {
  const generatePath = area<number | null>()
    .defined(isNotNil)
    .x((_, index) => getX(index))
    .y0(bottomY)
    .y1((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return generatePath(values) ?? '';
}

/** At least one point must have a value. */
export default function LineChart({
  average,
  isFilled = false,
  ...chartProps
}: LineChartProps): ReactElement {
  const { chart, colors } = useAppTheme();
  const points = chartProps.categories;
  const values = points.map(({ value }) => value);
  const referenceValues = points.map(({ referenceValue }) => referenceValue);
  const plottedValues = [...values, ...referenceValues].filter(isNotNil);

  return (
    <ChartFrame
      {...chartProps}
      minValue={Math.min(...plottedValues)}
      maxValue={Math.max(...plottedValues)}
    >
      {(scales) => (
        <G fill="none" strokeWidth={2} strokeLinecap="round">
          {isFilled && (
            <Path d={createAreaPath(values, scales)} fill={chart.primary} opacity={0.14} />
          )}
          {average !== undefined && (
            <Line
              x1={scales.getX(-0.5)}
              x2={scales.getX(points.length - 0.5)}
              y1={scales.getY(average)}
              y2={scales.getY(average)}
              stroke={colors.onSurfaceVariant}
              strokeWidth={1}
              strokeDasharray={[4, 4]}
            />
          )}
          <Path d={createLinePath(referenceValues, scales)} stroke={colors.onSurface} />
          <Path d={createLinePath(values, scales)} stroke={chart.primary} />
          {points.map(
            ({ key, value }, index) =>
              value !== null && (
                <Circle
                  key={key}
                  cx={scales.getX(index)}
                  cy={scales.getY(value)}
                  r={Math.min(MAX_DOT_RADIUS, scales.bandWidth / 3)}
                  fill={chart.primary}
                />
              ),
          )}
        </G>
      )}
    </ChartFrame>
  );
}
