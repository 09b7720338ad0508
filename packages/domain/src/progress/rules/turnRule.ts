import { omit } from 'es-toolkit';

import type { Timestamp } from '../../time.ts';
import { followsSignalGap, updateDetector } from '../detectorState.ts';
import { isDownHole, isOnAnyTee } from '../holeAreas.ts';
import { replaceCurrentHoleLog } from '../holeChanges.ts';
import { findHole, getCurrentIndex } from '../plannedHoles.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

const TURN_HOLE_INDEX = 9;

/** Sets `isAtTurn` on the current hole's log. */
export function updateTurn(progress: FlightProgress, isOnTee: boolean): FlightProgress {
  const holeLog = progress.holeLogs.at(-1);
  if (!holeLog || getCurrentIndex(progress) !== TURN_HOLE_INDEX) return progress;
  const isAtTurn = progress.detector.isTeeShotPending && !isOnTee;
  if (isAtTurn === Boolean(holeLog.isAtTurn)) return progress;
  return replaceCurrentHoleLog(
    progress,
    isAtTurn ? { ...holeLog, isAtTurn } : omit(holeLog, ['isAtTurn']),
  );
}

export function confirmTeeShot(progress: FlightProgress): FlightProgress {
  return updateTurn(updateDetector(progress, { isTeeShotPending: false }), false);
}

export function detectTeeShot(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  if (!progress.detector.isTeeShotPending) return progress;
  const hole = findHole(progress, context);
  if (!hole) return progress;
  if (isDownHole(fix, hole, context.plan)) return confirmTeeShot(progress);
  return getCurrentIndex(progress) === TURN_HOLE_INDEX
    ? updateTurn(progress, isOnAnyTee(fix, hole, context.plan))
    : progress;
}

/** True when the flight was moved to the current hole, and is known not to have played it. */
export function isCurrentHoleUnplayed(progress: FlightProgress, at: Timestamp): boolean {
  const { detector, holeLogs } = progress;
  if (!detector.isTeeShotPending || detector.greenVisit) return false;
  // A phone that stopped sending fixes on another tee says nothing about that hole.
  return (
    getCurrentIndex(progress) === TURN_HOLE_INDEX ||
    holeLogs.at(-1)?.source === 'manual' ||
    !followsSignalGap(progress, at)
  );
}
