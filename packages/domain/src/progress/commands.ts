import { isEqual, without } from 'es-toolkit';

import type { Timestamp } from '../time.ts';
import { canResume, getLastActivityTime, hasTimedOut, undoTimeout } from './abandonment.ts';
import { recordAction, updateDetector } from './detectorState.ts';
import { getGreenExitTime } from './greenExitRule.ts';
import { finishFlight, returnToHole, startClock, updateHoleLog } from './holeChanges.ts';
import { setHole, skipHole } from './manualRule.ts';
import { findHole, getCurrentIndex, listPlannedHoles } from './plannedHoles.ts';
import { resolveScoreStart } from './scoreStart.ts';
import type { FlightCommand, FlightContext, FlightProgress } from './types.ts';

/** True for a repeated command, and for one that a later command or hole change has superseded. */
function isStaleCommand({ detector, holeLogs }: FlightProgress, command: FlightCommand): boolean {
  const { lastCommand } = detector;
  if (lastCommand && (command.at < lastCommand.at || isEqual(command, lastCommand))) return true;
  return command.type !== 'skip_hole' && command.at < (holeLogs.at(-1)?.enteredAt ?? command.at);
}

function finishManually(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  const greenExitAt = getGreenExitTime(progress);
  const isLastHole = !findHole(progress, context, 1);
  if (isLastHole && greenExitAt !== null)
    return finishFlight(progress, { at: Math.min(at, greenExitAt), isEstimated: false });
  if (progress.holeLogs.length > 0 && hasTimedOut(progress, at, context)) {
    const lastActivityAt = Math.min(at, getLastActivityTime(progress));
    return finishFlight(progress, { at: lastActivityAt, isEstimated: true });
  }
  // A hole that was not played to its green must stay out of statistics.
  const isComplete = greenExitAt !== null || (isLastHole && progress.lastFix === null);
  return finishFlight(progress, { at, isEstimated: !isComplete });
}

function executeCommand(
  progress: FlightProgress,
  command: FlightCommand,
  context: FlightContext,
): FlightProgress {
  const { at } = command;
  const { status, finishedAt } = progress;
  switch (command.type) {
    case 'tee_off':
      if (status === 'waiting')
        return startClock(progress, { at, source: 'manual', isEstimated: false }, context);
      return progress;
    case 'finish':
      return status === 'finished' ? progress : finishManually(progress, at, context);
    case 'resume':
      if (!canResume(at, context) || at < (finishedAt ?? at)) return progress;
      return returnToHole(progress, getCurrentIndex(progress));
    case 'set_hole':
    case 'skip_hole': {
      const { holeNumber } = command;
      const holeIndex = listPlannedHoles(context).findIndex((hole) => hole.number === holeNumber);
      if (holeIndex < 0 || status === 'finished' || status === 'abandoned') return progress;
      const changeHole = command.type === 'set_hole' ? setHole : skipHole;
      return changeHole(progress, holeIndex, at, context);
    }
  }
}

export function applyCommand(
  progress: FlightProgress,
  command: FlightCommand,
  context: FlightContext,
): FlightProgress {
  const current = resolveScoreStart(undoTimeout(progress, command.at, context), command.at);
  if (isStaleCommand(current, command)) return progress;
  const result = recordAction(executeCommand(current, command, context), command.at);
  return updateDetector(result, { lastCommand: command, provisionalStart: null });
}

/** Starts a flight that has not started. Otherwise the start cannot pass the first hole's end. */
export function correctStartTime(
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
  const corrected = updateHoleLog(progress, 0, {
    enteredAt: Math.min(startedAt, firstLog.leftAt ?? startedAt),
    isEstimated: endedOnFirstHole ? firstLog.isEstimated : estimatedEntryIndexes.includes(1),
  });
  return updateDetector(corrected, { provisionalStart: null, estimatedEntryIndexes });
}
