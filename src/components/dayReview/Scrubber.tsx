import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useLayoutWidth } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, useAppTheme } from '@/theme';

import type { TimeRange } from './dayLines';
import { createKeyboardProps } from './keyboardProps';

interface ScrubberProps {
  range: TimeRange;
  time: Timestamp;
  timeText: string;
  onSeek: (time: Timestamp) => void;
}

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 6;

/** By key and by screen reader action. */
const STEP_MINUTES: Partial<Record<string, number>> = {
  ArrowRight: 5,
  ArrowUp: 5,
  increment: 5,
  ArrowLeft: -5,
  ArrowDown: -5,
  decrement: -5,
  PageUp: 60,
  PageDown: -60,
  Home: -Infinity,
  End: Infinity,
};

export default function Scrubber({
  range: { from, to },
  time,
  timeText,
  onSeek,
}: ScrubberProps): ReactElement {
  const { chart, colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  const travelWidth = width - THUMB_SIZE;
  const offset = ((time - from) / (to - from)) * travelWidth;

  function seekToPointer({ nativeEvent }: GestureResponderEvent): void {
    onSeek(from + ((nativeEvent.locationX - THUMB_SIZE / 2) / travelWidth) * (to - from));
  }

  /** Returns false for a `name` that is no step. */
  function applyStep(name: string): boolean {
    const minutes = STEP_MINUTES[name];
    if (minutes !== undefined) onSeek(time + minutes * MS_PER_MINUTE);
    return minutes !== undefined;
  }

  return (
    <View
      {...createKeyboardProps(applyStep)}
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Time of day"
      aria-valuemin={0}
      aria-valuemax={Math.round((to - from) / MS_PER_MINUTE)}
      aria-valuenow={Math.round((time - from) / MS_PER_MINUTE)}
      aria-valuetext={timeText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={seekToPointer}
      onResponderMove={seekToPointer}
      style={styles.scrubber}
    >
      <View style={[styles.track, { backgroundColor: chart.track }]}>
        <View
          style={{ flex: 1, width: offset + THUMB_SIZE / 2, backgroundColor: colors.primary }}
        />
      </View>
      <View
        style={[
          styles.thumb,
          { backgroundColor: colors.primary, transform: [{ translateX: offset }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    // Shapes the focus ring.
    borderRadius: THUMB_SIZE / 2,
    overflow: 'hidden',
    userSelect: 'none',
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
