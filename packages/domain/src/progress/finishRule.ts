import type { Timestamp } from '../time.ts';
import { getHoleEndTime, getLastActivityTime, hasTimedOut } from './abandonment.ts';
import { INITIAL_HOLE_STATE, updateDetector } from './detectorState.ts';
import { finishFlight } from './holeChanges.ts';
import { findHole } from './plannedHoles.ts';
import { createStageTracker } from './stageTimes.ts';
import { isCurrentHoleUnplayed } from './turnRule.ts';
import type { FlightContext, FlightProgress } from './types.ts';

function finishAtPreviousHole(progress: FlightProgress, at: Timestamp): FlightProgress {
  const holeLogs = progress.holeLogs.slice(0, -1);
  const finishedAt = holeLogs.at(-1)?.leftAt ?? at;
  return updateDetector(
    { ...progress, status: 'finished', holeLogs, finishedAt },
    { ...INITIAL_HOLE_STATE, stageTracker: createStageTracker(holeLogs.at(-1)?.stageTimes) },
  );
}

/** Golfers tap "Finish" some time after their last putt. The round ends when their play did. */
export function finishManually(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  if (isCurrentHoleUnplayed(progress, at)) return finishAtPreviousHole(progress, at);

  const holeEndedAt = getHoleEndTime(progress);
  if (holeEndedAt !== null)
    return finishFlight(progress, { at: Math.min(at, holeEndedAt), isEstimated: false });
  if (progress.holeLogs.length > 0 && hasTimedOut(progress, at, context)) {
    const lastActivityAt = Math.min(at, getLastActivityTime(progress));
    return finishFlight(progress, { at: lastActivityAt, isEstimated: true });
  }
  // A hole that was not played to its green must stay out of statistics.
  const isComplete = !findHole(progress, context, 1) && progress.lastFix === null;
  return finishFlight(progress, { at, isEstimated: !isComplete });
}
