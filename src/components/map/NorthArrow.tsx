import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, spacing, useAppTheme } from '@/theme';

import { setOpacity } from './colors';

interface NorthArrowProps {
  headingDegrees: number;
}

const SIZE = 28;

/** A compass needle in the map's top right corner, for a course that is not drawn north up. */
export default function NorthArrow({ headingDegrees }: NorthArrowProps): ReactElement {
  const { colors, map } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Direction of north"
      style={[
        styles.arrow,
        {
          backgroundColor: setOpacity(colors.surface, 0.8),
          transform: [{ rotate: `${-headingDegrees}deg` }],
        },
      ]}
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 28 28">
        <Path d="M14 4l4 10h-8z" fill={map.flag} />
        <Path d="M14 24l4-10h-8z" fill={colors.onSurfaceVariant} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
