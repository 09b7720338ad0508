import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type Tone } from '@/theme';

interface MeterBarProps {
  /** From 0 to 1. */
  ratio: number;
  tone: Tone;
}

/** Decorative: the value must also be given as text. */
export default function MeterBar({ ratio, tone }: MeterBarProps): ReactElement {
  const { chart, tones } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: chart.track }]}>
      <View
        style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: tones[tone].solid }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
