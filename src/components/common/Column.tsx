import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  flex?: number;
}

export default function Column({
  gap,
  align,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View style={[{ flex, alignItems: align, gap: gap && spacing[gap] }, style]} {...viewProps} />
  );
}
