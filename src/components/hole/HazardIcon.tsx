import type { HazardType } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

interface HazardIconProps {
  type: HazardType;
}

/** Has the hazard's colour on the map. */
export default function HazardIcon({ type }: HazardIconProps): ReactElement {
  const { map } = useAppTheme();
  const isWater = type === 'water';
  return (
    <View style={[styles.circle, { backgroundColor: isWater ? map.hole.water : map.hole.sand }]}>
      <Icon name={isWater ? 'waves' : 'dots-triangle'} size={14} color={map.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { padding: spacing.xs, borderRadius: radii.pill },
});
