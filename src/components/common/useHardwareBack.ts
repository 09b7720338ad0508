import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button in place of the navigator, while `isEnabled` is true. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });
  // A new `onBack` does not subscribe again: the latest subscriber must be the top layer.
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
