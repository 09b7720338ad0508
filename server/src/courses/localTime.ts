import type { Timestamp } from '@fairpace/domain';
import { DateTime } from 'luxon';

/** The date at `timestamp` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(timestamp: Timestamp, timeZone: string): string {
  const date = DateTime.fromMillis(timestamp, { zone: timeZone }).toISODate();
  if (!date) throw new RangeError(`Invalid timestamp ${timestamp} or timeZone "${timeZone}"`);
  return date;
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(timestamp: Timestamp, timeZone: string): number {
  return DateTime.fromMillis(timestamp, { zone: timeZone }).offset;
}
