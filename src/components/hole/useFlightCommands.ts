import type { Hole } from '@fairpace/domain';

import { type ButtonProps, useActionRunner } from '@/components/common';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import { useLeaveAction } from '@/components/activeFlight/useLeaveAction';
import type { ConfirmOptions } from '@/hooks/common/useFeedback';
import { useServices } from '@/hooks/common/useServices';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatHoleName } from '@/utils';

import { findRelativeHole } from './holeSequence';
import { useEarlyStartCheck } from './useEarlyStartCheck';
import { useUndoToast } from './useUndoToast';

interface FlightCommands {
  moveFlight: (hole: Hole) => void;
  finishAction: ButtonProps;
  /** Finish the round, or leave a flight that has not started. */
  exitAction: ButtonProps;
  resumeAction: ButtonProps;
  /** Tee off, start the next hole, or finish on the last one. */
  advanceAction: ButtonProps;
}

/** The golfer's manual changes to the flight's progress, with their confirmations. */
export function useFlightCommands(): FlightCommands {
  const { holes, currentHole, progress } = useActiveFlight();
  const actions = useFlightActions();
  const { feedback } = useServices();
  const runAction = useActionRunner();
  const leaveAction = useLeaveAction();
  const confirmEarlyStart = useEarlyStartCheck();
  const showUndoToast = useUndoToast();
  const hasStarted = hasFlightStarted(progress);
  const nextHole = findRelativeHole(holes, currentHole, 1);
  const currentName = formatHoleName(currentHole.label);

  function runCommand(command: () => Promise<void>, confirmation?: ConfirmOptions): void {
    runAction({ confirmation, sendRequest: () => command().then(feedback.confirmSelection) });
  }

  async function teeOff(): Promise<void> {
    if (await confirmEarlyStart()) await actions.teeOff();
  }

  function moveFlight({ number, label }: Hole): void {
    const name = formatHoleName(label);
    const confirmation = {
      title: `Move your flight to ${name}?`,
      message: `Everyone in your flight moves from ${currentName}, and your pace is worked out again. Your scores stay.`,
      confirmLabel: 'Move flight',
    };
    const setHole = async (): Promise<void> => {
      if (hasStarted || (await confirmEarlyStart()))
        showUndoToast(`Your flight is on ${name}`, await actions.setHole(number));
    };
    runCommand(setHole, hasStarted && number === nextHole?.number ? undefined : confirmation);
  }

  function getFinishTitle(): string {
    if (progress.holeLogs.at(-1)?.isAtTurn) return 'Finish after nine holes?';
    return nextHole ? `Finish on ${currentName}?` : 'Finish the round?';
  }

  function finishFlight(): void {
    runCommand(actions.finishFlight, {
      title: getFinishTitle(),
      message: 'This ends the round for your whole flight. You can still resume it today.',
      confirmLabel: 'Finish',
      cancelLabel: 'Keep playing',
    });
  }

  const finishAction = { label: 'Finish round', onPress: finishFlight };

  function getAdvanceAction(): ButtonProps {
    if (!hasStarted) return { label: 'Tee off', onPress: () => runCommand(teeOff) };
    if (!nextHole) return finishAction;
    return {
      label: `Start ${formatHoleName(nextHole.label)}`,
      onPress: () => moveFlight(nextHole),
    };
  }

  return {
    moveFlight,
    finishAction,
    exitAction: hasStarted ? finishAction : leaveAction,
    resumeAction: { label: 'Resume round', onPress: () => runCommand(actions.resumeFlight) },
    advanceAction: getAdvanceAction(),
  };
}
