import { calculateActiveMinutes } from '../../pace/delta.ts';
import type { Timestamp } from '../../time.ts';
import { isNearCourse } from './fixFilter.ts';
import type { FlightContext, FlightProgress, TimedPosition } from '../types.ts';

const AWAY_TIMEOUT_MINUTES = 10;
const TRACKING_TIMEOUT_MINUTES = 8 * 60;

export type TrackingStopReason = 'finished' | 'away_from_course' | 'time_limit';

/** Kept on the phone only. */
export interface TrackingTimers {
  startedAt: Timestamp;
  /** The time of the first of the consecutive positions away from the course. */
  awaySince: Timestamp | null;
}

/** Call for every position, including those that are not reportable. */
export function updateTrackingTimers(
  timers: TrackingTimers,
  position: TimedPosition,
  progress: FlightProgress,
  context: FlightContext,
): TrackingTimers {
  const isAway = progress.holeLogs.length > 0 && !isNearCourse(position, context.holes);
  return { ...timers, awaySince: isAway ? (timers.awaySince ?? position.at) : null };
}

/** Null while tracking continues. */
export function getTrackingStopReason(
  { startedAt, awaySince }: TrackingTimers,
  now: Timestamp,
  progress: FlightProgress,
  { suspensions }: FlightContext,
): TrackingStopReason | null {
  if (progress.status === 'finished') return 'finished';
  if (calculateActiveMinutes(awaySince ?? now, now, suspensions) >= AWAY_TIMEOUT_MINUTES)
    return 'away_from_course';
  if (calculateActiveMinutes(startedAt, now, suspensions) >= TRACKING_TIMEOUT_MINUTES)
    return 'time_limit';
  return null;
}
