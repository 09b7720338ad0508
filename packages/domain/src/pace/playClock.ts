import { sortBy } from 'es-toolkit';

import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import { calculateActiveMinutes } from './delta.ts';
import type { CourseSnapshot } from './types.ts';

// The pace model counts minutes from the snapshot's `now`, on a clock that stops while play is
// suspended. The past is negative.

export type PlayClock = Pick<CourseSnapshot, 'now' | 'suspensions'>;

export function toPlayMinute(at: Timestamp, { now, suspensions }: PlayClock): number {
  return calculateActiveMinutes(now, at, suspensions);
}

/** The inverse of `toPlayMinute`, for a `minute` in the past. */
export function fromPlayMinute(minute: number, { now, suspensions }: PlayClock): Timestamp {
  let at = now + Math.round(minute * MS_PER_MINUTE);
  for (const { startedAt, endedAt } of sortBy(suspensions, ['startedAt']).reverse()) {
    const end = Math.min(endedAt ?? now, now);
    if (startedAt < end && at < end) at -= end - startedAt;
  }
  return at;
}
