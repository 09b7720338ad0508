import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';

interface AppThemeProviderProps {
  children: ReactNode;
}

function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export default function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const baseTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const scale = useReduceMotionSetting() ? 0 : 1;
  const theme = useMemo(() => ({ ...baseTheme, animation: { scale } }), [baseTheme, scale]);

  // PaperProvider resets a custom theme's `animation.scale` to 1, so ThemeProvider restores it.
  return (
    <PaperProvider theme={theme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
