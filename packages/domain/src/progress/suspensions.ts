import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import { updateDetector } from './detectorState.ts';
import type { Fix, FlightContext, FlightProgress, Suspension } from './types.ts';

const RETURN_DURATION_MS = 10 * MS_PER_MINUTE;

function overlapsSuspension(
  from: Timestamp,
  to: Timestamp,
  suspensions: readonly Suspension[],
): boolean {
  return suspensions.some(
    ({ startedAt, endedAt }) => startedAt <= to && from < (endedAt ?? Infinity),
  );
}

export function isPlaySuspended(at: Timestamp, suspensions: readonly Suspension[]): boolean {
  return overlapsSuspension(at, at, suspensions);
}

/** Flights go back to their holes along other holes, which looks like playing those. */
export function isReturningFromSuspension(
  at: Timestamp,
  suspensions: readonly Suspension[],
): boolean {
  return overlapsSuspension(at - RETURN_DURATION_MS, at, suspensions);
}

/** A flight that left a green to take shelter has not completed the hole. */
export function discardInterruptedEvidence(
  progress: FlightProgress,
  fix: Fix,
  { suspensions }: FlightContext,
): FlightProgress {
  return overlapsSuspension(progress.detector.lastFixAt ?? fix.at, fix.at, suspensions)
    ? updateDetector(progress, { greenApproach: null, greenVisit: null, recovery: null })
    : progress;
}
