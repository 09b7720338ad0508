import { focusManager } from '@tanstack/react-query';
import { union } from 'es-toolkit';

import type { Message } from '@/api/generated';

import type { FeedbackService } from '../feedback/types';
import type { AlertSource } from '../notifications/alertPresenter';
import type { Alert } from '../notifications/types';
import { applyMessageOperations, isUnread } from './messages';
import type { RoundCache } from './roundCache';
import type { RoundState, RoundStore } from './roundStore';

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
    {
      id,
      channel: 'safety',
      title: 'Play is suspended',
      body: reason,
      canAcknowledge: true,
      isRepeated: true,
    },
  ];
}

/** The open round's unacknowledged messages and suspension. */
export function createRoundAlertSource(
  store: RoundStore,
  cache: RoundCache,
  feedback: FeedbackService,
): AlertSource {
  const listAlertedIds = (): string[] => store.getState().round?.alertedIds ?? [];
  return {
    listAlerts: () => listAlerts(store.getState()),
    wasShown: (alertId) => listAlertedIds().includes(alertId),
    recordAlert: (alertId) => cache.updateRound({ alertedIds: union(listAlertedIds(), [alertId]) }),
    announceAlert: () => {
      if (focusManager.isFocused()) feedback.announceMessage();
    },
  };
}
