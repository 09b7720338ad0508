import { memo, type ReactElement, useMemo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { DayHole, DayReview, HoleState } from '@/api/generated';
import { type AppTheme, useAppTheme } from '@/theme';

import DayGrid, { TIME_AXIS_HEIGHT } from './DayGrid';
import { createPath, type DayScales, findHoleAt, getX, getY } from './dayLines';
import { listSlowFlightsAhead } from './dayWording';

interface DayPlotProps {
  day: DayReview;
  scales: DayScales;
  selectedFlightId: string | undefined;
}

/** A later state covers an earlier one. */
const DRAWING_ORDER: HoleState[] = ['estimated', 'playing', 'waiting', 'slow'];
const LINE_WIDTH = 1.6;
const SELECTED_LINE_WIDTH = 4;
const HALO_WIDTH = 10;
const UNSELECTED_OPACITY = 0.5;

export function getStateColors({ chart, tones }: AppTheme): Record<HoleState, string> {
  return {
    playing: chart.primary,
    waiting: chart.secondary,
    slow: tones.behind.solid,
    estimated: chart.muted,
  };
}

function renderLines(
  holes: readonly DayHole[],
  scales: DayScales,
  strokeWidth: number,
  theme: AppTheme,
): ReactElement[] {
  return DRAWING_ORDER.map((state) => (
    <Path
      key={state}
      d={createPath(
        holes.filter((hole) => hole.state === state),
        scales,
      )}
      stroke={getStateColors(theme)[state]}
      // Width and dashes tell the states apart without their colours.
      strokeWidth={state === 'slow' ? strokeWidth + 1.5 : strokeWidth}
      strokeDasharray={state === 'estimated' ? [2, 2 * strokeWidth] : undefined}
    />
  ));
}

/** The selected flight and those that held it up stand out from the others. */
function DayPlot({ day, scales, selectedFlightId }: DayPlotProps): ReactElement {
  const theme = useAppTheme();
  const { colors } = theme;
  const selectedFlight = day.flights.find(({ id }) => id === selectedFlightId);
  const allLines = useMemo(() => {
    const holes = [...day.flights, ...day.inferredGroups].flatMap((group) => group.holes);
    return renderLines(holes, scales, LINE_WIDTH, theme);
  }, [day, scales, theme]);

  return (
    <Svg width={scales.width} height={scales.height + TIME_AXIS_HEIGHT}>
      <DayGrid day={day} scales={scales} />
      <G fill="none" strokeLinecap="round">
        <G strokeOpacity={selectedFlight ? UNSELECTED_OPACITY : 1}>{allLines}</G>
        {selectedFlight && (
          <>
            <G>
              {renderLines(
                listSlowFlightsAhead(selectedFlight, day).flatMap(({ holes }) => holes),
                scales,
                LINE_WIDTH,
                theme,
              )}
            </G>
            <Path
              d={createPath(selectedFlight.holes, scales)}
              stroke={colors.surface}
              strokeWidth={HALO_WIDTH}
            />
            <G>{renderLines(selectedFlight.holes, scales, SELECTED_LINE_WIDTH, theme)}</G>
          </>
        )}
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
    </Svg>
  );
}

export default memo(DayPlot);
