import type { Timestamp } from '../../time.ts';
import { getHoleEndTime, getLastActivityTime, hasTimedOut } from '../abandonment.ts';
import { updateDetector } from '../detectorState.ts';
import { finishFlight, returnToHole } from '../holeChanges.ts';
import { findHole, getCurrentIndex } from '../plannedHoles.ts';
import { isCurrentHoleUnplayed } from './turnRule.ts';
import type { FlightContext, FlightProgress } from '../types.ts';

function finishAtPreviousHole(progress: FlightProgress, at: Timestamp): FlightProgress {
  const { holeLogs, detector } = progress;
  const playedLogs = holeLogs.slice(0, -1);
  const finishedAt = playedLogs.at(-1)?.leftAt ?? at;
  return updateDetector(
    { ...progress, status: 'finished', holeLogs: playedLogs, finishedAt },
    { rewind: { at, holeLogs, estimatedEntryIndexes: detector.estimatedEntryIndexes } },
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

/** Reopens the last hole, or the unplayed one that `finishManually` dropped. */
export function resumeFlight(progress: FlightProgress): FlightProgress {
  const { rewind, isTeeShotPending } = progress.detector;
  if (progress.status !== 'finished' || !rewind || !isTeeShotPending)
    return returnToHole(progress, getCurrentIndex(progress));
  return updateDetector(
    { ...progress, status: 'playing', holeLogs: rewind.holeLogs, finishedAt: null },
    { rewind: null },
  );
}
