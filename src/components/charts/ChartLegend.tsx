import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/common';

interface ChartLegendProps {
  items: { label: string; color: string; shape?: 'square' | 'line' | 'dotted' | 'dot' }[];
}

export default function ChartLegend({ items }: ChartLegendProps): ReactElement {
  return (
    <Row wrap gap="md" rowGap={0} style={styles.legend}>
      {items.map(({ label, color, shape = 'square' }) => (
        <Row key={label} gap="xs">
          <View
            style={[
              styles[shape],
              shape === 'dotted' ? { borderColor: color } : { backgroundColor: color },
            ]}
          />
          <Text variant="bodySmall" color="onSurfaceVariant">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
  square: { width: 12, height: 12, borderRadius: 3 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  dotted: { width: 16, height: 0, borderTopWidth: 2, borderStyle: 'dotted' },
  line: { width: 14, height: 2, borderRadius: 1 },
});
