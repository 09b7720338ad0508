import {
  applyFlightInput,
  completeHole,
  type CourseDraft,
  createFlightProgress,
  detectMissedStart,
  type Fix,
  FIX_INTERVAL_MS,
  type FlightCommand,
  type FlightContext,
  type FlightProgress,
  INITIAL_MISSED_START_STATE,
  isFixDue,
  isFixReportable,
  MS_PER_SECOND,
  type Timestamp,
} from '@fairpace/domain';
import { isNotNil } from 'es-toolkit';

import type { TrackPoint } from './inputFiles.ts';

export interface ReplayStep {
  /** A command that the phone sends before `fix`. */
  command: FlightCommand | null;
  fix: Fix;
  progress: FlightProgress;
}

/**
 * Filters, throttles and detects as a phone does, for a flight that starts on hole 1. Returns each
 * fix that the phone uploads, with the progress after it.
 */
export function detectHoles(
  course: CourseDraft,
  track: readonly TrackPoint[],
  teeTime: Timestamp,
  intervalMs = FIX_INTERVAL_MS,
): ReplayStep[] {
  const context: FlightContext = {
    plan: {
      teeTime,
      startHole: 1,
      holeCount: course.holeCount,
      teeSetId: null,
      isShotgunStart: false,
      groupSize: 1,
      usesCarts: false,
      closedHoleNumbers: [],
    },
    holes: course.holes.map(completeHole).filter(isNotNil),
    halfwayBreak: course.halfwayBreak,
    suspensions: [],
    utcOffsetMinutes: 0,
  };
  const steps: ReplayStep[] = [];
  let progress = createFlightProgress();
  let missedStart = INITIAL_MISSED_START_STATE;
  for (const { elapsedSeconds, ...point } of track) {
    const fix = { ...point, at: teeTime + Math.round(elapsedSeconds * MS_PER_SECOND) };
    if (!isFixDue(fix.at, progress.lastFix?.at ?? null, intervalMs)) continue;
    if (!isFixReportable(progress, fix, context)) {
      if (missedStart.command) continue;
      missedStart = detectMissedStart(missedStart, fix, progress, context);
      if (missedStart.command) progress = applyFlightInput(progress, missedStart.command, context);
      continue;
    }
    progress = applyFlightInput(progress, { type: 'fix', ...fix }, context);
    steps.push({ command: missedStart.command, fix, progress });
    if (missedStart.command) missedStart = INITIAL_MISSED_START_STATE;
  }
  return steps;
}
