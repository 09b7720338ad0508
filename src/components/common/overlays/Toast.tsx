import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastOptions } from '@/hooks/common/useFeedback';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../controls/Touchable';
import { useBreakpoint } from '../useBreakpoint';

export interface ToastContent extends ToastOptions {
  message: string;
}

interface ToastProps {
  toast: ToastContent;
  onDismiss: () => void;
}

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 8000;
/** Keeps the toast above a bar at the bottom of the page. */
const ACTION_BAR_CLEARANCE = 104;

/**
 * Shown at the top, where neither the keyboard nor the hill footer covers it. On a wider screen it
 * is at the bottom, because the page's title and actions are at the top.
 */
export default function Toast({ toast, onDismiss }: ToastProps): ReactElement {
  const { colors, shadows, tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  const position =
    useBreakpoint() === 'compact'
      ? { top: insets.top + spacing.md }
      : { bottom: insets.bottom + ACTION_BAR_CLEARANCE };
  const { message, isError, icon = isError ? 'alert-circle' : 'check-circle' } = toast;
  const action = toast.isPersistent ? { label: 'OK', onPress: onDismiss } : toast.action;
  const backgroundColor = isError ? tones.behind.solid : colors.inverseSurface;
  const textColor = isError ? tones.behind.onSolid : colors.inverseOnSurface;
  const accentColor = isError ? tones.behind.onSolid : colors.inversePrimary;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isPersistent) return undefined;
    const timer = setTimeout(
      onDismiss,
      toast.isError || toast.action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.container, !action && styles.inert, position]}>
      <Row gap="md" style={[styles.toast, { backgroundColor, boxShadow: shadows.raised }]}>
        <Icon name={icon} color={accentColor} />
        <Text role="alert" variant="titleSmall" style={[styles.message, { color: textColor }]}>
          {message}
        </Text>
        {action && (
          <Touchable overlayColor={textColor} onPress={runAction} style={styles.action}>
            <Text variant="titleSmall" style={{ color: accentColor }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  toast: {
    flex: 1,
    maxWidth: 420,
    // Covers both lines of a screen's header, and not half of the second.
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
});
