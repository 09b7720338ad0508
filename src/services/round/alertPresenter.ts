import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';
import { difference, Mutex, union } from 'es-toolkit';

import type { Message } from '@/api/generated';

import type { AlertAccessMonitor } from '../notifications/alertAccessMonitor';
import type { Alert } from '../notifications/types';
import { runExclusive } from '../runExclusive';
import { applyMessageOperations, isUnread } from './messages';
import type { RoundCache } from './roundCache';
import type { RoundState, RoundStore } from './roundStore';
import type { RoundServices } from './types';

const SAFETY_REPEAT_INTERVAL_MS = 2 * MS_PER_MINUTE;

function createMessageAlerts({ id, senderRole, body, template, skipHoleNumber }: Message): Alert[] {
  // A suspension has an alert of its own, which also reaches a flight that got no message.
  if (body === null || template === 'play_suspended') return [];
  return [
    {
      id,
      channel: 'messages',
      title: `Message from the ${senderRole}`,
      body,
      canAcknowledge: skipHoleNumber === null,
    },
  ];
}

function listAlerts({ round, activeRound, entries }: RoundState): Alert[] {
  if (!round) return [];
  const alerts = applyMessageOperations(round.flight.id, round.messages, entries)
    .filter(isUnread)
    .flatMap(createMessageAlerts);
  const suspension = activeRound?.suspension;
  if (!suspension || suspension.isAcknowledged) return alerts;
  const { id, reason } = suspension;
  return [
    ...alerts,
    { id, channel: 'safety', title: 'Play is suspended', body: reason, canAcknowledge: true },
  ];
}

/** Shows each alert once, repeats a `safety` one, and cancels either when it no longer applies. */
export class AlertPresenter {
  private readonly mutex = new Mutex();
  private readonly shownTimesById = new Map<string, Timestamp>();
  private readonly announcedIds = new Set<string>();
  private visibleIds: string[];

  constructor(
    private readonly store: RoundStore,
    private readonly cache: RoundCache,
    private readonly access: AlertAccessMonitor,
    private readonly services: Pick<RoundServices, 'notifications' | 'feedback'>,
  ) {
    this.visibleIds = listAlerts(store.getState()).map(({ id }) => id);
  }

  updateAlerts(): Promise<void> {
    return runExclusive(this.mutex, () => this.presentAlerts(listAlerts(this.store.getState())));
  }

  cancelAlerts(): Promise<void> {
    return runExclusive(this.mutex, () => this.presentAlerts([]));
  }

  private async presentAlerts(alerts: Alert[]): Promise<void> {
    const ids = alerts.map(({ id }) => id);
    for (const id of difference(this.visibleIds, ids))
      await this.services.notifications.cancelAlert(id);
    this.visibleIds = ids;

    for (const alert of alerts.filter((candidate) => this.isDue(candidate)))
      await this.showAlert(alert);
  }

  private listAlertedIds(): string[] {
    return this.store.getState().round?.alertedIds ?? [];
  }

  private isDue({ id, channel }: Alert): boolean {
    if (channel !== 'safety') return !this.listAlertedIds().includes(id);
    return Date.now() - (this.shownTimesById.get(id) ?? 0) >= SAFETY_REPEAT_INTERVAL_MS;
  }

  private async showAlert(alert: Alert): Promise<void> {
    const { id } = alert;
    if (focusManager.isFocused() && !this.announcedIds.has(id))
      this.services.feedback.announceMessage();
    this.announcedIds.add(id);
    // The system drops an alert silently while notifications are off, so it stays due.
    if (!(await this.access.refreshAccess())) return;
    await this.services.notifications.showAlert(alert);
    this.shownTimesById.set(id, Date.now());
    await this.cache.updateRound({ alertedIds: union(this.listAlertedIds(), [id]) });
  }
}
