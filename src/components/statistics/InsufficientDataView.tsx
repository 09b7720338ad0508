import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconCircle, Text } from '@/components/common';
import { spacing } from '@/theme';

import { formatFlightCount, INSUFFICIENT_DATA_MESSAGE } from './wording';

interface InsufficientDataViewProps {
  flightCount: number;
}

/** Replaces a card's content while its sample is too small. */
export default function InsufficientDataView({
  flightCount,
}: InsufficientDataViewProps): ReactElement {
  return (
    <Column gap="xs" align="center" style={styles.container}>
      <IconCircle icon="timer-sand" tone="neutral" />
      <Text variant="titleSmall" align="center">
        {INSUFFICIENT_DATA_MESSAGE}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {formatFlightCount(flightCount)} so far. Try a longer period.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
