import { MAX_FIX_AGE_MS, MS_PER_HOUR, type Timestamp } from '@fairpace/domain';

import { ApiError } from '../../errors/apiError.ts';

/** The time of a fix or command. A future time is clamped to `now`. */
export function resolveRecordedTime(at: Timestamp, now: Timestamp): Timestamp {
  if (now - at > MAX_FIX_AGE_MS) {
    const limitHours = MAX_FIX_AGE_MS / MS_PER_HOUR;
    throw new ApiError('input_too_old', `at ${at} exceeds the age limit of ${limitHours} hours`, {
      limitHours,
    });
  }
  return Math.min(at, now);
}
