import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App, { type AppProps } from './App';

export function registerApp(props: AppProps): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App {...props} />);
}
