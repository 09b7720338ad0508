import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query when the phone is online and when the app is in the foreground. */
export function connectQueryManagers(): void {
  // On iOS, the reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  // A headless start gets no change event, and the default is focused.
  focusManager.setFocused(AppState.currentState === 'active');
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
}
