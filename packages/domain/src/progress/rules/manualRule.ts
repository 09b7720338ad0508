import { sumBy } from 'es-toolkit';

import { MIN_PLAYED_PAR_TIME_RATIO } from '../../pace/delta.ts';
import { MS_PER_MINUTE, type Timestamp } from '../../time.ts';
import { INITIAL_HOLE_STATE, updateDetector } from '../detectorState.ts';
import {
  calculateLineDistanceMeters,
  isOnGreen,
  OFF_HOLE_METERS,
  ON_HOLE_METERS,
} from '../holeAreas.ts';
import {
  advanceToHole,
  endAbsence,
  finishFlight,
  returnToHole,
  startClock,
  updateHoleLog,
} from '../holeChanges.ts';
import { findHole, getCurrentIndex, listPlannedHoles } from '../plannedHoles.ts';
import { createStageTracker } from '../stageTimes.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

/** No hole is played in less time. */
const REPLACEMENT_WINDOW_MS = MS_PER_MINUTE;

function ensureClockStarted(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  if (progress.status !== 'waiting') return progress;
  const startedAt = Math.min(at, context.plan.teeTime);
  return startClock(progress, { at: startedAt, source: 'manual', isEstimated: true }, context);
}

function moveToHole(
  progress: FlightProgress,
  holeIndex: number,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  const started = ensureClockStarted(progress, at, context);
  const currentIndex = getCurrentIndex(started);
  if (holeIndex > currentIndex)
    return advanceToHole(started, holeIndex, { at, source: 'manual', isEstimated: false }, context);
  if (holeIndex === currentIndex)
    return updateDetector(started, { revert: null, recoveredFromIndex: null });

  const { holeLogs, detector } = endAbsence(started, at);
  return updateDetector(returnToHole(started, holeIndex), {
    blockedIndex: currentIndex,
    rewind: detector.rewind ?? {
      at,
      holeLogs,
      estimatedEntryIndexes: detector.estimatedEntryIndexes,
    },
  });
}

/** A move forward that leaves no time to play the holes again shows that the move back was wrong. */
function restoreRewoundHoles(
  progress: FlightProgress,
  holeIndex: number,
  at: Timestamp,
): FlightProgress {
  const { rewind } = progress.detector;
  const currentIndex = getCurrentIndex(progress);
  if (!rewind || holeIndex <= currentIndex) return progress;

  const { holeLogs, estimatedEntryIndexes } = rewind;
  const parMinutes = sumBy(holeLogs.slice(currentIndex + 1, holeIndex), (log) => log.parTimeMin);
  const playingMs = parMinutes * MIN_PLAYED_PAR_TIME_RATIO * MS_PER_MINUTE;
  if (at - rewind.at >= Math.max(playingMs, REPLACEMENT_WINDOW_MS)) return progress;
  return updateDetector(
    { ...progress, holeLogs },
    { ...INITIAL_HOLE_STATE, estimatedEntryIndexes, stageTracker: createStageTracker() },
  );
}

/** The index of the hole that a manual change left just before `at`, or null without one. */
function findRecentOriginIndex(
  { holeLogs, detector }: FlightProgress,
  at: Timestamp,
): number | null {
  const currentLog = holeLogs.at(-1);
  if (currentLog?.source !== 'manual' || at - currentLog.enteredAt >= REPLACEMENT_WINDOW_MS)
    return null;

  const wasPassedOver = (index: number): boolean =>
    holeLogs[index]?.source === 'manual' && detector.estimatedEntryIndexes.includes(index);
  let index = holeLogs.length - 2;
  while (index > 0 && wasPassedOver(index)) index -= 1;
  return index < 0 || holeLogs[index]?.source === 'skipped' ? null : index;
}

/** A change right after another replaces it, so stepping through holes equals one jump. */
export function setHole(
  progress: FlightProgress,
  holeIndex: number,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  const restored = restoreRewoundHoles(progress, holeIndex, at);
  if (restored !== progress) return moveToHole(restored, holeIndex, at, context);

  const currentIndex = getCurrentIndex(progress);
  const originIndex = findRecentOriginIndex(progress, at);
  if (originIndex === null || holeIndex <= originIndex || holeIndex === currentIndex)
    return moveToHole(progress, holeIndex, at, context);

  const result = moveToHole(returnToHole(progress, originIndex), holeIndex, at, context);
  return holeIndex < currentIndex ? updateDetector(result, { blockedIndex: currentIndex }) : result;
}

/** Moves the flight past `holeIndex` and marks it as skipped, unless the flight has left it. */
export function skipHole(
  progress: FlightProgress,
  holeIndex: number,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  if (holeIndex < getCurrentIndex(progress)) return progress;
  const onHole = moveToHole(progress, holeIndex, at, context);
  const result = findHole(onHole, context, 1)
    ? moveToHole(onHole, holeIndex + 1, at, context)
    : finishFlight(onHole, { at, isEstimated: false });
  return updateHoleLog(result, holeIndex, { source: 'skipped' });
}

/**
 * After a manual move back, the detector would repeat its change from the same position. It can
 * enter that hole again only when the flight has been seen on the hole that was chosen.
 */
export function releaseBlockedHole(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { blockedIndex } = progress.detector;
  if (blockedIndex === null) return progress;
  const hole = findHole(progress, context);
  const blockedHole = listPlannedHoles(context)[blockedIndex];
  if (!hole || !blockedHole) return progress;

  const isOnChosenHole =
    isOnGreen(fix, hole) ||
    (calculateLineDistanceMeters(fix, hole) <= ON_HOLE_METERS &&
      calculateLineDistanceMeters(fix, blockedHole) > OFF_HOLE_METERS);
  return isOnChosenHole ? updateDetector(progress, { blockedIndex: null }) : progress;
}
