import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text, useBreakpoint } from '@/components/common';

interface ChartFigureProps {
  label: string;
  /** One per data point. Together they are the chart's text alternative. */
  descriptions: string[];
  caption: string;
  children: ReactNode;
}

export default function ChartFigure({
  label,
  descriptions,
  caption,
  children,
}: ChartFigureProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  return (
    <Column gap="sm" style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={[label, ...descriptions].join('. ')}
        style={styles.fill}
      >
        {children}
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant" style={isCompact && styles.twoLines}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'flex-end' },
  // A longer caption must not move the page under the user's finger.
  twoLines: { minHeight: 36 },
});
