import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconGlyph, type IconName, useAppTheme } from '@/theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export default function Icon({ name, size = 20, color, label }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  const hasLabel = label !== undefined;

  return (
    <View
      role="img"
      accessible={hasLabel}
      aria-label={label}
      aria-hidden={!hasLabel}
      style={[styles.container, { width: size, height: size }]}
    >
      <IconGlyph name={name} size={size} color={color ?? colors.onSurfaceVariant} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
