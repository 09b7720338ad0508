import type { EventDetail } from '@/api/generated';
import { useActionRunner } from '@/components/common';
import { useSetEventStatus } from '@/hooks/events/useEvents';

import type { Action } from '../ActionBar';

const START_TEXTS = {
  label: 'Go live',
  icon: 'play',
  title: 'Go live?',
  message:
    'Golfers can then join with their codes and enter scores. You can still change participants and flights.',
  confirmLabel: 'Go live',
} as const;

const REOPEN_TEXTS = {
  label: 'Reopen event',
  icon: 'lock-open-variant-outline',
  title: 'Reopen this event?',
  message:
    'The result is no longer final: you and the golfers can change scores until you close it again.',
  confirmLabel: 'Reopen',
} as const;

/** Starts a draft or reopens a closed event, after a confirmation. */
export function useGoLiveAction(event: EventDetail): Action {
  const runAction = useActionRunner();
  const { mutateAsync, isPending } = useSetEventStatus(event.id);
  const { label, icon, ...confirmation } = event.status === 'closed' ? REOPEN_TEXTS : START_TEXTS;

  function setLiveStatus(): void {
    runAction({
      confirmation,
      sendRequest: () => mutateAsync({ status: 'live' }),
      successMessage: `${event.name} is live`,
    });
  }

  return { label, icon, isBusy: isPending, onPress: setLiveStatus };
}
