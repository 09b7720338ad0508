import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { useAppTheme } from '@/theme';

import Text, { type TextProps } from './Text';

interface FigureProps extends Omit<TextProps, 'children'> {
  value: string | number;
  unit: string;
}

const UNIT_FONT_RATIO = 0.36;

/** A large number with a small unit on its baseline: "+3 min". */
export default function Figure({
  value,
  unit,
  variant = 'headlineLarge',
  ...textProps
}: FigureProps): ReactElement {
  const { fonts } = useAppTheme();
  const fontSize = Math.max(fonts.figureSmall.fontSize, fonts[variant].fontSize * UNIT_FONT_RATIO);

  return (
    <Text variant={variant} {...textProps}>
      {value}
      <NativeText style={{ fontSize }}>{`\u00A0${unit}`}</NativeText>
    </Text>
  );
}
