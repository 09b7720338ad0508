import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';

import { spacing, useAppTheme } from '@/theme';
import { MISSING_VALUE } from '@/utils';

import ChartFrame, { type ChartCategory, type ChartProps, type PlotScales } from './ChartFrame';
import ChartLabel from './ChartLabel';

export interface Bar extends ChartCategory {
  /** Stacked from the bottom. Empty for a category without a value. */
  segments: { value: number; color: string }[];
  /** Drawn as a line across the bar. */
  referenceValue?: number;
}

interface BarBounds {
  left: number;
  width: number;
  top: number;
  bottom: number;
}

const BAR_WIDTH_RATIO = 0.64;
const MAX_BAR_WIDTH = 44;
const CORNER_RADIUS = 4;
const REFERENCE_WIDTH_RATIO = 1.25;

function sumSegments(segments: Bar['segments']): number {
  return sumBy(segments, ({ value }) => value);
}

/** A rectangle with rounded top corners. */
function createBarPath({ left, width, top, bottom }: BarBounds, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, bottom - top);
  return `M${left},${bottom} V${top + radius} q0,${-radius} ${radius},${-radius} h${width - 2 * radius} q${radius},0 ${radius},${radius} V${bottom} Z`;
}

export default function BarChart(chartProps: ChartProps<Bar>): ReactElement {
  const { colors } = useAppTheme();
  const bars = chartProps.categories;
  const values = bars.flatMap(({ segments, referenceValue = 0 }) => [
    sumSegments(segments),
    referenceValue,
  ]);

  function renderBar(
    { key, segments, referenceValue }: Bar,
    x: number,
    { getY, bandWidth }: PlotScales,
  ): ReactElement {
    const width = Math.min(MAX_BAR_WIDTH, bandWidth * BAR_WIDTH_RATIO);
    const referenceWidth = width * REFERENCE_WIDTH_RATIO;
    const paths = segments.map(({ color }, index) => {
      const bottom = getY(sumSegments(segments.slice(0, index)));
      const top = getY(sumSegments(segments.slice(0, index + 1)));
      const maxRadius = index === segments.length - 1 ? CORNER_RADIUS : 0;
      return (
        <Path
          key={color}
          d={createBarPath({ left: x - width / 2, width, top, bottom }, maxRadius)}
          fill={color}
        />
      );
    });
    return (
      <G key={key}>
        {paths}
        {segments.length === 0 && (
          <ChartLabel x={x} y={getY(0) - spacing.sm}>
            {MISSING_VALUE}
          </ChartLabel>
        )}
        {referenceValue !== undefined && (
          <Line
            x1={x - referenceWidth / 2}
            x2={x + referenceWidth / 2}
            y1={getY(referenceValue)}
            y2={getY(referenceValue)}
            stroke={colors.onSurface}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
      </G>
    );
  }

  return (
    <ChartFrame {...chartProps} minValue={0} maxValue={Math.max(...values)}>
      {(scales) => bars.map((bar, index) => renderBar(bar, scales.getX(index), scales))}
    </ChartFrame>
  );
}
