import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { spacing, useReducedMotion } from '@/theme';

interface LoadingViewProps {
  /** Skeletons in the shape of the content. */
  children: ReactNode;
}

// On the web, React Native's Animated renders on each frame. In a Suspense fallback that restarts
// the render of the loaded screen, which then never completes on a slow computer.
const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export default function LoadingView({ children }: LoadingViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
});
