import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  type ButtonProps,
  Card,
  Column,
  IconButton,
  IconCircle,
  type IconName,
  Row,
  Text,
} from '@/components/common';
import { spacing } from '@/theme';

export interface PromptContent {
  icon: IconName;
  title: string;
  message: string;
}

interface PromptCardProps {
  /** Without it, the card is a compact bar of buttons. */
  content?: PromptContent;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
  onCollapse?: () => void;
}

export default function PromptCard({
  content,
  primaryAction,
  secondaryAction,
  onCollapse,
}: PromptCardProps): ReactElement {
  return (
    <Card style={!content && styles.compact}>
      {content && (
        <Row gap="md" align="flex-start">
          <IconCircle icon={content.icon} size={44} />
          <Column flex={1} aria-live="polite">
            <Text variant="headlineSmall" headingLevel={2} style={onCollapse && styles.title}>
              {content.title}
            </Text>
            <Text color="onSurfaceVariant">{content.message}</Text>
          </Column>
        </Row>
      )}
      <Row wrap>
        <Button {...primaryAction} style={styles.action} />
        {secondaryAction && (
          <Button variant="outlined" {...secondaryAction} style={styles.action} />
        )}
      </Row>
      {content && onCollapse && (
        <IconButton
          icon="chevron-down"
          label="Show more of the map"
          onPress={onCollapse}
          style={styles.collapseButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { padding: spacing.sm, borderRadius: spacing.xxxl },
  title: { marginRight: spacing.xxl },
  action: { flexGrow: 1, minWidth: '45%' },
  collapseButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
