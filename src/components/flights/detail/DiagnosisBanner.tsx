import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Strong, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import type { FlightDiagnosis } from './flightDiagnosis';

interface DiagnosisBannerProps extends FlightDiagnosis {
  /** Opens the flight that causes the delay. */
  onPress?: () => void;
}

export default function DiagnosisBanner({
  tone,
  title,
  text,
  onPress,
}: DiagnosisBannerProps): ReactElement {
  const toneColors = useAppTheme().tones[tone];
  const style = [styles.banner, { backgroundColor: toneColors.tint }];
  const message = (
    <Text tone={tone} style={styles.message}>
      <Strong>{title}.</Strong> {text}
    </Text>
  );

  if (!onPress) return <View style={style}>{message}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {message}
      <Icon name="chevron-right" color={toneColors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
});
