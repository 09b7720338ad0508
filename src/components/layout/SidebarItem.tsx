import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import type { NavigationItem } from './navigationItem';

interface SidebarItemProps {
  item: NavigationItem;
  isActive: boolean;
  isRail: boolean;
  onPress: () => void;
}

export default function SidebarItem({
  item,
  isActive,
  isRail,
  onPress,
}: SidebarItemProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isActive ? 'onAccent' : 'onBrand';

  return (
    <Touchable
      aria-label={item.label}
      isCurrent={isActive}
      overlayColor={colors[color]}
      onPress={onPress}
      style={[
        isRail ? styles.railItem : styles.item,
        isActive && { backgroundColor: colors.accent },
      ]}
    >
      <Icon name={item.icon} size={isRail ? 24 : 20} color={colors[color]} />
      <Text
        variant={isRail ? 'labelSmall' : 'titleSmall'}
        color={color}
        style={isRail ? styles.railLabel : styles.label}
      >
        {item.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
  railItem: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.banner,
  },
  railLabel: { textAlign: 'center' },
});
