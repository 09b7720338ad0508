import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { PULSE_KEYFRAMES, PULSE_TIMING } from './pulseAnimation';

const PULSE: CSSAnimationProperties = { ...PULSE_TIMING, animationName: PULSE_KEYFRAMES };

export default function PulseView({ style, ...props }: ViewProps): ReactElement {
  return <Animated.View {...props} style={[style, PULSE]} />;
}
