import type { UseQueryResult } from '@tanstack/react-query';

import type { Flight, FlightCommandRequest, UndoableCommand } from '@/api/generated';
import { type MenuItem, useActionRunner } from '@/components/common';
import { useSendFlightCommand, useSetFlightRemoved } from '@/hooks/flights/useFlightCorrections';
import { formatClockTime } from '@/utils';

import type { FlightDetail } from '../detail/flightDetail';
import { useUndoAction, useUndoToast } from './useUndoToast';

type CorrectionState = Pick<Flight, 'lastCommand' | 'removalReason'>;

const COMMAND_NAMES: Record<UndoableCommand['type'], string> = {
  tee_off: 'Tee off',
  finish: 'Finish',
  resume: 'Resume',
  return_to_waiting: 'Back to waiting',
  set_hole: 'Hole change',
  correct_start_time: 'Start time',
};

function describeUndo(state: CorrectionState | undefined, utcOffsetMinutes: number): string {
  if (!state) return 'Needs a connection';
  if (!state.lastCommand) return 'Nothing to undo';
  const { type, at, authorRole } = state.lastCommand;
  const author = authorRole === 'staff' ? 'staff' : 'a golfer';
  return `${COMMAND_NAMES[type]}, by ${author} at ${formatClockTime(at, utcOffsetMinutes)}`;
}

/** The corrections that need no form. */
export function useCorrectionItems(
  { flight, label, utcOffsetMinutes }: FlightDetail,
  { data, isFetching }: UseQueryResult<CorrectionState>,
): Record<'undo' | 'returnToWaiting' | 'finishOrResume' | 'removeOrRestore', MenuItem> {
  const runAction = useActionRunner();
  const showUndoToast = useUndoToast(flight.id);
  const undoCommand = useUndoAction(flight.id);
  const { mutateAsync: sendCommand } = useSendFlightCommand(flight.id);
  const { mutateAsync: setRemoved } = useSetFlightRemoved(flight.id);
  const state = isFetching ? undefined : data;
  const lastCommand = state?.lastCommand;

  const createSender = (command: FlightCommandRequest, message: string) => async () =>
    showUndoToast(message, await sendCommand(command));

  const finish: MenuItem = {
    label: 'Finish the flight',
    icon: 'flag-checkered',
    onPress: () =>
      runAction({
        confirmation: {
          title: `Finish the ${label} flight?`,
          message: 'Its clock and tracking stop, and its scores stay. You can undo this today.',
          confirmLabel: 'Finish',
          isDestructive: true,
        },
        sendRequest: createSender({ type: 'finish' }, 'Flight finished'),
      }),
  };
  const resume: MenuItem = {
    label: 'Put back on the course',
    icon: 'restore',
    onPress: () =>
      runAction({
        sendRequest: createSender({ type: 'resume' }, 'The flight is back on the course'),
      }),
  };
  const restore: MenuItem = {
    label: 'Restore the flight',
    icon: 'eye-outline',
    onPress: () =>
      runAction({ sendRequest: () => setRemoved(false), successMessage: 'Flight restored' }),
  };
  const remove: MenuItem = {
    label: 'Remove the flight',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () =>
      runAction({
        confirmation: {
          title: `Remove the ${label} flight?`,
          message:
            'Use this for a flight that is not on the course. It leaves the overview and the statistics, and its players keep their cards.',
          confirmLabel: 'Remove',
          isDestructive: true,
        },
        sendRequest: () => setRemoved(true),
        successMessage: 'Flight removed',
        successAction: { label: 'Undo', onPress: restore.onPress },
      }),
  };

  return {
    undo: {
      label: 'Undo the last change',
      description: isFetching ? 'Checking…' : describeUndo(state, utcOffsetMinutes),
      icon: 'undo',
      isDisabled: !lastCommand,
      onPress: () => lastCommand && undoCommand(lastCommand.id),
    },
    returnToWaiting: {
      label: 'Back to waiting',
      icon: 'timer-sand',
      onPress: () =>
        runAction({
          confirmation: {
            title: `Put the ${label} flight back to waiting?`,
            message:
              'Its hole times are cleared, and its scores stay. Its clock starts when it tees off.',
            confirmLabel: 'Back to waiting',
          },
          sendRequest: createSender(
            { type: 'return_to_waiting' },
            'The flight is waiting to start',
          ),
        }),
    },
    finishOrResume: flight.status === 'finished' || flight.status === 'abandoned' ? resume : finish,
    removeOrRestore: state?.removalReason ? restore : remove,
  };
}
