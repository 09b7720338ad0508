import type { Message } from '@/api/generated';
import { type ButtonProps, useActionRunner } from '@/components/common';
import { useActiveFlightMessages } from '@/hooks/activeFlight/useActiveFlightMessages';
import { isUnread } from '@/services/flight/messages';

/** Returns a function that lists the buttons of a staff message. An answered message has none. */
export function useMessageActions(): (message: Message) => ButtonProps[] {
  const { acknowledgeMessage, answerSkipRequest } = useActiveFlightMessages();
  const runAction = useActionRunner();

  function listSkipActions(message: Message, holeNumber: number): ButtonProps[] {
    const confirmation = {
      title: `Skip hole ${holeNumber}?`,
      message: 'Your flight moves on. Anyone without a score on this hole gets a net double bogey.',
      confirmLabel: `Skip hole ${holeNumber}`,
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
