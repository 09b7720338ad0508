import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/common';
import { radii, spacing } from '@/theme';

interface Share {
  label: string;
  count: number;
  /** The count as it is displayed. */
  value: string;
  color: string;
}

interface ShareBarProps {
  shares: Share[];
}

/** One bar divided among `shares`, with a figure for each below it. */
export default function ShareBar({ shares }: ShareBarProps): ReactElement {
  return (
    <Column gap="md">
      <View aria-hidden style={styles.bar}>
        {shares.map(
          ({ label, count, color }) =>
            count > 0 && <View key={label} style={{ flex: count, backgroundColor: color }} />,
        )}
      </View>
      <Row wrap justify="space-between" align="flex-start">
        {shares.map(({ label, value, color }) => (
          <Column key={label} accessible>
            <Text variant="headlineSmall">{value}</Text>
            <Row gap="xs">
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="bodySmall" color="onSurfaceVariant">
                {label}
              </Text>
            </Row>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: radii.pill, overflow: 'hidden' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
