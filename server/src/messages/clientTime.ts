import type { Timestamp } from '@fairpace/domain';

/** A queued request keeps the time at which the golfer acted. A future time is clamped to now. */
export function resolveClientTime(at: Timestamp | undefined): Timestamp {
  return Math.min(at ?? Infinity, Date.now());
}
