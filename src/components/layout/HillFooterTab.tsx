import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, useAppTheme } from '@/theme';

import { getAccessibilityLabel, type NavigationItem } from './navigationItem';

interface HillFooterTabProps {
  tab: NavigationItem;
  isActive: boolean;
  onPress: () => void;
}

export default function HillFooterTab({
  tab,
  isActive,
  onPress,
}: HillFooterTabProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isActive ? 'accent' : 'onBrandVariant';

  return (
    <Touchable
      aria-label={getAccessibilityLabel(tab)}
      isCurrent={isActive}
      overlayColor={colors.onBrand}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={tab.icon} size={24} color={colors[color]} />
      <Text
        variant="labelSmall"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {tab.label}
      </Text>
      <View style={[styles.indicator, isActive && { backgroundColor: colors.accent }]} />
      <CountBadge count={tab.badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    // A long label takes the width that a short one leaves.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderRadius: radii.field,
  },
  indicator: { width: 16, height: 3, borderRadius: radii.pill },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
});
