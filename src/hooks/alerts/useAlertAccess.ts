import { useStore } from 'zustand';

import { useFlightRuntime } from '../activeFlight/useFlightClient';

interface AlertAccess {
  isEnabled: boolean;
  /** Shows the system's prompt. Resolves to whether notifications are enabled. */
  requestAlerts: () => Promise<boolean>;
  enableAlerts: () => Promise<void>;
}

export function useAlertAccess(): AlertAccess {
  const monitor = useFlightRuntime().alertAccess;
  return {
    isEnabled: useStore(monitor.store),
    requestAlerts: () => monitor.requestAccess(),
    enableAlerts: () => monitor.enableAlerts(),
  };
}
