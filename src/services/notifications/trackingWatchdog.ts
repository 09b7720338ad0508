import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Mutex } from 'es-toolkit';

import { runExclusive } from '../runExclusive';
import type { Alert, NotificationService } from './types';

const TIMEOUT_MINUTES = 5;
/** iOS runs the location task once a second in the foreground. */
const MIN_POSTPONEMENT_INTERVAL_MS = MS_PER_MINUTE;

const TRACKING_STOPPED_ALERT: Alert = {
  id: 'tracking-stopped',
  channel: 'tracking',
  title: 'Tracking has stopped',
  body: `Fairpace has had no position for ${TIMEOUT_MINUTES} minutes. Open it again, or alerts from the club cannot reach you.`,
  canAcknowledge: false,
};

/** Keeps postponing an alert while tracking runs, so that it appears when the app is killed. */
export class TrackingWatchdog {
  private readonly mutex = new Mutex();
  private postponedAt: Timestamp | null = null;
  /** False at first, because an earlier process can have scheduled the alert. */
  private isCancelled = false;

  constructor(private readonly notifications: NotificationService) {}

  postponeAlert(): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const now = Date.now();
      if (this.postponedAt && Math.abs(now - this.postponedAt) < MIN_POSTPONEMENT_INTERVAL_MS)
        return;
      this.postponedAt = now;
      this.isCancelled = false;
      await this.notifications.scheduleAlert(
        TRACKING_STOPPED_ALERT,
        now + TIMEOUT_MINUTES * MS_PER_MINUTE,
      );
    });
  }

  cancelAlert(): Promise<void> {
    return runExclusive(this.mutex, async () => {
      if (this.isCancelled) return;
      this.postponedAt = null;
      this.isCancelled = true;
      await this.notifications.cancelAlert(TRACKING_STOPPED_ALERT.id);
    });
  }
}
