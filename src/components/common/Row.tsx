import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: number;
}

export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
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
  };
  return <View style={[layout, style]} {...viewProps} />;
}
