import {
  applyFlightInput,
  completeHole,
  type CourseDraft,
  createFlightProgress,
  type Fix,
  FIX_INTERVAL_MS,
  type FlightContext,
  type FlightProgress,
  isFixDue,
  isFixReportable,
  MS_PER_SECOND,
  type Timestamp,
} from '@fairpace/domain';
import { isNotNil } from 'es-toolkit';

import type { TrackPoint } from './inputFiles.ts';

export interface ReplayStep {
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
    },
    holes: course.holes.map(completeHole).filter(isNotNil),
    halfwayBreak: course.halfwayBreak,
    suspensions: [],
    utcOffsetMinutes: 0,
  };
  const steps: ReplayStep[] = [];
  let progress = createFlightProgress();
  for (const { elapsedSeconds, ...point } of track) {
    const fix = { ...point, at: teeTime + Math.round(elapsedSeconds * MS_PER_SECOND) };
    if (!isFixDue(fix.at, progress.lastFix?.at ?? null, intervalMs)) continue;
    if (!isFixReportable(progress, fix, context)) continue;
    progress = applyFlightInput(progress, { type: 'fix', ...fix }, context);
    steps.push({ fix, progress });
  }
  return steps;
}
