import { estimateAbandonedHole, undoTimeout } from './abandonment.ts';
import { detectClockStart, verifyEarlyStart, verifyTeeStart } from './start/clockStart.ts';
import { updateDetector } from './detectorState.ts';
import { isFixDue, isFixReportable } from './fixes/fixFilter.ts';
import { applyGreenExitRule, extendGreenVisit, trackGreenVisit } from './rules/greenExitRule.ts';
import { calculateLineDistanceMeters, isOnAnyTee, OFF_HOLE_METERS } from './holeAreas.ts';
import { releaseBlockedHole } from './rules/manualRule.ts';
import { trackParking } from './rules/parkingRule.ts';
import { findHole } from './plannedHoles.ts';
import { trackGreenApproach } from './rules/puttingRule.ts';
import { applyRecoveryRule } from './rules/recoveryRule.ts';
import { applyRevertRule } from './rules/revertRule.ts';
import { detectReturn, detectShelter } from './rules/shelterRule.ts';
import { trackStages } from './stageTimes.ts';
import { discardInterruptedEvidence, isPlaySuspended } from './suspensions.ts';
import { detectTeeArrival, endHalfwayBreak } from './teeArrival.ts';
import { applyTeeDepartureRule } from './rules/teeDepartureRule.ts';
import { applyTeeRule } from './rules/teeRule.ts';
import { detectTeeShot } from './rules/turnRule.ts';
import type { Fix, FlightContext, FlightProgress } from './types.ts';

function trackStageTimes(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context);
  if (!hole) return progress;
  const stageTracker = trackStages(progress.detector.stageTracker, fix, hole);
  return updateDetector(progress, { stageTracker });
}

/** A green exit is dated before the fix that reveals it, so that rule precedes the tee rule. */
const DETECTION_STEPS = [
  verifyEarlyStart,
  detectClockStart,
  releaseBlockedHole,
  applyTeeDepartureRule,
  applyRevertRule,
  trackGreenApproach,
  trackParking,
  extendGreenVisit,
  applyGreenExitRule,
  detectTeeArrival,
  applyTeeRule,
  verifyTeeStart,
  applyRecoveryRule,
  trackGreenVisit,
  endHalfwayBreak,
  detectTeeShot,
  trackStageTimes,
];

function isStaleFix({ detector }: FlightProgress, fix: Fix): boolean {
  return !isFixDue(fix.at, detector.lastFixAt) || fix.at < (detector.lastCommand?.at ?? fix.at);
}

function isDetectionPaused(
  { holeLogs, detector }: FlightProgress,
  fix: Fix,
  { plan, suspensions }: FlightContext,
): boolean {
  const detectionStartsAt = holeLogs[0]?.enteredAt ?? (plan.isShotgunStart ? plan.teeTime : fix.at);
  return (
    fix.at < detectionStartsAt || isPlaySuspended(fix.at, suspensions) || detector.shelter !== null
  );
}

function detectPlacement(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const hole = progress.placement === 'gps' ? undefined : findHole(progress, context);
  const isOnHole =
    hole !== undefined &&
    (calculateLineDistanceMeters(fix, hole) <= OFF_HOLE_METERS ||
      isOnAnyTee(fix, hole, context.plan));
  return isOnHole ? { ...progress, placement: 'gps' } : progress;
}

export function applyFix(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  if (isStaleFix(progress, fix) || !isFixReportable(progress, fix, context)) return progress;

  let result = estimateAbandonedHole(undoTimeout(progress, fix.at, context), fix.at, context);
  result = detectReturn(detectShelter(result, fix, context), fix, context);
  result = discardInterruptedEvidence(result, fix, context);
  if (!isDetectionPaused(result, fix, context)) {
    for (const applyStep of DETECTION_STEPS) {
      if (result.status !== 'finished') result = applyStep(result, fix, context);
    }
  }
  result = detectPlacement(result, fix, context);
  const { lat, lng, at } = fix;
  return updateDetector({ ...result, lastFix: { lat, lng, at } }, { lastFixAt: at });
}
