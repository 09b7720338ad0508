import { undoTimeout } from './abandonment.ts';
import { detectClockStart, verifyEarlyStart, verifyTeeStart } from './clockStart.ts';
import { updateDetector } from './detectorState.ts';
import { isFixDue, isFixReportable } from './fixFilter.ts';
import { applyGreenExitRule, trackGreenVisit } from './greenExitRule.ts';
import { releaseBlockedHole } from './manualRule.ts';
import { applyRecoveryRule } from './recoveryRule.ts';
import { applyRevertRule } from './revertRule.ts';
import { resolveScoreStart } from './scoreStart.ts';
import { discardInterruptedEvidence, isPlaySuspended } from './suspensions.ts';
import { detectTeeArrival, endHalfwayBreak } from './teeArrival.ts';
import { applyTeeRule } from './teeRule.ts';
import type { Fix, FlightContext, FlightProgress } from './types.ts';

/** A green exit is dated before the fix that reveals it, so that rule precedes the tee rule. */
const DETECTION_STEPS = [
  verifyEarlyStart,
  detectClockStart,
  releaseBlockedHole,
  applyRevertRule,
  applyGreenExitRule,
  detectTeeArrival,
  applyTeeRule,
  verifyTeeStart,
  applyRecoveryRule,
  trackGreenVisit,
  endHalfwayBreak,
];

function isStaleFix({ detector }: FlightProgress, fix: Fix): boolean {
  return !isFixDue(fix.at, detector.lastFixAt) || fix.at < (detector.lastCommand?.at ?? fix.at);
}

function isDetectionPaused(
  { holeLogs }: FlightProgress,
  fix: Fix,
  { plan, suspensions }: FlightContext,
): boolean {
  const detectionStartsAt = holeLogs[0]?.enteredAt ?? (plan.isShotgunStart ? plan.teeTime : fix.at);
  return fix.at < detectionStartsAt || isPlaySuspended(fix.at, suspensions);
}

export function applyFix(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  if (isStaleFix(progress, fix) || !isFixReportable(progress, fix, context)) return progress;

  let result = resolveScoreStart(undoTimeout(progress, fix.at, context), fix.at);
  result = discardInterruptedEvidence(result, fix, context);
  if (!isDetectionPaused(result, fix, context)) {
    for (const applyStep of DETECTION_STEPS) {
      if (result.status !== 'finished') result = applyStep(result, fix, context);
    }
  }
  const { lat, lng, at } = fix;
  return updateDetector({ ...result, lastFix: { lat, lng, at } }, { lastFixAt: at });
}
