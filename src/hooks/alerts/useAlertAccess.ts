import { useStore } from 'zustand';

import { useRoundRuntime } from '../rounds/useRoundClient';

interface AlertAccess {
  isEnabled: boolean;
  /** Shows the system's prompt. Resolves to whether notifications are enabled. */
  requestAlerts: () => Promise<boolean>;
  enableAlerts: () => Promise<void>;
}

export function useAlertAccess(): AlertAccess {
  const monitor = useRoundRuntime().alertAccess;
  return {
    isEnabled: useStore(monitor.store),
    requestAlerts: () => monitor.requestAccess(),
    enableAlerts: () => monitor.enableAlerts(),
  };
}
