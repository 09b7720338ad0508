import { useActionRunner, useToast } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import type { CommandUndo } from '@/services/flight/actions/flightActions';

export function useUndoCommand(): (undo: CommandUndo) => void {
  const { undoCommand } = useFlightActions();
  const runAction = useActionRunner();
  const isOnline = useIsOnline();
  return (undo) =>
    runAction({
      sendRequest: () => undoCommand(undo),
      successMessage: isOnline || undo.inverse ? 'Undone' : 'This is undone once you have a signal',
    });
}

/** Returns a function that reports a command in a toast with Undo. */
export function useUndoToast(): (message: string, undo: CommandUndo) => void {
  const showToast = useToast();
  const undoCommand = useUndoCommand();
  return (message, undo) =>
    showToast(message, { action: { label: 'Undo', onPress: () => undoCommand(undo) } });
}

/** Returns a function that reports a new starting hole in a toast, whose Undo restores the previous one. */
export function useStartHoleToast(): (previousStartHole: number) => void {
  const { changePlan } = useFlightActions();
  const showToast = useToast();
  const runAction = useActionRunner();
  return (startHole) =>
    showToast('Changed for your whole flight', {
      action: {
        label: 'Undo',
        onPress: () =>
          runAction({ sendRequest: () => changePlan({ startHole }), successMessage: 'Undone' }),
      },
    });
}
