import { getTeePoint, type PlayingHole } from '../../course/index.ts';
import { calculateDistanceMeters, projectOntoLine } from '../../geometry/index.ts';
import { MS_PER_SECOND, type Timestamp } from '../../time.ts';
import { updateDetector } from '../detectorState.ts';
import { isNearGreen, NEAR_GREEN_METERS, TEE_RADIUS_METERS } from '../holeAreas.ts';
import { isParked } from './parkingRule.ts';
import { findHole } from '../plannedHoles.ts';
import { isTransferringToTee } from '../teeArrival.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

// A phone that stays in a cart or a bag does not reach the green. It waits beside the green or on
// the way to the next tee, where the other rules would change the hole while the flight putts.

const PUTTING_TIME_MS = 180 * MS_PER_SECOND;
/** While a cart stays parked, the putting time ends this long after its last fix. */
const PARKING_EXTENSION_MS = 60 * MS_PER_SECOND;
const MAX_PARKING_DISTANCE_METERS = 80;
const MAX_APPROACH_INTERVAL_MS = 45 * MS_PER_SECOND;
const MAX_CART_METERS_PER_SECOND = 9;
/** GPS noise puts a cart beside the green on its edge, but not this close to its centre. */
const GREEN_CENTRE_RADIUS_METERS = 6;
const GREEN_FIX_COUNT = 2;

function isInParkingArea(
  progress: FlightProgress,
  fix: Fix,
  hole: PlayingHole,
  context: FlightContext,
): boolean {
  if (!isNearGreen(fix, hole, MAX_PARKING_DISTANCE_METERS)) return false;
  if (isNearGreen(fix, hole, NEAR_GREEN_METERS)) return true;
  const nextHole = findHole(progress, context, 1);
  if (!nextHole) return progress.detector.greenVisit !== null;
  const path = [hole.greenCentre, getTeePoint(nextHole, context.plan.teeSetId)];
  return projectOntoLine(fix, path).offsetMeters <= TEE_RADIUS_METERS;
}

/** False when the way to `fix` was not observed, so that the flight can have putted already. */
function isObservedApproach({ lastFix, holeLogs }: FlightProgress, fix: Fix): boolean {
  if (!lastFix || fix.at - lastFix.at > MAX_APPROACH_INTERVAL_MS) return false;
  const seconds = (fix.at - lastFix.at) / MS_PER_SECOND;
  return (
    calculateDistanceMeters(lastFix, fix) <= seconds * MAX_CART_METERS_PER_SECOND &&
    fix.at - (holeLogs.at(-1)?.enteredAt ?? fix.at) > MAX_APPROACH_INTERVAL_MS
  );
}

function countGreenFixes(fix: Fix, hole: PlayingHole): number {
  if (!isNearGreen(fix, hole, 0)) return 0;
  const isAtCentre = calculateDistanceMeters(fix, hole.greenCentre) <= GREEN_CENTRE_RADIUS_METERS;
  return isAtCentre ? GREEN_FIX_COUNT : 1;
}

export function trackGreenApproach(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { greenApproach, greenVisit } = progress.detector;
  if (greenApproach && greenApproach.greenFixCount >= GREEN_FIX_COUNT) return progress;
  const hole = findHole(progress, context);
  if (!hole || isTransferringToTee(progress, fix.at)) return progress;
  if (!isInParkingArea(progress, fix, hole, context)) return progress;
  if (!greenApproach && (greenVisit || !isObservedApproach(progress, fix))) return progress;

  const { arrivedAt = fix.at, greenFixCount = 0 } = greenApproach ?? {};
  return updateDetector(progress, {
    greenApproach: {
      ...greenApproach,
      arrivedAt,
      greenFixCount: greenFixCount + countGreenFixes(fix, hole),
    },
  });
}

/** When the putting time ends, if the flight can be putting at `fix` without its phone. */
export function getPuttingEndTime(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): Timestamp | null {
  if (isParked(progress, fix)) return fix.at + PARKING_EXTENSION_MS;
  const { greenApproach } = progress.detector;
  if (!greenApproach || greenApproach.greenFixCount >= GREEN_FIX_COUNT) return null;
  const endsAt = greenApproach.arrivedAt + PUTTING_TIME_MS;
  const hole = findHole(progress, context);
  return hole && fix.at < endsAt && isInParkingArea(progress, fix, hole, context) ? endsAt : null;
}
