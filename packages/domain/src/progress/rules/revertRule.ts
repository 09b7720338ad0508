import { updateDetector } from '../detectorState.ts';
import { calculateGreenDistanceMeters, isNearerToGreen, ON_GREEN_METERS } from '../holeAreas.ts';
import { advanceToHole, type HoleEntry, returnToHole } from '../holeChanges.ts';
import { findHole, getCurrentIndex, listPlannedHoles } from '../plannedHoles.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

const REVERT_RANGE_METERS = 100;
const REVERT_FIX_COUNT = 2;

interface AutomaticChange extends HoleEntry {
  holeIndex: number;
}

/** Applies a change that `fix` caused, and records what `applyRevertRule` needs to undo it. */
export function advanceAutomatically(
  progress: FlightProgress,
  fix: Fix,
  { holeIndex, ...entry }: AutomaticChange,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context);
  if (!hole || holeIndex === progress.detector.blockedIndex) return progress;

  // A change far from a green that the flight has not reached can follow a stray shot, so the
  // flight can come to that green from any distance.
  const isRangeLimited =
    progress.detector.greenVisit !== null ||
    calculateGreenDistanceMeters(fix, hole) <= REVERT_RANGE_METERS;
  return updateDetector(advanceToHole(progress, holeIndex, entry, context), {
    revert: { holeIndex: getCurrentIndex(progress), greenFixCount: 0, isRangeLimited },
    isTeeShotPending: true,
  });
}

/** Undoes an automatic change when the flight is on the previous green after all. */
export function applyRevertRule(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { revert } = progress.detector;
  if (!revert) return progress;
  const hole = findHole(progress, context);
  const previousHole = listPlannedHoles(context)[revert.holeIndex];
  if (!hole || !previousHole) return progress;

  const distanceMeters = calculateGreenDistanceMeters(fix, previousHole);
  const hasExpired = revert.isRangeLimited
    ? distanceMeters > REVERT_RANGE_METERS
    : progress.detector.greenVisit?.wasOnGreen;
  if (hasExpired) return updateDetector(progress, { revert: null });
  if (distanceMeters > ON_GREEN_METERS || !isNearerToGreen(fix, previousHole, hole))
    return progress;

  const greenFixCount = revert.greenFixCount + 1;
  return greenFixCount >= REVERT_FIX_COUNT
    ? returnToHole(progress, revert.holeIndex)
    : updateDetector(progress, { revert: { ...revert, greenFixCount } });
}
