import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useAppTheme } from '@/theme';

import type { RootStackParamList } from './types';

interface ThemedNavigationContainerProps {
  linking?: LinkingOptions<RootStackParamList>;
  children: ReactNode;
}

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Fairpace` : 'Fairpace';
}

export default function ThemedNavigationContainer({
  linking,
  children,
}: ThemedNavigationContainerProps): ReactElement {
  const { dark, colors } = useAppTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      {children}
    </NavigationContainer>
  );
}
