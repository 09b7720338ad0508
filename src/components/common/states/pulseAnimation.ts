// On the web, React Native's Animated renders on each frame. In a Suspense fallback that restarts
// the render of the loaded screen, which then never completes on a slow computer. CSS does not.

export const PULSE_KEYFRAMES = { to: { opacity: 0.55 } };

export const PULSE_TIMING = {
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;
