import { type ButtonProps, useActionRunner } from '@/components/common';
import type { ConfirmOptions } from '@/components/common/overlays/feedbackContext';
import { hasFlightStarted } from '@/components/round/hasFlightStarted';
import { useLeaveAction } from '@/components/round/useLeaveAction';
import { useActiveRound, useRoundActions } from '@/hooks/useActiveRound';
import { useServices } from '@/hooks/useServices';

import { findRelativeHole } from './holeSequence';

interface FlightCommands {
  moveFlight: (holeNumber: number) => void;
  finishAction: ButtonProps;
  /** Finish the round, or leave a flight that has not started. */
  exitAction: ButtonProps;
  resumeAction: ButtonProps;
  /** Tee off, start the next hole, or finish on the last one. */
  advanceAction: ButtonProps;
}

/** The golfer's manual changes to the flight's progress, with their confirmations. */
export function useFlightCommands(): FlightCommands {
  const { holes, currentHole, progress } = useActiveRound();
  const actions = useRoundActions();
  const { feedback } = useServices();
  const runAction = useActionRunner();
  const leaveAction = useLeaveAction();
  const hasStarted = hasFlightStarted(progress);
  const nextHole = findRelativeHole(holes, currentHole, 1);

  function runCommand(command: () => Promise<void>, confirmation?: ConfirmOptions): void {
    runAction({ confirmation, sendRequest: () => command().then(feedback.confirmSelection) });
  }

  function moveFlight(holeNumber: number): void {
    const isNextHole = hasStarted && holeNumber === nextHole?.number;
    const confirmation = {
      title: `Move your flight to hole ${holeNumber}?`,
      message: `Everyone in your flight moves from hole ${currentHole.number}, and your pace is worked out again. Your scores stay.`,
      confirmLabel: 'Move flight',
    };
    runCommand(() => actions.setHole(holeNumber), isNextHole ? undefined : confirmation);
  }

  function finishRound(): void {
    runCommand(actions.finishRound, {
      title: nextHole ? `Finish on hole ${currentHole.number}?` : 'Finish the round?',
      message: 'This ends the round for your whole flight. You can still resume it today.',
      confirmLabel: 'Finish',
      cancelLabel: 'Keep playing',
    });
  }

  const finishAction = { label: 'Finish round', onPress: finishRound };

  function getAdvanceAction(): ButtonProps {
    if (!hasStarted) return { label: 'Tee off', onPress: () => runCommand(actions.teeOff) };
    if (!nextHole) return finishAction;
    return { label: `Start hole ${nextHole.number}`, onPress: () => moveFlight(nextHole.number) };
  }

  return {
    moveFlight,
    finishAction,
    exitAction: hasStarted ? finishAction : leaveAction,
    resumeAction: { label: 'Resume round', onPress: () => runCommand(actions.resumeRound) },
    advanceAction: getAdvanceAction(),
  };
}
