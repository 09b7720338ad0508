import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text, useBreakpoint } from '@/components/common';
import { spacing } from '@/theme';
import { MISSING_VALUE } from '@/utils';

import { describeSampleSizes, INSUFFICIENT_DATA_MESSAGE } from './wording';

interface FigureTileProps {
  label: string;
  value: number | null;
  formatValue: (value: number) => string;
  detail: string;
  flightCount: number;
  /** The sample of the previous period, when `detail` compares with it. */
  previousFlightCount?: number;
}

/** A figure and its sample size: two rows on a wide screen, otherwise one column. */
export default function FigureTile({
  label,
  value,
  formatValue,
  detail,
  flightCount,
  previousFlightCount,
}: FigureTileProps): ReactElement {
  const isExpanded = useBreakpoint() === 'expanded';
  const sampleSizes = (
    <Text variant="caption" color="onSurfaceVariant">
      {describeSampleSizes(flightCount, previousFlightCount)}
    </Text>
  );

  return (
    <Card style={styles.tile}>
      <View style={[styles.row, styles.header]}>
        <Text variant="overline" color="onSurfaceVariant">
          {label}
        </Text>
        {isExpanded && sampleSizes}
      </View>
      <View style={isExpanded && styles.row}>
        <Text variant={isExpanded ? 'displaySmall' : 'headlineMedium'}>
          {value === null ? MISSING_VALUE : formatValue(value)}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {value === null ? INSUFFICIENT_DATA_MESSAGE : detail}
        </Text>
      </View>
      {!isExpanded && sampleSizes}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  header: { justifyContent: 'space-between' },
});
