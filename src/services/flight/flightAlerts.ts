import { focusManager } from '@tanstack/react-query';
import { union } from 'es-toolkit';

import type { Message } from '@/api/generated';

import type { FeedbackService } from '../feedback/types';
import type { AlertSource } from '../notifications/alertPresenter';
import type { Alert } from '../notifications/types';
import { applyMessageOperations, isUnread } from './messages';
import type { FlightCache } from './flightCache';
import type { FlightState, FlightStore } from './flightStore';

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

function listAlerts({ cachedFlight, activeFlight, queuedOperations }: FlightState): Alert[] {
  if (!cachedFlight) return [];
  const alerts = applyMessageOperations(
    cachedFlight.flight.id,
    cachedFlight.messages,
    queuedOperations,
  )
    .filter(isUnread)
    .flatMap(createMessageAlerts);
  const suspension = activeFlight?.suspension;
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

/** The open flight's unacknowledged messages and suspension. */
export function createFlightAlertSource(
  store: FlightStore,
  cache: FlightCache,
  feedback: FeedbackService,
): AlertSource {
  const listAlertedIds = (): string[] => store.getState().cachedFlight?.alertedIds ?? [];
  return {
    listAlerts: () => listAlerts(store.getState()),
    wasShown: (alertId) => listAlertedIds().includes(alertId),
    recordAlert: (alertId) =>
      cache.updateCachedFlight({ alertedIds: union(listAlertedIds(), [alertId]) }),
    announceAlert: () => {
      if (focusManager.isFocused()) feedback.announceMessage();
    },
  };
}
