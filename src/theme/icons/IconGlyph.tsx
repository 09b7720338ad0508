import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import CODE_POINTS from './codePoints.json';

/** `npm run icons:add -- NAME` adds one of the Material Design Icons. */
export type IconName = keyof typeof CODE_POINTS;

interface IconGlyphProps {
  name: IconName;
  size: number;
  color?: string;
}

export default function IconGlyph({ name, size, color }: IconGlyphProps): ReactElement {
  // Paper passes its own icon names, which the compiler cannot check.
  const codePoint = CODE_POINTS[name] ?? CODE_POINTS.help;

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color }]}
    >
      {String.fromCodePoint(codePoint)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'FairpaceIcons', fontWeight: 'normal', fontStyle: 'normal' },
});
