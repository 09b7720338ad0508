import type { Timestamp } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { formatClockTime } from '@/utils';

interface TimeCellProps {
  teeTime: Timestamp;
  utcOffsetMinutes: number;
}

export default function TimeCell({ teeTime, utcOffsetMinutes }: TimeCellProps): ReactElement {
  return (
    <Text variant="headlineSmall" style={styles.time}>
      {formatClockTime(teeTime, utcOffsetMinutes)}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 56 },
});
