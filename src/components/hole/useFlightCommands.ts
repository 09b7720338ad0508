import { type ButtonProps, useConfirm } from '@/components/common';
import { useActiveRound, useRoundActions } from '@/hooks/useActiveRound';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';

import { findRelativeHole } from './holeSequence';

interface FlightCommands {
  moveFlight: (holeNumber: number) => Promise<void>;
  finishAction: ButtonProps;
  resumeAction: ButtonProps;
  /** Tee off, start the next hole, or finish on the last one. */
  advanceAction: ButtonProps;
}

/** The golfer's manual changes to the flight's progress, with their confirmations. */
export function useFlightCommands(): FlightCommands {
  const { holes, currentHole, progress } = useActiveRound();
  const actions = useRoundActions();
  const { feedback } = useServices();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const hasStarted = progress.holeLogs.length > 0;
  const nextHole = findRelativeHole(holes, currentHole, 1);

  function runCommand(command: () => Promise<void>): Promise<void> {
    feedback.confirmSelection();
    return command().catch(showError);
  }

  async function moveFlight(holeNumber: number): Promise<void> {
    const isConfirmed =
      (hasStarted && holeNumber === nextHole?.number) ||
      (await confirm({
        title: `Move your flight to hole ${holeNumber}?`,
        message: `Everyone in your flight moves from hole ${currentHole.number}, and your pace is worked out again. Your scores stay.`,
        confirmLabel: 'Move flight',
      }));
    if (isConfirmed) await runCommand(() => actions.setHole(holeNumber));
  }

  async function finishRound(): Promise<void> {
    const isConfirmed = await confirm({
      title: nextHole ? `Finish on hole ${currentHole.number}?` : 'Finish the round?',
      message: 'This ends the round for your whole flight. You can still resume it today.',
      confirmLabel: 'Finish',
      cancelLabel: 'Keep playing',
    });
    if (isConfirmed) await runCommand(actions.finishRound);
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
    resumeAction: { label: 'Resume round', onPress: () => runCommand(actions.resumeRound) },
    advanceAction: getAdvanceAction(),
  };
}
