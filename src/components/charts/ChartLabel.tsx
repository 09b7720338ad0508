import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { fontFamilies, useAppTheme } from '@/theme';

export default function ChartLabel(textProps: TextProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  return (
    <Text
      fill={colors.onSurfaceVariant}
      fontFamily={fontFamilies.regular}
      fontSize={fonts.caption.fontSize}
      textAnchor="middle"
      {...textProps}
    />
  );
}
