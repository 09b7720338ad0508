import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';
import { Portal } from 'react-native-paper';

import { durationsMs, useAppTheme } from '@/theme';

import { useHardwareBack } from '../useHardwareBack';
import type { OverlayProps } from './overlayProps';

/**
 * A modal layer over the whole app. It is a portal, because iOS cannot present sibling `Modal`s,
 * such as a confirmation over a dialog. `children` receive only the contexts above the portal host.
 */
export default function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const duration = durationsMs.short * useAppTheme().animation.scale;
  const opacity = useAnimatedValue(0.5);

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [opacity, duration]);

  useHardwareBack(onDismiss);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { opacity }]}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
