import type { Timestamp } from '@fairpace/domain';
import { clamp } from 'es-toolkit';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DayReview, Hole } from '@/api/generated';
import { Row, Text, useLayoutWidth } from '@/components/common';
import { useAppTheme } from '@/theme';

import { type DayScales, findNearestCrossing, getX, type TimeRange } from './dayLines';
import DayPlot from './DayPlot';
import { createKeyboardProps } from './keyboardProps';

interface DayChartProps {
  day: DayReview;
  holes: readonly Pick<Hole, 'id' | 'label'>[];
  range: TimeRange;
  cursorTime: Timestamp;
  /** The least height of the plot. */
  height: number;
  /** The plot's width as a multiple of the chart's. A wider plot scrolls, and follows the cursor. */
  scale: number;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string) => void;
  onSeek: (time: Timestamp) => void;
}

const MIN_ROW_HEIGHT = 15;
const CURSOR_WIDTH = 1.5;
/** The plot would cover the ring without a border of this width. */
const FOCUS_RING_WIDTH = 2;

const FLIGHT_STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowLeft: -1,
  Home: -Infinity,
  End: Infinity,
};

/** Time against hole. The table is its alternative for a screen reader. */
export default function DayChart({
  day,
  holes,
  range,
  cursorTime,
  height: minHeight,
  scale,
  selectedFlightId,
  onSelectFlight,
  onSeek,
}: DayChartProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  const visibleWidth = Math.max(0, width - 2 * FOCUS_RING_WIDTH);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const scales = useMemo((): DayScales => {
    const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.floor(minHeight / holes.length));
    return {
      ...range,
      width: Math.floor(visibleWidth * scale),
      height: rowHeight * holes.length,
      rowHeight,
      rowIndexes: new Map(holes.map(({ id }, index) => [id, index])),
    };
  }, [holes, range, minHeight, visibleWidth, scale]);
  const cursorX = clamp(getX(cursorTime, scales), 0, scales.width - CURSOR_WIDTH);

  useEffect(() => {
    const visibleX = cursorX - scrollOffset.current;
    if (visibleX < 0 || visibleX > visibleWidth)
      scrollRef.current?.scrollTo({ x: cursorX - visibleWidth / 2, animated: false });
  }, [cursorX, visibleWidth]);

  function selectByKey(key: string): boolean {
    const step = FLIGHT_STEPS_BY_KEY[key];
    if (step === undefined) return false;
    const index = day.flights.findIndex(({ id }) => id === selectedFlightId);
    const flight = day.flights[clamp(index + step, 0, day.flights.length - 1)];
    if (flight) onSelectFlight(flight.id);
    return true;
  }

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
        {...createKeyboardProps(selectByKey)}
        ref={scrollRef}
        horizontal
        tabIndex={0}
        role="img"
        aria-label="Every group's hole through the day. The arrow keys choose a group."
        onLayout={onLayout}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.x;
        }}
        scrollEventThrottle={16}
        style={styles.plot}
      >
        <DayPlot day={day} scales={scales} selectedFlightId={selectedFlightId} />
        <View
          style={[
            styles.cursor,
            {
              height: scales.height,
              backgroundColor: colors.onSurface,
              transform: [{ translateX: cursorX }],
            },
          ]}
        />
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) => {
            const crossing = findNearestCrossing(day, locationX, locationY, scales);
            if (!crossing) return;
            onSeek(crossing.at);
            onSelectFlight(crossing.id);
          }}
        />
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  holeAxis: { flexDirection: 'column-reverse', marginTop: FOCUS_RING_WIDTH },
  plot: { flex: 1, borderWidth: FOCUS_RING_WIDTH, borderColor: 'transparent' },
  cursor: { position: 'absolute', top: 0, left: 0, width: CURSOR_WIDTH },
});
