import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import type { ClockChange } from '../http/schemas.ts';

/** Time zones change their offset only at multiples of this interval. */
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** A time zone changes its offset at most once in this interval. */
const CHANGE_INTERVAL_MS = 14 * MS_PER_DAY;

const offsetCache = new LRUCache<string, number>({ max: 10_000 });

/** The date at `timestamp` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(timestamp: Timestamp, timeZone: string): string {
  const localTimestamp = timestamp + getUtcOffsetMinutes(timestamp, timeZone) * MS_PER_MINUTE;
  if (Number.isNaN(localTimestamp))
    throw new RangeError(`Invalid timestamp ${timestamp} or timeZone "${timeZone}"`);
  return new Date(localTimestamp).toISOString().slice(0, 10);
}

/** Positive east of Greenwich. Cached, because every fix needs it and the zone lookup is slow. */
export function getUtcOffsetMinutes(timestamp: Timestamp, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(timestamp / OFFSET_INTERVAL_MS)}`;
  const cachedOffset = offsetCache.get(key);
  if (cachedOffset !== undefined) return cachedOffset;
  const offset = DateTime.fromMillis(timestamp, { zone: timeZone }).offset;
  offsetCache.set(key, offset);
  return offset;
}

/** Bisects the interval. Returns null when the offset is the same at both of its ends. */
function findClockChange(from: Timestamp, to: Timestamp, timeZone: string): ClockChange | null {
  const previousUtcOffsetMinutes = getUtcOffsetMinutes(from, timeZone);
  const utcOffsetMinutes = getUtcOffsetMinutes(to, timeZone);
  if (previousUtcOffsetMinutes === utcOffsetMinutes) return null;
  if (to - from <= OFFSET_INTERVAL_MS)
    return { at: to, previousUtcOffsetMinutes, utcOffsetMinutes };
  const middle = from + Math.floor((to - from) / OFFSET_INTERVAL_MS / 2) * OFFSET_INTERVAL_MS;
  return findClockChange(from, middle, timeZone) ?? findClockChange(middle, to, timeZone);
}

/** The changes of the offset between `from` and `to`, oldest first. */
export function listClockChanges(from: Timestamp, to: Timestamp, timeZone: string): ClockChange[] {
  // Fixed interval bounds make every call use the same cached offsets.
  return range(from - (from % CHANGE_INTERVAL_MS), to, CHANGE_INTERVAL_MS)
    .flatMap((start) => findClockChange(start, start + CHANGE_INTERVAL_MS, timeZone) ?? [])
    .filter(({ at }) => from <= at && at <= to);
}

/** The instant of `localTime` (HH:mm) on `date` in `timeZone`. */
export function getTimestamp(date: string, localTime: string, timeZone: string): Timestamp {
  return DateTime.fromISO(`${date}T${localTime}`, { zone: timeZone }).toMillis();
}
