import type { PlayingHole } from '../../course/index.ts';
import type { LatLng } from '../../geometry/index.ts';
import { followsSignalGap } from '../detectorState.ts';
import { calculateTeeDistanceMeters, isOnGreen, TEE_RADIUS_METERS } from '../holeAreas.ts';
import { findHole, getCurrentIndex } from '../plannedHoles.ts';
import { getPuttingEndTime } from './puttingRule.ts';
import { advanceAutomatically } from './revertRule.ts';
import { isTransferringToTee } from '../teeArrival.ts';
import type { Fix, FlightContext, FlightPlan, FlightProgress } from '../types.ts';

export function isOnNextTee(
  point: LatLng,
  hole: PlayingHole,
  nextHole: PlayingHole,
  plan: FlightPlan,
): boolean {
  const distanceMeters = calculateTeeDistanceMeters(point, nextHole, plan);
  return (
    distanceMeters <= TEE_RADIUS_METERS &&
    distanceMeters < calculateTeeDistanceMeters(point, hole, plan) &&
    !isOnGreen(point, hole)
  );
}

/** A fix on the next hole's tee starts that hole. */
export function applyTeeRule(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context);
  const nextHole = findHole(progress, context, 1);
  if (!hole || !nextHole || isTransferringToTee(progress, fix.at)) return progress;
  if (!isOnNextTee(fix, hole, nextHole, context.plan)) return progress;
  if (getPuttingEndTime(progress, fix, context) !== null) return progress;

  const holeIndex = getCurrentIndex(progress) + 1;
  const isEstimated = followsSignalGap(progress, fix.at);
  return advanceAutomatically(
    progress,
    fix,
    { holeIndex, at: fix.at, source: 'gps', isEstimated },
    context,
  );
}
