import { isEqual, without } from 'es-toolkit';

import type { Timestamp } from '../time.ts';
import { canResume, estimateAbandonedHole, undoTimeout } from './abandonment.ts';
import { createFlightProgress, recordAction, updateDetector } from './detectorState.ts';
import { finishManually, resumeFlight } from './rules/finishRule.ts';
import { isImplausiblyShort, startClock, updateHoleLog } from './holeChanges.ts';
import { setHole, skipHole } from './rules/manualRule.ts';
import { listPlannedHoles } from './plannedHoles.ts';
import type { DetectorState, FlightCommand, FlightContext, FlightProgress } from './types.ts';

function toLastCommand(command: FlightCommand): DetectorState['lastCommand'] {
  const { type, at } = command;
  return 'holeNumber' in command ? { type, at, holeNumber: command.holeNumber } : { type, at };
}

/** True for a repeated command, and for one that a later command or hole change has superseded. */
function isStaleCommand({ detector, holeLogs }: FlightProgress, command: FlightCommand): boolean {
  const { lastCommand } = detector;
  if (lastCommand && (command.at < lastCommand.at || isEqual(toLastCommand(command), lastCommand)))
    return true;
  return command.at < (holeLogs.at(-1)?.enteredAt ?? command.at);
}

/** Starts a flight that has not started. Otherwise the start cannot pass the first hole's end. */
function correctStartTime(
  progress: FlightProgress,
  startedAt: Timestamp,
  context: FlightContext,
): FlightProgress {
  const [firstLog] = progress.holeLogs;
  if (!firstLog) {
    if (progress.status === 'finished') return progress;
    return startClock(progress, { at: startedAt, source: 'manual', isEstimated: false }, context);
  }
  const estimatedEntryIndexes = without(progress.detector.estimatedEntryIndexes, 0);
  const endedOnFirstHole = progress.status === 'finished' && progress.holeLogs.length === 1;
  const enteredAt = Math.min(startedAt, firstLog.leftAt ?? startedAt);
  const isEstimated =
    (endedOnFirstHole ? firstLog.isEstimated : estimatedEntryIndexes.includes(1)) ||
    isImplausiblyShort({ ...firstLog, enteredAt });
  return updateDetector(updateHoleLog(progress, 0, { enteredAt, isEstimated }), {
    estimatedEntryIndexes,
  });
}

function executeCommand(
  progress: FlightProgress,
  command: FlightCommand,
  context: FlightContext,
): FlightProgress {
  const { at } = command;
  const { status, finishedAt, lastFix, detector } = progress;
  switch (command.type) {
    case 'tee_off':
      if (status === 'waiting')
        return startClock(progress, { at, source: 'manual', isEstimated: false }, context);
      return progress;
    case 'finish':
      return status === 'finished' ? progress : finishManually(progress, at, context);
    case 'resume':
      if (!canResume(at, context) || at < (finishedAt ?? at)) return progress;
      return estimateAbandonedHole(resumeFlight(progress), at, context);
    case 'return_to_waiting':
      return updateDetector(
        { ...createFlightProgress(), lastFix },
        { lastFixAt: detector.lastFixAt },
      );
    case 'correct_start_time':
      return correctStartTime(progress, command.startedAt, context);
    case 'set_hole':
    case 'skip_hole': {
      const { holeNumber } = command;
      const holeIndex = listPlannedHoles(context).findIndex((hole) => hole.number === holeNumber);
      if (holeIndex < 0 || status === 'finished' || status === 'abandoned') return progress;
      const changeHole = command.type === 'set_hole' ? setHole : skipHole;
      return changeHole(estimateAbandonedHole(progress, at, context), holeIndex, at, context);
    }
  }
}

function placeByStaff(progress: FlightProgress, command: FlightCommand): FlightProgress {
  const isPlaced = command.isFromStaff && command.type !== 'finish' && progress.holeLogs.length > 0;
  return isPlaced && progress.placement === 'none' ? { ...progress, placement: 'staff' } : progress;
}

export function applyCommand(
  progress: FlightProgress,
  command: FlightCommand,
  context: FlightContext,
): FlightProgress {
  // A corrected start says nothing about now, so it neither undoes a timeout nor outdates a fix.
  if (command.type === 'correct_start_time') {
    const corrected = placeByStaff(executeCommand(progress, command, context), command);
    return updateDetector(corrected, { provisionalStart: null });
  }
  const current = undoTimeout(progress, command.at, context);
  if (isStaleCommand(current, command)) return progress;
  const result = placeByStaff(executeCommand(current, command, context), command);
  return updateDetector(recordAction(result, command.at), {
    lastCommand: toLastCommand(command),
    provisionalStart: null,
  });
}
