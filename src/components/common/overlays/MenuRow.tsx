import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import Column from '../Column';
import Icon, { type IconName } from '../Icon';
import Text from '../Text';
import Touchable from '../controls/Touchable';

export interface MenuItem {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export default function MenuRow({
  label,
  onPress,
  description,
  icon,
  isSelected,
  isDestructive,
  isDisabled,
}: MenuItem): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Touchable
      role="menuitem"
      isCurrent={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.selected },
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} color={isDestructive ? colors.error : undefined} />}
      <Column flex={1}>
        <Text variant="titleSmall" color={isDestructive ? 'error' : 'onSurface'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </Column>
      {isSelected && <Icon name="check" color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
