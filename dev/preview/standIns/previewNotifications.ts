import { createStore } from 'zustand';

import type { Alert, NotificationService } from '@/services/notifications/types';

import { deviceStore } from '../deviceStore';

/** The control panel shows these alerts. */
export const alertStore = createStore<{ alerts: Alert[] }>(() => ({ alerts: [] }));

export const previewNotifications: NotificationService = {
  isEnabled: () => Promise.resolve(deviceStore.getState().areAlertsEnabled),
  requestPermission: () => Promise.resolve(),
  openSettings: () => Promise.resolve(void deviceStore.setState({ areAlertsEnabled: true })),
  // Nothing outlives a closed page.
  scheduleAlert: () => Promise.resolve(),
  showAlert: (alert) => {
    alertStore.setState(({ alerts }) => ({
      alerts: [alert, ...alerts.filter(({ id }) => id !== alert.id)],
    }));
    return Promise.resolve();
  },
  cancelAlert: (alertId) => {
    alertStore.setState(({ alerts }) => ({ alerts: alerts.filter(({ id }) => id !== alertId) }));
    return Promise.resolve();
  },
};
