import { useRootNavigation } from './useRootNavigation';

/**
 * Closes a root screen. One that a URL opened, or whose round has closed beneath it, has no screen
 * to go back to, so the navigator's first screen follows.
 */
export function useCloseScreen(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] ?? 'Staff' }] });
  };
}
