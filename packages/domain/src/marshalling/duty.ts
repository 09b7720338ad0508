import { MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '../time.ts';

export const HELP_REASONS = ['injury', 'ruling', 'cart'] as const;
export type HelpReason = (typeof HELP_REASONS)[number];

export const MAX_DUTY_DURATION_MS = 12 * MS_PER_HOUR;

/** One stray position, or a drive along the road between two holes, does not end a duty. */
export const OFF_COURSE_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** A phone that has not reported for this long receives no alerts, so nobody is told that it does. */
export const DUTY_REPORT_TIMEOUT_MS = 5 * MS_PER_MINUTE;

export interface DutyTimes {
  startedAt: Timestamp;
  /** The first of the consecutive reports from off the course. */
  offCourseSince: Timestamp | null;
}

export function hasDutyEnded({ startedAt, offCourseSince }: DutyTimes, now: Timestamp): boolean {
  return (
    now - startedAt >= MAX_DUTY_DURATION_MS ||
    now - (offCourseSince ?? now) >= OFF_COURSE_TIMEOUT_MS
  );
}
