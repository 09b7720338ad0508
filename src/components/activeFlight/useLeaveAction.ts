import { type ButtonProps, useActionRunner } from '@/components/common';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';

/** The button that takes the user out of the open flight, after a confirmation. */
export function useLeaveAction(): ButtonProps {
  const { event, players } = useActiveFlight().flight;
  const { leaveFlight } = useFlightActions();
  const runAction = useActionRunner();
  const isLastUser = !event && players.filter(({ userId }) => userId !== null).length === 1;
  const confirmation = {
    title: 'Leave this flight?',
    message: isLastUser
      ? 'You are its only player with the app, so the round ends. Your scores so far are kept.'
      : 'Your scores so far are kept, and you can come back with the flight code.',
    confirmLabel: 'Leave',
    isDestructive: true,
  };

  return {
    label: 'Leave flight',
    onPress: () => runAction({ confirmation, sendRequest: leaveFlight }),
  };
}
