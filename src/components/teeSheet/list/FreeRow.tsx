import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import { formatClockTime } from '@/utils';

import type { FreeTime } from './sheetRows';
import TimeCell from './TimeCell';

interface FreeRowProps {
  freeTime: FreeTime;
  isNarrow: boolean;
  onAddGroup: () => void;
}

export default function FreeRow({ freeTime, isNarrow, onAddGroup }: FreeRowProps): ReactElement {
  const { teeTime, until } = freeTime;
  const { utcOffsetMinutes } = freeTime.previousGroup;
  return (
    <Row gap="md" style={styles.row}>
      <TimeCell teeTime={teeTime} utcOffsetMinutes={utcOffsetMinutes} />
      <Text color="onSurfaceVariant" style={styles.label}>
        {until === undefined ? 'Free' : `Free until ${formatClockTime(until, utcOffsetMinutes)}`}
      </Text>
      <Row style={!isNarrow && styles.action}>
        <Button
          variant="text"
          icon="plus"
          label="Add a group"
          accessibilityLabel={`Add a group at ${formatClockTime(teeTime, utcOffsetMinutes)}`}
          onPress={onAddGroup}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingLeft: spacing.lg },
  label: { flex: 1 },
  // Aligns the button's icon with the status chips of the other rows.
  action: { width: 256 },
});
