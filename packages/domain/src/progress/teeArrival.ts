import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import { updateDetector } from './detectorState.ts';
import { isDownHole, isOnAnyTee } from './holeAreas.ts';
import { updateHoleLog } from './holeChanges.ts';
import { findHole, getCurrentIndex } from './plannedHoles.ts';
import type { Fix, FlightContext, FlightProgress } from './types.ts';

const TEE_TRANSFER_TIMEOUT_MS = 3 * MS_PER_MINUTE;

/**
 * True between a green and the next tee. That path can pass the new hole's green or the tee after
 * it, and neither means that the hole was played.
 */
export function isTransferringToTee(progress: FlightProgress, at: Timestamp): boolean {
  const enteredAt = progress.holeLogs.at(-1)?.enteredAt ?? at;
  return progress.detector.isTeePending && at - enteredAt < TEE_TRANSFER_TIMEOUT_MS;
}

export function detectTeeArrival(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context);
  if (!hole || !progress.detector.isTeePending || !isOnAnyTee(fix, hole, context.plan))
    return progress;
  return updateDetector(progress, { isTeePending: false, greenApproach: null, greenVisit: null });
}

export function endHalfwayBreak(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const breakEndsAt = progress.holeLogs.at(-1)?.breakEndsAt ?? fix.at;
  const hole = findHole(progress, context);
  if (!hole || breakEndsAt <= fix.at) return progress;

  return isOnAnyTee(fix, hole, context.plan) || isDownHole(fix, hole, context.plan)
    ? updateHoleLog(progress, getCurrentIndex(progress), { breakEndsAt: fix.at })
    : progress;
}
