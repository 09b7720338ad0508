import type { LinkingOptions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppFeedback from '@/components/app/AppFeedback';
import ErrorBoundary from '@/components/app/ErrorBoundary';
import GestureRoot from '@/components/app/GestureRoot';
import SessionProvider from '@/components/app/SessionProvider';
import { ServicesContext } from '@/hooks/common/useServices';
import ThemedNavigationContainer from '@/navigation/ThemedNavigationContainer';
import type { RootStackParamList } from '@/navigation/types';
import type { Services } from '@/services/services';
import { AppThemeProvider } from '@/theme';

export interface AppProps {
  services: Services;
  navigator: ReactElement;
  linking?: LinkingOptions<RootStackParamList>;
}

export default function App({ services, navigator, linking }: AppProps): ReactElement {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AppThemeProvider>
            <ErrorBoundary onError={services.crashReporter.reportError}>
              <SessionProvider>
                <AppFeedback>
                  <ThemedNavigationContainer linking={linking}>
                    {navigator}
                  </ThemedNavigationContainer>
                </AppFeedback>
              </SessionProvider>
            </ErrorBoundary>
          </AppThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
