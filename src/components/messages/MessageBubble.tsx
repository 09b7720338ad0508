import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, SurfaceColorContext, Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import {
  formatMessageCaption,
  formatMessageText,
  formatSenderName,
  type ThreadMessage,
  type ThreadViewer,
} from './messageWording';

interface MessageBubbleProps {
  message: ThreadMessage;
  viewer: ThreadViewer;
  utcOffsetMinutes: number;
  actions?: ReactNode;
}

export default function MessageBubble({
  message,
  viewer,
  utcOffsetMinutes,
  actions,
}: MessageBubbleProps): ReactElement {
  const { colors, shadows, tones } = useAppTheme();
  const isOnCard = use(SurfaceColorContext) === 'surface';
  const isFromStaff = message.senderRole !== 'golfer';
  const isOutgoing = isFromStaff === (viewer === 'staff');
  const incomingColors = isOnCard
    ? { backgroundColor: colors.surfaceVariant }
    : { backgroundColor: colors.surface, boxShadow: shadows.card };

  return (
    <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'}>
      <Column
        gap="xs"
        style={[
          styles.bubble,
          viewer === 'staff' && styles.dense,
          Boolean(actions) && styles.wide,
          isOutgoing
            ? [styles.outgoing, { backgroundColor: colors.primary }]
            : [styles.incoming, incomingColors],
        ]}
      >
        {isFromStaff && !isOutgoing && (
          <Row gap="xs">
            <Icon name="shield-account" size={14} color={tones.ok.text} />
            <Text variant="overline" tone="ok">
              {formatSenderName(message)}
            </Text>
          </Row>
        )}
        <Text
          selectable
          variant={viewer === 'golfer' ? 'bodyLarge' : 'bodyMedium'}
          color={isOutgoing ? 'onPrimary' : 'onSurface'}
        >
          {formatMessageText(message)}
        </Text>
        {Boolean(actions) && (
          <Column gap="sm" style={styles.actions}>
            {actions}
          </Column>
        )}
      </Column>
      <Text
        variant="bodySmall"
        color="onSurfaceVariant"
        align={isOutgoing ? 'right' : 'left'}
        style={styles.caption}
      >
        {formatMessageCaption(message, viewer, utcOffsetMinutes)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  dense: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.banner },
  wide: { minWidth: '68%' },
  outgoing: { borderBottomRightRadius: radii.sm },
  incoming: { borderBottomLeftRadius: radii.sm },
  actions: { paddingTop: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
