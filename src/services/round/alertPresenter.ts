import { focusManager } from '@tanstack/react-query';
import { difference, Mutex } from 'es-toolkit';

import type { Message } from '@/api/generated';

import type { FeedbackService } from '../feedback/types';
import type { Alert, NotificationService } from '../notifications/types';
import { runExclusive } from '../runExclusive';
import { applyMessageOperations, isUnread } from './messages';
import type { RoundCache } from './roundCache';
import type { RoundState, RoundStore } from './roundStore';

function createMessageAlerts({ id, senderRole, body, template, skipHoleNumber }: Message): Alert[] {
  // A suspension has an alert of its own, which also reaches a flight that got no message.
  if (body === null || template === 'play_suspended') return [];
  return [
    { id, title: `Message from the ${senderRole}`, body, canAcknowledge: skipHoleNumber === null },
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
  return [...alerts, { id, title: 'Play is suspended', body: reason, canAcknowledge: true }];
}

/** Alerts once for each message and suspension, and cancels the alert when it is acknowledged. */
export class AlertPresenter {
  private readonly mutex = new Mutex();
  private visibleIds: string[];

  constructor(
    private readonly store: RoundStore,
    private readonly cache: RoundCache,
    private readonly notifications: NotificationService,
    private readonly feedback: FeedbackService,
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
    for (const id of difference(this.visibleIds, ids)) await this.notifications.cancelAlert(id);
    this.visibleIds = ids;

    for (const alert of alerts) {
      const alertedIds = this.store.getState().round?.alertedIds ?? [];
      if (alertedIds.includes(alert.id)) continue;
      await this.cache.updateRound({ alertedIds: [...alertedIds, alert.id] });
      if (focusManager.isFocused()) this.feedback.announceMessage();
      await this.notifications.showAlert(alert);
    }
  }
}
