import { MS_PER_MINUTE } from '../../time.ts';
import { updateDetector } from '../detectorState.ts';
import {
  calculateLineDistanceMeters,
  isDownHole,
  isOnAnyTee,
  ON_HOLE_METERS,
} from '../holeAreas.ts';
import { findHole, getCurrentIndex } from '../plannedHoles.ts';
import { advanceAutomatically } from './revertRule.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

/** In less time after a move back, a flight cannot have holed out and played its tee shots. */
const MIN_TEE_STAY_MS = MS_PER_MINUTE;

/**
 * A phone in a cart at the next tee is never seen on the hole that its flight was moved back to, so
 * `releaseBlockedHole` cannot apply. The next hole starts when that phone has gone down it.
 */
export function applyTeeDepartureRule(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { blockedIndex, rewind } = progress.detector;
  if (!rewind || blockedIndex !== getCurrentIndex(progress) + 1) return progress;
  const hole = findHole(progress, context);
  const nextHole = findHole(progress, context, 1);
  if (!hole || !nextHole || fix.at - rewind.at < MIN_TEE_STAY_MS) return progress;
  if (isOnAnyTee(fix, nextHole, context.plan))
    return updateDetector(progress, { rewind: { ...rewind, nextTeeFixAt: fix.at } });

  const hasTeedOff =
    isDownHole(fix, nextHole, context.plan) &&
    calculateLineDistanceMeters(fix, hole) > ON_HOLE_METERS;
  if (rewind.nextTeeFixAt === undefined || !hasTeedOff) return progress;
  return advanceAutomatically(
    updateDetector(progress, { blockedIndex: null }),
    fix,
    { holeIndex: blockedIndex, at: rewind.nextTeeFixAt, source: 'gps', isEstimated: true },
    context,
  );
}
