import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/theme';

interface FieldMessageProps {
  errorMessage?: string;
  hint?: string;
  style?: StyleProp<TextStyle>;
}

export default function FieldMessage({
  errorMessage,
  hint,
  style,
}: FieldMessageProps): ReactElement | null {
  if (errorMessage !== undefined) {
    return (
      <Text
        role="alert"
        aria-live="polite"
        variant="bodySmall"
        color="error"
        style={[styles.message, style]}
      >
        {errorMessage}
      </Text>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" style={[styles.message, style]}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
