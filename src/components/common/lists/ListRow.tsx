import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme, type Tone } from '@/theme';

import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../controls/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Read-only content. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** Buttons or a menu. They are outside the row's press target, because controls must not nest. */
  actions?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

export default function ListRow({
  title,
  subtitle,
  tone,
  leading,
  trailing,
  actions,
  onPress,
  isSelected,
  hasDivider = false,
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="titleMedium" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && !actions && <Icon name="chevron-right" size={22} />)}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.outlineVariant },
        hasDivider && styles.divider,
        isSelected && { backgroundColor: colors.selected },
      ]}
    >
      {onPress ? (
        <Touchable isCurrent={isSelected} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {Boolean(actions) && <View style={[styles.row, styles.actions]}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  actions: { paddingRight: spacing.sm },
});
