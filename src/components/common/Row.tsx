import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** The gap between wrapped lines. On the web, `gap` would override a `rowGap` in `style`. */
  rowGap?: number;
  flex?: number;
}

export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  rowGap,
  flex,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layout: ViewStyle = {
    flex,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
    rowGap,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
