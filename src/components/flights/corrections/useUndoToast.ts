import type { Flight } from '@/api/generated';
import { useActionRunner, useToast } from '@/components/common';
import { useUndoFlightCommand } from '@/hooks/flights/useFlightCorrections';

/** Returns a function that undoes one of the flight's commands, and reports the result. */
export function useUndoAction(flightId: string): (commandId: string) => void {
  const runAction = useActionRunner();
  const { mutateAsync } = useUndoFlightCommand(flightId);
  return (commandId) =>
    runAction({ sendRequest: () => mutateAsync(commandId), successMessage: 'Change undone' });
}

/** Returns a function that confirms the command which returned `flight`, with an Undo button. */
export function useUndoToast(flightId: string): (message: string, flight: Flight) => void {
  const showToast = useToast();
  const undoCommand = useUndoAction(flightId);
  return (message, { lastCommand }) =>
    showToast(message, {
      action: lastCommand
        ? { label: 'Undo', onPress: () => undoCommand(lastCommand.id) }
        : undefined,
    });
}
