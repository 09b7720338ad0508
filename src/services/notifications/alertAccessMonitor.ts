import { createStore } from 'zustand';

import type { NotificationService } from './types';

/** Caches whether notifications are enabled, for which the system sends no change event. */
export class AlertAccessMonitor {
  readonly store = createStore<boolean>(() => true);

  constructor(private readonly notifications: NotificationService) {}

  async refreshAccess(): Promise<boolean> {
    this.store.setState(await this.notifications.isEnabled());
    return this.store.getState();
  }

  async requestAccess(): Promise<boolean> {
    await this.notifications.requestPermission();
    return this.refreshAccess();
  }

  /** Opens the system's settings when its prompt is refused or no longer appears. */
  async enableAlerts(): Promise<void> {
    if (!(await this.requestAccess())) await this.notifications.openSettings();
  }
}
