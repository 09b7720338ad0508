import { calculateActiveMinutes } from '../pace/delta.ts';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '../time.ts';
import { updateDetector } from './detectorState.ts';
import { getGreenExitTime } from './rules/greenExitRule.ts';
import { finishFlight, markCurrentHoleEstimated, reopenHoleLog } from './holeChanges.ts';
import { findHole, getCurrentIndex } from './plannedHoles.ts';
import { isPlaySuspended } from './suspensions.ts';
import type { FlightContext, FlightProgress } from './types.ts';

export const NO_FIX_TIMEOUT_MINUTES = 20;
export const WAITING_TIMEOUT_MINUTES = 120;
const NO_POSITION_TIMEOUT_MINUTES = 60;

/** Lets a round that starts in the evening continue past midnight. */
export const MIN_RESUME_WINDOW_MS = 8 * MS_PER_HOUR;

/** The end of the flight's day, until which a finished or abandoned flight can resume. */
export function getResumeDeadline(teeTime: Timestamp, utcOffsetMinutes: number): Timestamp {
  const offsetMs = utcOffsetMinutes * MS_PER_MINUTE;
  const dayIndex = Math.floor((teeTime + offsetMs) / MS_PER_DAY);
  return Math.max((dayIndex + 1) * MS_PER_DAY - offsetMs, teeTime + MIN_RESUME_WINDOW_MS);
}

export function canResume(at: Timestamp, { plan, utcOffsetMinutes }: FlightContext): boolean {
  return at < getResumeDeadline(plan.teeTime, utcOffsetMinutes);
}

export function getLastActivityTime({ detector, holeLogs }: FlightProgress): Timestamp {
  return Math.max(
    detector.lastFixAt ?? 0,
    detector.lastActionAt ?? 0,
    holeLogs.at(-1)?.enteredAt ?? 0,
  );
}

export function hasPosition(
  { lastFix }: FlightProgress,
  at: Timestamp,
  { suspensions }: FlightContext,
): boolean {
  return (
    lastFix !== null && calculateActiveMinutes(lastFix.at, at, suspensions) < NO_FIX_TIMEOUT_MINUTES
  );
}

export function hasTimedOut(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): boolean {
  const { plan, suspensions, isWithoutPhone } = context;
  if (isWithoutPhone && progress.placement !== 'gps') return !canResume(at, context);

  const hasElapsed = (minutes: number, from: Timestamp, to: Timestamp): boolean =>
    calculateActiveMinutes(from, to, suspensions) >= minutes;
  const lastActivityAt = getLastActivityTime(progress);
  if (progress.holeLogs.length === 0) {
    return (
      hasElapsed(WAITING_TIMEOUT_MINUTES, plan.teeTime, at) &&
      hasElapsed(NO_FIX_TIMEOUT_MINUTES, lastActivityAt, at)
    );
  }

  // A flight that scores or changes holes after its fixes timed out plays on without a position.
  // At the turn, the clubhouse blocks GPS.
  return !hasPosition(progress, lastActivityAt, context) || progress.holeLogs.at(-1)?.isAtTurn
    ? hasElapsed(NO_POSITION_TIMEOUT_MINUTES, lastActivityAt, at)
    : !hasPosition(progress, at, context);
}

/** When the flight left the current green or, without a position, scored its last hole. */
export function getHoleEndTime(progress: FlightProgress): Timestamp | null {
  return getGreenExitTime(progress) ?? progress.detector.holedOutAt;
}

/** Fixes often end at the last green, because the clubhouse blocks GPS. That is a finish. */
export function applyTimeout(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  const isActive = progress.status === 'waiting' || progress.status === 'playing';
  if (!isActive || isPlaySuspended(at, context.suspensions) || !hasTimedOut(progress, at, context))
    return progress;

  const holeEndedAt = getHoleEndTime(progress);
  if (holeEndedAt === null || findHole(progress, context, 1))
    return { ...progress, status: 'abandoned' };
  return updateDetector(finishFlight(progress, { at: holeEndedAt, isEstimated: true }), {
    isFinishProvisional: true,
  });
}

export function resumeAbandonedFlight(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  if (progress.status !== 'abandoned' || !canResume(at, context)) return progress;
  return { ...progress, status: progress.holeLogs.length > 0 ? 'playing' : 'waiting' };
}

/** Undoes `applyTimeout` for a fix or command recorded `at`. */
export function undoTimeout(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  if (!progress.detector.isFinishProvisional || !canResume(at, context))
    return resumeAbandonedFlight(progress, at, context);
  return updateDetector(reopenHoleLog(progress, getCurrentIndex(progress)), {
    isFinishProvisional: false,
  });
}

/** For an input that continues the current hole: time in which it was abandoned is not play. */
export function estimateAbandonedHole(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  return progress.status === 'playing' && hasTimedOut(progress, at, context)
    ? markCurrentHoleEstimated(progress)
    : progress;
}
