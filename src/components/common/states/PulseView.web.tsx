import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PULSE_KEYFRAMES, PULSE_TIMING } from './pulseAnimation';

/** Uses react-native-web's keyframes, which keeps Reanimated out of the console's first load. */
export default function PulseView({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.pulse]} />;
}

const PULSE = { ...PULSE_TIMING, animationKeyframes: [PULSE_KEYFRAMES] };

const styles = StyleSheet.create({
  pulse: { opacity: 1, ...PULSE },
});
