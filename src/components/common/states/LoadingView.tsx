import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { spacing, useReducedMotion } from '@/theme';

interface LoadingViewProps {
  /** Skeletons in the shape of the content. */
  children: ReactNode;
}

const PULSE_TIMING = { duration: 800, useNativeDriver: Platform.OS !== 'web' };

export default function LoadingView({ children }: LoadingViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_TIMING, toValue: 0.55 }),
        Animated.timing(opacity, { ...PULSE_TIMING, toValue: 1 }),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
});
