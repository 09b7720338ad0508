import {
  FIX_INTERVAL_MS,
  hasDutyEnded,
  isFixDue,
  MS_PER_MINUTE,
  type Timestamp,
} from '@fairpace/domain';
import { isEqual, Mutex, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '@/api/errors';
import * as api from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';

import type { Outbox } from '../flight/outbox/outbox';
import type { DevicePosition } from '../location/types';
import type { AlertAccessMonitor } from '../notifications/alertAccessMonitor';
import { AlertPresenter } from '../notifications/alertPresenter';
import type { Alert, NotificationService } from '../notifications/types';
import { runExclusive } from '../runExclusive';
import type { UserStorage } from '../storage/userStorage';
import {
  createDutyReport,
  downloadDuty,
  type DutyScope,
  type StoredDuty,
  toAlert,
} from './storedDuty';

const COLLECTION = 'duty';
const MAX_POSITION_AGE_MS = MS_PER_MINUTE;

const DUTY_ENDED_ALERT: Alert = {
  id: 'duty-ended',
  channel: 'tracking',
  title: 'You are off duty',
  body: 'Duty ends away from the course, and after 12 hours. This phone no longer alerts you.',
  canAcknowledge: false,
};

export async function readStoredDuty(storage: UserStorage): Promise<StoredDuty | null> {
  return (await storage.readValues<{ state?: StoredDuty }>(COLLECTION)).state ?? null;
}

/** One user's duty: reports the phone's position, and shows the alerts of each response. */
export class DutyClient {
  readonly store: StoreApi<{ duty: StoredDuty | null }>;
  private readonly mutex = new Mutex();
  private readonly alerts: AlertPresenter;
  private position: DevicePosition | null = null;
  private reportedAt: Timestamp | null = null;

  constructor(
    duty: StoredDuty | null,
    private readonly storage: UserStorage,
    private readonly outbox: Pick<Outbox, 'addOperation'>,
    access: AlertAccessMonitor,
    private readonly notifications: NotificationService,
  ) {
    this.store = createStore(() => ({ duty }));
    const listAlertedIds = (): string[] => this.getDuty()?.alertedIds ?? [];
    this.alerts = new AlertPresenter(
      {
        listAlerts: () => this.getDuty()?.alerts.map(toAlert) ?? [],
        wasShown: (alertId) => listAlertedIds().includes(alertId),
        recordAlert: (alertId) =>
          this.updateDuty({ alertedIds: union(listAlertedIds(), [alertId]) }),
      },
      access,
      notifications,
    );
  }

  getDuty(): StoredDuty | null {
    return this.store.getState().duty;
  }

  findAlertTarget(alertId: string): { clubId: string; courseId: string; flightId?: string } | null {
    const duty = this.getDuty();
    const alert = duty?.alerts.find((candidate) => toAlert(candidate).id === alertId);
    if (!duty || !alert) return null;
    return { clubId: duty.clubId, courseId: alert.courseId, flightId: alert.flightId ?? undefined };
  }

  /** It needs a connection. */
  startDuty(scope: DutyScope): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const path = { courseId: scope.courseId };
      const duty = await downloadDuty(scope, getServerTime());
      await api.startDuty({ path });
      const { alerts } = (await api.reportDuty({ path, body: createDutyReport(duty, null) })).data;
      // The overview already shows what is current.
      await this.storeDuty({
        ...duty,
        alerts,
        alertedIds: alerts.map((alert) => toAlert(alert).id),
      });
      await this.notifications.cancelAlert(DUTY_ENDED_ALERT.id);
    });
  }

  /** It needs no connection: the outbox tells the server. */
  async endDuty(): Promise<void> {
    const courseId = this.getDuty()?.courseId;
    if (!courseId) return;
    await this.clearDuty();
    await this.outbox.addOperation({
      type: 'end_duty',
      courseId,
      flightId: null,
      at: getServerTime(),
    });
  }

  /** `positions` are oldest first. Only the latest is kept, and only in memory. */
  recordPositions(positions: DevicePosition[]): void {
    if (this.getDuty()) this.position = positions.at(-1) ?? this.position;
  }

  /** Sends at most one report in each fix interval. A report that fails is not repeated. */
  async reportIfDue(): Promise<void> {
    const now = Date.now();
    if (!this.getDuty() || !isFixDue(now, this.reportedAt, FIX_INTERVAL_MS)) return;
    this.reportedAt = now;
    await runExclusive(this.mutex, () => this.sendReport());
  }

  stop(): Promise<void> {
    this.store.setState({ duty: null });
    return this.alerts.cancelAlerts();
  }

  private async sendReport(): Promise<void> {
    const duty = this.getDuty();
    if (!duty) return;
    const now = getServerTime();
    const isRecent = Date.now() - (this.position?.recordedAt ?? 0) <= MAX_POSITION_AGE_MS;
    const body = createDutyReport(duty, isRecent ? this.position : null);
    // The phone applies the server's rule too, so that tracking also stops without a signal.
    if (body.isOffCourse) await this.updateDuty({ offCourseSince: duty.offCourseSince ?? now });
    if (body.position) await this.updateDuty({ offCourseSince: null });
    if (hasDutyEnded(this.getDuty() ?? duty, now)) return this.handleExpiry(() => this.endDuty());

    const response = await api
      .reportDuty({ path: { courseId: duty.courseId }, body })
      .catch((error: unknown) => {
        const code = getErrorCode(error);
        if (code !== 'forbidden' && code !== 'not_found') throw error;
        return null;
      });
    if (!response?.data.isOnDuty) return this.handleExpiry(() => this.clearDuty());
    await this.updateDuty({ alerts: response.data.alerts });
    await this.alerts.updateAlerts();
  }

  private async handleExpiry(removeDuty: () => Promise<void>): Promise<void> {
    if (!this.getDuty()) return;
    await removeDuty();
    await this.notifications.showAlert(DUTY_ENDED_ALERT);
  }

  private async clearDuty(): Promise<void> {
    await this.storeDuty(null);
    await this.alerts.updateAlerts();
  }

  private async updateDuty(changes: Partial<StoredDuty>): Promise<void> {
    const duty = this.getDuty();
    if (duty && !isEqual({ ...duty, ...changes }, duty))
      await this.storeDuty({ ...duty, ...changes });
  }

  private storeDuty(duty: StoredDuty | null): Promise<void> {
    this.store.setState({ duty });
    return duty
      ? this.storage.writeValues(COLLECTION, { state: duty })
      : this.storage.removeValues(COLLECTION, ['state']);
  }
}
