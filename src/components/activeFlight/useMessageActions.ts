import { getHoleLabel } from '@fairpace/domain';

import type { Message } from '@/api/generated';
import { type ButtonProps, useActionRunner } from '@/components/common';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useActiveFlightMessages } from '@/hooks/activeFlight/useActiveFlightMessages';
import { isUnread } from '@/services/flight/messages';
import { formatHoleName } from '@/utils';

/** Returns a function that lists the buttons of a staff message. An answered message has none. */
export function useMessageActions(): (message: Message) => ButtonProps[] {
  const { acknowledgeMessage, answerSkipRequest } = useActiveFlightMessages();
  const { course } = useActiveFlight();
  const runAction = useActionRunner();

  function listSkipActions(message: Message, holeNumber: number): ButtonProps[] {
    const holeName = formatHoleName(getHoleLabel(course, holeNumber));
    const confirmation = {
      title: `Skip ${holeName}?`,
      message: 'Your flight moves on. Anyone without a score on this hole gets a net double bogey.',
      confirmLabel: `Skip ${holeName}`,
    };
    return [
      {
        label: 'Accept',
        icon: 'debug-step-over',
        onPress: () =>
          runAction({ confirmation, sendRequest: () => answerSkipRequest(message, 'accepted') }),
      },
      {
        label: 'Decline',
        variant: 'outlined',
        onPress: () => runAction({ sendRequest: () => answerSkipRequest(message, 'declined') }),
      },
    ];
  }

  return (message) => {
    if (message.skipHoleNumber !== null && message.skipAnswer === null)
      return listSkipActions(message, message.skipHoleNumber);
    if (!isUnread(message)) return [];
    return [
      {
        label: 'Acknowledge',
        icon: 'check',
        onPress: () => runAction({ sendRequest: () => acknowledgeMessage(message.id) }),
      },
    ];
  };
}
