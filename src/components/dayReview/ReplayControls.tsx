import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import { formatClockTime, type LocalClock } from '@/utils';

import type { TimeRange } from './dayLines';
import Scrubber from './Scrubber';
import type { Replay } from './useReplay';

interface ReplayControlsProps {
  replay: Replay;
  range: TimeRange;
  clock: LocalClock;
}

export default function ReplayControls({
  replay,
  range,
  clock,
}: ReplayControlsProps): ReactElement {
  const { time, speed, isPlaying } = replay;
  const timeText = formatClockTime(time, clock);

  return (
    <Row>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause the replay' : 'Play the replay'}
        onPress={replay.togglePlaying}
      />
      <Text variant="headlineSmall" style={styles.time}>
        {timeText}
      </Text>
      <Scrubber range={range} time={time} timeText={timeText} onSeek={replay.seekTo} />
      <Button
        variant="tonal"
        label={`${speed}×`}
        accessibilityLabel={`Replay speed: ${speed} times`}
        onPress={replay.selectNextSpeed}
        style={styles.speed}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 50 },
  speed: { minWidth: 64, paddingHorizontal: spacing.sm },
});
