import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useIsAppFocused } from '@/hooks/common/useIsAppFocused';

function WakeLock(): null {
  // A browser can refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Browsers release a wake lock when the tab is hidden, so each return to it requests a new one. */
export default function ScreenWakeLock(): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return useIsAppFocused() && isScreenFocused ? <WakeLock /> : null;
}
