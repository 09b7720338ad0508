import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import IconGlyph from './icons/IconGlyph';
import { darkTheme, lightTheme } from './theme';

interface AppThemeProviderProps {
  children: ReactNode;
}

const PAPER_SETTINGS = {
  icon: (props: ComponentProps<typeof IconGlyph>) => <IconGlyph {...props} />,
};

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
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
