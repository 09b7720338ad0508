import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/theme';

interface FieldMessageProps {
  errorMessage?: string;
  hint?: string;
}

export default function FieldMessage({
  errorMessage,
  hint,
}: FieldMessageProps): ReactElement | null {
  if (errorMessage !== undefined) {
    return (
      <Text
        role="alert"
        aria-live="polite"
        variant="bodySmall"
        color="error"
        style={styles.message}
      >
        {errorMessage}
      </Text>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" style={styles.message}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
