import { createStore } from 'zustand';

import type { Alert, NotificationService } from '@/services/notifications/types';

/** The control panel shows these alerts. */
export const alertStore = createStore<{ alerts: Alert[] }>(() => ({ alerts: [] }));

export const previewNotifications: NotificationService = {
  requestPermission: () => Promise.resolve(),
  showAlert: (alert) => {
    alertStore.setState(({ alerts }) => ({ alerts: [alert, ...alerts] }));
    return Promise.resolve();
  },
  cancelAlert: (alertId) => {
    alertStore.setState(({ alerts }) => ({ alerts: alerts.filter(({ id }) => id !== alertId) }));
    return Promise.resolve();
  },
};
