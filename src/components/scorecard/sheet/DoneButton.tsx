import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

interface DoneButtonProps {
  /** Counts down, and then closes the sheet. */
  isAutoClosing: boolean;
}

const AUTO_CLOSE_DELAY_MS = 3000;

function Countdown({ onTimeout }: { onTimeout: () => void }): ReactElement {
  const { colors } = useAppTheme();
  const remainingRatio = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingRatio.get() }] }));
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    remainingRatio.set(withTiming(0, { duration: AUTO_CLOSE_DELAY_MS, easing: Easing.linear }));
    // A separate timer, because reduced motion ends the animation at once.
    const timer = setTimeout(() => handleTimeout(), AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [remainingRatio]);

  return (
    <Animated.View
      style={[styles.countdown, { backgroundColor: colors.onPrimary }, animatedStyle]}
    />
  );
}

export default function DoneButton({ isAutoClosing }: DoneButtonProps): ReactElement {
  const { close } = useBottomSheet();
  return (
    <View>
      <Button
        label="Done"
        size="large"
        icon={isAutoClosing ? 'check' : undefined}
        onPress={close}
      />
      {isAutoClosing && <Countdown onTimeout={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    position: 'absolute',
    left: '30%',
    right: '30%',
    bottom: spacing.sm,
    height: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
