import { HOLE_STATES } from '@fairpace/domain';
import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { DayHole, DayReview, HoleState } from '@/api/generated';
import ChartLabel from '@/components/charts/ChartLabel';
import { type AppTheme, useAppTheme } from '@/theme';
import { formatClockTime } from '@/utils';

import { createPath, type DayScales, findHoleAt, getX, getY, listHourTicks } from './dayLines';

interface DayPlotProps {
  day: DayReview;
  scales: DayScales;
  selectedFlightId: string | undefined;
}

const TIME_AXIS_HEIGHT = 22;
const LABEL_MARGIN = 16;

export function getStateColors({ chart, tones }: AppTheme): Record<HoleState, string> {
  return {
    playing: chart.primary,
    waiting: chart.secondary,
    slow: tones.behind.solid,
    estimated: chart.muted,
  };
}

function DayPlot({ day, scales, selectedFlightId }: DayPlotProps): ReactElement {
  const theme = useAppTheme();
  const { colors, tones } = theme;
  const stateColors = getStateColors(theme);
  const { width, height, rowHeight } = scales;
  const allHoles = [...day.flights, ...day.inferredGroups].flatMap(({ holes }) => holes);
  const selectedHoles = day.flights.find(({ id }) => id === selectedFlightId)?.holes ?? [];

  function renderLines(holes: readonly DayHole[], strokeWidth: number): ReactElement[] {
    return HOLE_STATES.map((state) => (
      <Path
        key={state}
        d={createPath(holes, state, scales)}
        stroke={stateColors[state]}
        // Width and dashes tell the states apart without their colours.
        strokeWidth={state === 'slow' ? strokeWidth + 1.5 : strokeWidth}
        strokeDasharray={state === 'estimated' ? [2, 2 * strokeWidth] : undefined}
      />
    ));
  }

  return (
    <Svg width={width} height={height + TIME_AXIS_HEIGHT}>
      {[...scales.rowIndexes.values()]
        .filter((index) => index % 2 === 0)
        .map((index) => (
          <Rect
            key={index}
            y={height - (index + 1) * rowHeight}
            width={width}
            height={rowHeight}
            fill={colors.background}
          />
        ))}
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
      <G fill="none" strokeLinecap="round">
        <G opacity={selectedHoles.length > 0 ? 0.6 : 1}>{renderLines(allHoles, 1.6)}</G>
        {renderLines(selectedHoles, 4)}
      </G>
      {day.flights.flatMap(({ id, holes, interventions }) =>
        interventions.map(({ at }, index) => {
          const hole = findHoleAt(holes, at);
          const y = hole ? getY(hole, at, scales) : null;
          return (
            y !== null && (
              <Circle
                key={`${id} ${index}`}
                cx={getX(at, scales)}
                cy={y}
                r={4.5}
                fill={colors.onSurface}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            )
          );
        }),
      )}
      {listHourTicks(scales, day).map((at) => (
        <ChartLabel
          key={at}
          x={clamp(getX(at, scales), LABEL_MARGIN, width - LABEL_MARGIN)}
          y={height + TIME_AXIS_HEIGHT - 6}
        >
          {formatClockTime(at, day)}
        </ChartLabel>
      ))}
    </Svg>
  );
}

export default memo(DayPlot);
