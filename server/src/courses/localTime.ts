import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

/** Time zones change their offset only at multiples of this interval. */
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;

const offsetCache = new LRUCache<string, number>({ max: 10_000 });

/** The date at `timestamp` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(timestamp: Timestamp, timeZone: string): string {
  const date = DateTime.fromMillis(timestamp, { zone: timeZone }).toISODate();
  if (!date) throw new RangeError(`Invalid timestamp ${timestamp} or timeZone "${timeZone}"`);
  return date;
}

/** Positive east of Greenwich. Cached, because every fix needs it and the zone lookup is slow. */
export function getUtcOffsetMinutes(timestamp: Timestamp, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(timestamp / OFFSET_INTERVAL_MS)}`;
  const offset = offsetCache.get(key) ?? DateTime.fromMillis(timestamp, { zone: timeZone }).offset;
  offsetCache.set(key, offset);
  return offset;
}

/** The instant of `localTime` (HH:mm) on `date` in `timeZone`. */
export function getTimestamp(date: string, localTime: string, timeZone: string): Timestamp {
  return DateTime.fromISO(`${date}T${localTime}`, { zone: timeZone }).toMillis();
}
