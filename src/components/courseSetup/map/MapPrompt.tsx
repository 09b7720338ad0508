import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, IconCircle, type IconName, Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface MapPromptProps {
  icon: IconName;
  title: string;
  hint: string;
  onCancel?: () => void;
  children?: ReactNode;
}

export default function MapPrompt({
  icon,
  title,
  hint,
  onCancel,
  children,
}: MapPromptProps): ReactElement {
  return (
    <Row wrap gap="md" align="flex-start" style={styles.prompt}>
      <Row gap="md" style={styles.message}>
        {onCancel ? (
          <IconButton icon="close" label="Cancel" variant="tonal" onPress={onCancel} />
        ) : (
          <IconCircle icon={icon} size={MIN_TOUCH_SIZE} />
        )}
        <Column flex={1} aria-live="polite">
          <Text variant="titleLarge" headingLevel={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {hint}
          </Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // The large factor leaves the controls their own width, until they wrap and fill a row.
  message: { flexGrow: 100, flexShrink: 1, flexBasis: 380, minHeight: MIN_TOUCH_SIZE },
});
