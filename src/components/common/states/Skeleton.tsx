import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { radii, useAppTheme } from '@/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof typeof radii;
  flex?: number;
}

/** One placeholder shape; by default, a line of text. */
export default function Skeleton({
  width,
  height = 14,
  radius = 'sm',
  flex,
}: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={{ width, height, flex, borderRadius: radii[radius], backgroundColor: colors.skeleton }}
    />
  );
}
