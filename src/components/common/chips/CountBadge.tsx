import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

import Text from '../Text';

interface CountBadgeProps {
  count?: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

export default function CountBadge({ count = 0, style }: CountBadgeProps): ReactElement | null {
  const { solid, onSolid } = useAppTheme().tones.warning;
  if (count === 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: solid }, style]}>
      <Text variant="labelSmall" style={{ color: onSolid }}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
