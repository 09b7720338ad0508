import { compact } from 'es-toolkit';

import { type MenuItem, useActionRunner } from '@/components/common';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatHoleName } from '@/utils';

import { useUndoCommand, useUndoToast } from '../useUndoToast';

/** A wrong start shows within the first holes. Later, only staff can correct it. */
const MAX_CORRECTABLE_HOLE_COUNT = 3;

const WAITING_CONFIRMATION = {
  title: 'Go back to waiting?',
  message:
    'Your clock stops for the whole flight, and starts again on the first tee. Your scores stay.',
  confirmLabel: 'Back to waiting',
};

/** The round menu's ways to take back a mistake, while each can apply. */
export function useCorrectionMenuItems(openStartDialog: () => void): MenuItem[] {
  const { flight, progress, currentHole, undoableMoveId } = useActiveFlight();
  const { returnToWaiting } = useFlightActions();
  const runAction = useActionRunner();
  const undoCommand = useUndoCommand();
  const showUndoToast = useUndoToast();
  const hasStarted = hasFlightStarted(progress);
  const isNearStart =
    progress.status !== 'finished' && progress.holeLogs.length <= MAX_CORRECTABLE_HOLE_COUNT;

  return compact<MenuItem | false>([
    undoableMoveId !== null && {
      label: `Undo the move to ${formatHoleName(currentHole.label)}`,
      icon: 'undo',
      onPress: () => undoCommand({ commandId: undoableMoveId, inverse: null }),
    },
    isNearStart &&
      !flight.event && {
        label: hasStarted ? 'Change the first hole' : 'Change tee time or first hole',
        icon: 'clock-edit-outline',
        onPress: openStartDialog,
      },
    isNearStart &&
      hasStarted && {
        label: 'Back to waiting',
        description: 'If you have not teed off yet',
        icon: 'timer-sand',
        onPress: () =>
          runAction({
            confirmation: WAITING_CONFIRMATION,
            sendRequest: async () =>
              showUndoToast('Your clock has stopped', await returnToWaiting()),
          }),
      },
  ]);
}
