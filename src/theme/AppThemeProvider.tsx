import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';

interface AppThemeProviderProps {
  children: ReactNode;
}

// Without `animation`, PaperProvider derives `animation.scale` from the reduced-motion setting.
const PROVIDER_THEMES = {
  light: { ...lightTheme, animation: undefined },
  dark: { ...darkTheme, animation: undefined },
};

export default function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? PROVIDER_THEMES.dark : PROVIDER_THEMES.light;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
