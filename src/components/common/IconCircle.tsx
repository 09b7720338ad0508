import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type Tone } from '@/theme';

import Icon, { type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  label?: string;
}

export default function IconCircle({
  icon,
  tone = 'ok',
  size = 36,
  label,
}: IconCircleProps): ReactElement {
  const { tint, text } = useAppTheme().tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={text} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
