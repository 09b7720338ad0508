import type { Timestamp } from '../time.ts';
import { resumeAbandonedFlight } from './abandonment.ts';
import { recordAction, updateDetector } from './detectorState.ts';
import { startClock, undoClockStart } from './holeChanges.ts';
import type { FlightContext, FlightProgress } from './types.ts';

// A phone that was offline sends its scores before its fixes and commands. The start that a score
// causes is therefore provisional: it is undone for each input recorded before that score, and
// applied again if the flight is still waiting afterwards.

export function recordScore(
  progress: FlightProgress,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  const { firstScoreAt, lastActionAt } = progress.detector;
  const isNewest = lastActionAt === null || at > lastActionAt;
  const result = isNewest
    ? recordAction(resumeAbandonedFlight(progress, at, context), at)
    : progress;
  if (at < context.plan.teeTime) return result;
  return updateDetector(result, { firstScoreAt: Math.min(at, firstScoreAt ?? at) });
}

/** Prepares for an input recorded `at`: one from after the first score makes the start final. */
export function resolveScoreStart(progress: FlightProgress, at: Timestamp): FlightProgress {
  const { provisionalStart, firstScoreAt } = progress.detector;
  if (provisionalStart !== 'score' || firstScoreAt === null) return progress;
  return at < firstScoreAt
    ? undoClockStart(progress)
    : updateDetector(progress, { provisionalStart: null });
}

export function applyScoreStart(progress: FlightProgress, context: FlightContext): FlightProgress {
  if (progress.status !== 'waiting' || progress.detector.firstScoreAt === null) return progress;
  const entry = { at: context.plan.teeTime, source: 'manual', isEstimated: true } as const;
  return startClock(progress, entry, context, 'score');
}
