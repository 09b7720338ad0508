import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { fontFamilies } from '@/theme';

interface PictureTextProps extends Pick<TextProps, 'x' | 'y' | 'fill' | 'textAnchor'> {
  size: number;
  font?: keyof typeof fontFamilies;
  children: string;
}

export default function PictureText({
  size,
  font = 'display',
  ...textProps
}: PictureTextProps): ReactElement {
  return <Text fontSize={size} fontFamily={fontFamilies[font]} {...textProps} />;
}
