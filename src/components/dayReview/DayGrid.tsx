import { HOLES_PER_NINE } from '@fairpace/domain';
import { clamp, range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import type { DayReview } from '@/api/generated';
import ChartLabel from '@/components/charts/ChartLabel';
import { useAppTheme } from '@/theme';
import { formatClockTime } from '@/utils';

import { type DayScales, getX, listHourTicks } from './dayLines';

interface DayGridProps {
  day: DayReview;
  scales: DayScales;
}

export const TIME_AXIS_HEIGHT = 22;
const LABEL_MARGIN = 16;

/** What lies behind the lines: the holes' rows, the nines, the hours and the suspensions. */
function DayGrid({ day, scales }: DayGridProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { width, height, rowHeight, rowIndexes } = scales;

  return (
    <G>
      {range(0, rowIndexes.size, 2).map((index) => (
        <Rect
          key={index}
          y={height - (index + 1) * rowHeight}
          width={width}
          height={rowHeight}
          fill={colors.background}
        />
      ))}
      {range(HOLES_PER_NINE, rowIndexes.size, HOLES_PER_NINE).map((index) => {
        const y = height - index * rowHeight;
        return <Line key={index} x2={width} y1={y} y2={y} stroke={colors.outline} />;
      })}
      {listHourTicks(scales, day).map((at) => {
        const x = getX(at, scales);
        return (
          <G key={at}>
            <Line x1={x} x2={x} y2={height} stroke={colors.outlineVariant} />
            <ChartLabel
              x={clamp(x, LABEL_MARGIN, width - LABEL_MARGIN)}
              y={height + TIME_AXIS_HEIGHT - 6}
            >
              {formatClockTime(at, day)}
            </ChartLabel>
          </G>
        );
      })}
      {day.suspensions.map(({ id, startedAt, endedAt }) => {
        const left = clamp(getX(startedAt, scales), 0, width);
        const right = clamp(getX(endedAt ?? scales.to, scales), 0, width);
        return (
          <Rect
            key={id}
            x={left}
            width={right - left}
            height={height}
            fill={tones.info.solid}
            opacity={0.2}
          />
        );
      })}
    </G>
  );
}

export default memo(DayGrid);
