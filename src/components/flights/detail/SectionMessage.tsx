import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle, type IconName, Row, Text } from '@/components/common';
import { spacing } from '@/theme';

interface SectionMessageProps {
  icon: IconName;
  text: string;
}

/** The empty state of a section that is too short for `EmptyView`. */
export default function SectionMessage({ icon, text }: SectionMessageProps): ReactElement {
  return (
    <Row gap="md" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone="neutral" />
      <Text color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
  text: { flexShrink: 1 },
});
