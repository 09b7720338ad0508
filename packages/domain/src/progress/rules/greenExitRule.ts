import { MS_PER_MINUTE, MS_PER_SECOND, type Timestamp } from '../../time.ts';
import { followsSignalGap, updateDetector } from '../detectorState.ts';
import {
  calculateGreenDistanceMeters,
  isNearerToGreen,
  isNearGreen,
  isOnGreen,
  NEAR_GREEN_METERS,
} from '../holeAreas.ts';
import { finishFlight } from '../holeChanges.ts';
import { findHole, getCurrentIndex } from '../plannedHoles.ts';
import { getPuttingEndTime } from './puttingRule.ts';
import { advanceAutomatically } from './revertRule.ts';
import { isTransferringToTee } from '../teeArrival.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

const GREEN_EXIT_DELAY_MS = 60 * MS_PER_SECOND;

// A finish stops tracking, so no later fix can revert it. A flight that was only near its last
// green, and can still be parking, must go this far or stay away this long.
const FINISH_DISTANCE_METERS = 100;
const FINISH_TIMEOUT_MS = 4 * MS_PER_MINUTE;

/** A longer recovery to the last hole can be a walk along it to the clubhouse in mid-round. */
const MAX_RECOVERED_HOLES_BEFORE_FINISH = 4;

/** When the flight leaves the current green, unless another fix near it follows. */
export function getGreenExitTime({ detector }: FlightProgress): Timestamp | null {
  return detector.greenVisit && detector.greenVisit.lastFixAt + GREEN_EXIT_DELAY_MS;
}

export function trackGreenVisit(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { greenVisit, blockedIndex } = progress.detector;
  const hole = findHole(progress, context);
  if (!hole || blockedIndex !== null || isTransferringToTee(progress, fix.at)) return progress;

  if (!isNearGreen(fix, hole, NEAR_GREEN_METERS)) return progress;
  const previousHole = findHole(progress, context, -1);
  if (!greenVisit && previousHole && isNearerToGreen(fix, previousHole, hole)) return progress;

  const wasOnGreen = greenVisit?.wasOnGreen === true || isOnGreen(fix, hole);
  return updateDetector(progress, { greenVisit: { lastFixAt: fix.at, wasOnGreen } });
}

/** While the flight can be putting without its phone, it has not left the green. */
export function extendGreenVisit(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { greenVisit } = progress.detector;
  const puttingEndsAt = greenVisit && getPuttingEndTime(progress, fix, context);
  if (!greenVisit || puttingEndsAt === null) return progress;
  const at = Math.min(fix.at, puttingEndsAt - GREEN_EXIT_DELAY_MS);
  return updateDetector(progress, {
    greenVisit: { ...greenVisit, lastFixAt: Math.max(greenVisit.lastFixAt, at) },
  });
}

/** Leaving a green starts the next hole, or finishes the flight after its last hole. */
export function applyGreenExitRule(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const at = getGreenExitTime(progress);
  const hole = findHole(progress, context);
  if (!hole || at === null || fix.at < at) return progress;
  const distanceMeters = calculateGreenDistanceMeters(fix, hole);
  if (distanceMeters <= NEAR_GREEN_METERS) return progress;

  const isEstimated = followsSignalGap(progress, fix.at);
  if (findHole(progress, context, 1)) {
    const holeIndex = getCurrentIndex(progress) + 1;
    return updateDetector(
      advanceAutomatically(progress, fix, { holeIndex, at, source: 'gps', isEstimated }, context),
      { isTeePending: true },
    );
  }

  const currentIndex = getCurrentIndex(progress);
  const recoveredHoleCount = currentIndex - (progress.detector.recoveredFromIndex ?? currentIndex);
  if (recoveredHoleCount > MAX_RECOVERED_HOLES_BEFORE_FINISH) return progress;
  const hasFinished =
    progress.detector.greenVisit?.wasOnGreen ||
    distanceMeters > FINISH_DISTANCE_METERS ||
    fix.at - at >= FINISH_TIMEOUT_MS;
  return hasFinished ? finishFlight(progress, { at, isEstimated }) : progress;
}
