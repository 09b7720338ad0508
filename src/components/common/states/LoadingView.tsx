import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { spacing, useReducedMotion } from '@/theme';

interface LoadingViewProps {
  /**
   * For a Suspense fallback. On the web the pulse renders on every frame, which restarts React's
   * low-priority render of the loaded content, so that a slow device may never finish it.
   */
  isStatic?: boolean;
  /** Skeletons in the shape of the content. */
  children: ReactNode;
}

const PULSE_TIMING = { duration: 800, useNativeDriver: Platform.OS !== 'web' };

export default function LoadingView({
  isStatic = false,
  children,
}: LoadingViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced || isStatic) return;
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_TIMING, toValue: 0.55 }),
        Animated.timing(opacity, { ...PULSE_TIMING, toValue: 1 }),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, isStatic, opacity]);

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
