import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
import { spacing, useAppTheme } from '@/theme';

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
  const { shadows } = useAppTheme();
  return (
    <Card style={[content ? styles.card : styles.compact, { boxShadow: shadows.raised }]}>
      {content && (
        <ScrollView tabIndex={0} alwaysBounceVertical={false} persistentScrollbar>
          <Column gap="xs" aria-live="polite">
            <Row style={onCollapse && styles.collapsibleHeading}>
              <IconCircle icon={content.icon} size={32} />
              <Text
                variant="headlineSmall"
                headingLevel={2}
                maxFontSizeMultiplier={1.1}
                style={styles.title}
              >
                {content.title}
              </Text>
            </Row>
            <Text maxFontSizeMultiplier={1.2}>{content.message}</Text>
          </Column>
        </ScrollView>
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
  // With large text on a small phone, the content scrolls and the buttons stay visible.
  card: { flexShrink: 1 },
  compact: { padding: spacing.sm, borderRadius: spacing.xxxl },
  collapsibleHeading: { marginRight: spacing.xxxl },
  title: { flex: 1 },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
  collapseButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
