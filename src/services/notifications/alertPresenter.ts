import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { difference, Mutex } from 'es-toolkit';

import { runExclusive } from '../runExclusive';
import type { AlertAccessMonitor } from './alertAccessMonitor';
import type { Alert, NotificationService } from './types';

const REPEAT_INTERVAL_MS = 2 * MS_PER_MINUTE;

export interface AlertSource {
  /** The alerts that apply now. */
  listAlerts: () => Alert[];
  wasShown: (alertId: string) => boolean;
  /** Stores that the alert was shown, so that a restart does not show it again. */
  recordAlert: (alertId: string) => Promise<void>;
  /** Runs once for each new alert, also while notifications are off. */
  announceAlert?: () => void;
}

/** Shows each alert of `source` when it is due, and cancels it when it no longer applies. */
export class AlertPresenter {
  private readonly mutex = new Mutex();
  private readonly shownTimesById = new Map<string, Timestamp>();
  private readonly announcedIds = new Set<string>();
  private visibleIds: string[];

  constructor(
    private readonly source: AlertSource,
    private readonly access: AlertAccessMonitor,
    private readonly notifications: NotificationService,
  ) {
    this.visibleIds = source.listAlerts().map(({ id }) => id);
  }

  updateAlerts(): Promise<void> {
    return runExclusive(this.mutex, () => this.presentAlerts(this.source.listAlerts()));
  }

  cancelAlerts(): Promise<void> {
    return runExclusive(this.mutex, () => this.presentAlerts([]));
  }

  private async presentAlerts(alerts: Alert[]): Promise<void> {
    const ids = alerts.map(({ id }) => id);
    for (const id of difference(this.visibleIds, ids)) await this.notifications.cancelAlert(id);
    this.visibleIds = ids;
    for (const alert of alerts) if (this.isDue(alert)) await this.showAlert(alert);
  }

  private isDue({ id, isRepeated }: Alert): boolean {
    if (!isRepeated) return !this.source.wasShown(id);
    return Date.now() - (this.shownTimesById.get(id) ?? 0) >= REPEAT_INTERVAL_MS;
  }

  private async showAlert(alert: Alert): Promise<void> {
    const { id } = alert;
    if (!this.announcedIds.has(id)) this.source.announceAlert?.();
    this.announcedIds.add(id);
    // The system drops an alert silently while notifications are off, so it stays due.
    if (!(await this.access.refreshAccess())) return;
    await this.notifications.showAlert(alert);
    this.shownTimesById.set(id, Date.now());
    await this.source.recordAlert(id);
  }
}
