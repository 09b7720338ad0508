import { MS_PER_HOUR, type Timestamp } from '@fairpace/domain';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DayReview, Hole } from '@/api/generated';
import { Row, Text, useLayoutWidth } from '@/components/common';
import { useAppTheme } from '@/theme';

import { type DayScales, findNearestFlightId, getX, type TimeRange } from './dayLines';
import DayPlot from './DayPlot';

interface DayChartProps {
  day: DayReview;
  holes: readonly Pick<Hole, 'id' | 'label'>[];
  range: TimeRange;
  cursorTime: Timestamp;
  /** The least height of the plot. */
  height: number;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string) => void;
}

const MIN_ROW_HEIGHT = 16;
/** Keeps the lines of consecutive tee times apart. A narrower screen scrolls. */
const MIN_HOUR_WIDTH = 54;

/** Time against hole. The table and the panel's buttons are its alternative to a pointer. */
export default function DayChart({
  day,
  holes,
  range,
  cursorTime,
  height: minHeight,
  selectedFlightId,
  onSelectFlight,
}: DayChartProps): ReactElement {
  const { colors } = useAppTheme();
  const { width: visibleWidth, onLayout } = useLayoutWidth();
  const scales = useMemo((): DayScales => {
    const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.floor(minHeight / holes.length));
    return {
      ...range,
      width: Math.max(
        Math.floor(visibleWidth),
        ((range.to - range.from) / MS_PER_HOUR) * MIN_HOUR_WIDTH,
      ),
      height: rowHeight * holes.length,
      rowHeight,
      rowIndexes: new Map(holes.map(({ id }, index) => [id, index])),
    };
  }, [holes, range, minHeight, visibleWidth]);

  const holeAxis = useMemo(
    () => (
      <View aria-hidden style={styles.holeAxis}>
        {holes.map(({ id, label }) => (
          <Text
            key={id}
            variant="caption"
            color="onSurfaceVariant"
            align="right"
            maxFontSizeMultiplier={1}
            style={{ lineHeight: scales.rowHeight }}
          >
            {label}
          </Text>
        ))}
      </View>
    ),
    [holes, scales.rowHeight],
  );

  return (
    <Row align="flex-start">
      {holeAxis}
      <ScrollView
        horizontal
        tabIndex={0}
        role="img"
        aria-label="Every group's hole through the day"
        onLayout={onLayout}
        style={styles.plot}
      >
        <DayPlot day={day} scales={scales} selectedFlightId={selectedFlightId} />
        <View
          style={[
            styles.cursor,
            {
              height: scales.height,
              backgroundColor: colors.onSurface,
              transform: [{ translateX: Math.min(getX(cursorTime, scales), scales.width - 2) }],
            },
          ]}
        />
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) => {
            const flightId = findNearestFlightId(day, locationX, locationY, scales);
            if (flightId) onSelectFlight(flightId);
          }}
        />
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  holeAxis: { flexDirection: 'column-reverse' },
  plot: { flex: 1 },
  cursor: { position: 'absolute', top: 0, left: 0, width: 1.5 },
});
