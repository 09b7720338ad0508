import { useStore } from 'zustand';

import { useRoundRuntime } from '../useRoundClient';

interface AlertAccess {
  isEnabled: boolean;
  enableAlerts: () => Promise<void>;
}

export function useAlertAccess(): AlertAccess {
  const monitor = useRoundRuntime().alertAccess;
  return { isEnabled: useStore(monitor.store), enableAlerts: () => monitor.enableAlerts() };
}
