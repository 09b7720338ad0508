import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAppTheme, type ColorName, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A status colour, which takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
}

export default function Text({
  variant = 'bodyMedium',
  color = 'onSurface',
  tone,
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, fonts, tones } = useAppTheme();

  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[
        fonts[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
