import { MS_PER_MINUTE } from '../../time.ts';
import { followsSignalGap, updateDetector } from '../detectorState.ts';
import {
  calculateTeeDistanceMeters,
  isDownHole,
  isInHoleDirection,
  isOnAnyTee,
  isOnGreen,
} from '../holeAreas.ts';
import { advanceToHole, startClock, undoClockStart } from '../holeChanges.ts';
import { findHole, listPlannedHoles } from '../plannedHoles.ts';
import { collectRecoveryEvidence } from '../rules/recoveryRule.ts';
import { isOnNextTee } from '../rules/teeRule.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

const START_RADIUS_METERS = 50;
/** Larger than `START_RADIUS_METERS`, so that noise at the boundary does not restart the clock. */
const START_EXIT_RADIUS_METERS = 60;
/** Beyond this distance after a signal gap, the flight has played on and is not practising. */
const PRACTICE_AREA_RADIUS_METERS = 150;
const TEE_VISIT_TIMEOUT_MS = 15 * MS_PER_MINUTE;

function startFromTeeTime(progress: FlightProgress, context: FlightContext): FlightProgress {
  const entry = { at: context.plan.teeTime, source: 'recovered', isEstimated: true } as const;
  return startClock(progress, entry, context);
}

/** For a flight that was not seen on its starting tee, but plays one of its first two holes. */
function recoverClockStart(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const openingHoles = listPlannedHoles(context).slice(0, 2);
  const { recovery, isConclusive } = collectRecoveryEvidence(progress, fix, openingHoles, context);
  if (!recovery || !isConclusive) return updateDetector(progress, { recovery });

  const { holeIndex, firstFixAt, isEstimated } = recovery;
  const entry = { at: firstFixAt, source: 'recovered', isEstimated } as const;
  if (holeIndex > 0)
    return advanceToHole(startFromTeeTime(progress, context), holeIndex, entry, context);
  const isFirstSeenAtGreen = isEstimated && openingHoles.some((hole) => isOnGreen(fix, hole));
  return isFirstSeenAtGreen
    ? startFromTeeTime(progress, context)
    : startClock(progress, entry, context);
}

export function detectClockStart(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  if (progress.status !== 'waiting') return progress;
  const [firstHole, secondHole] = listPlannedHoles(context);
  if (!firstHole || !secondHole) return progress;

  const { plan } = context;
  const isDue = fix.at >= plan.teeTime;
  if (isDue && isOnNextTee(fix, firstHole, secondHole, plan))
    return startFromTeeTime(progress, context);

  if (
    calculateTeeDistanceMeters(fix, firstHole, plan) <= START_RADIUS_METERS ||
    isOnAnyTee(fix, firstHole, plan)
  ) {
    const onTee = updateDetector(progress, { teeVisitAt: fix.at, recovery: null });
    if (!isDue) return onTee;
    return startClock(onTee, { at: fix.at, source: 'gps', isEstimated: false }, context, 'tee');
  }

  const at = progress.detector.teeVisitAt;
  if (at !== null && fix.at - at <= TEE_VISIT_TIMEOUT_MS && isDownHole(fix, firstHole, plan)) {
    const isEstimated = followsSignalGap(progress, fix.at);
    return startClock(
      progress,
      { at, source: 'gps', isEstimated },
      context,
      isDue ? null : 'early',
    );
  }
  return isDue ? recoverClockStart(progress, fix, context) : progress;
}

/** A flight that started on the tee is waiting again when it leaves in another direction. */
export function verifyTeeStart(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { plan } = context;
  const hole = findHole(progress, context);
  if (!hole || progress.detector.provisionalStart !== 'tee') return progress;
  const distanceMeters = calculateTeeDistanceMeters(fix, hole, plan);
  if (distanceMeters <= START_EXIT_RADIUS_METERS || isOnAnyTee(fix, hole, plan)) return progress;

  const hasPlayedOn =
    isDownHole(fix, hole, plan) ||
    progress.detector.greenVisit !== null ||
    (followsSignalGap(progress, fix.at) && distanceMeters > PRACTICE_AREA_RADIUS_METERS);
  if (hasPlayedOn) return updateDetector(progress, { provisionalStart: null });
  return isInHoleDirection(fix, hole, plan) ? progress : undoClockStart(progress);
}

/** A flight that went down the hole before its tee time and came back was not playing. */
export function verifyEarlyStart(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context);
  if (!hole || progress.detector.provisionalStart !== 'early') return progress;
  if (progress.detector.greenVisit) return updateDetector(progress, { provisionalStart: null });
  return calculateTeeDistanceMeters(fix, hole, context.plan) <= START_RADIUS_METERS
    ? undoClockStart(progress)
    : progress;
}
