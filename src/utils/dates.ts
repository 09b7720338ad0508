import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { ClockChange } from '@/api/generated';

// Hermes throws on some valid time zone names, so course-local values come from a UTC offset.
// A local date is 'YYYY-MM-DD' and a local time is 'HH:mm'.

const DATE_PATTERNS = {
  short: 'd MMM',
  medium: 'EEE d MMMM',
  long: 'EEEE d MMMM',
  withYear: 'd MMM yyyy',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** A UTC offset in minutes, or a response that also lists the changes of its offset. */
export type LocalClock = number | { utcOffsetMinutes: number; clockChanges?: ClockChange[] };

export function getUtcOffsetMinutes(timestamp: Timestamp, clock: LocalClock): number {
  if (typeof clock === 'number') return clock;
  const { clockChanges = [], utcOffsetMinutes } = clock;
  const nextChange = clockChanges.find(({ at }) => at > timestamp);
  return (
    nextChange?.previousUtcOffsetMinutes ??
    clockChanges.at(-1)?.utcOffsetMinutes ??
    utcOffsetMinutes
  );
}

function toLocalIsoString(timestamp: Timestamp, clock: LocalClock): string {
  return new Date(timestamp + getUtcOffsetMinutes(timestamp, clock) * MS_PER_MINUTE).toISOString();
}

export function toLocalDate(timestamp: Timestamp, clock: LocalClock): string {
  return toLocalIsoString(timestamp, clock).slice(0, 10);
}

export function toLocalTime(timestamp: Timestamp, clock: LocalClock): string {
  return toLocalIsoString(timestamp, clock).slice(11, 16);
}

export function toTimestamp(localDate: string, localTime: string, clock: LocalClock): Timestamp {
  const wallTime = Date.parse(`${localDate}T${localTime}:00Z`);
  // The offset depends on the instant, so the first guess can be on the wrong side of a change.
  const guess = wallTime - getUtcOffsetMinutes(wallTime, clock) * MS_PER_MINUTE;
  return wallTime - getUtcOffsetMinutes(guess, clock) * MS_PER_MINUTE;
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return toLocalDate(Date.parse(localDate) + dayCount * MS_PER_DAY, 0);
}

/** "7:50", "14:05". */
export function formatClockTime(timestamp: Timestamp, clock: LocalClock): string {
  return toLocalTime(timestamp, clock).replace(/^0/, '');
}

export function formatLocalDate(localDate: string, style: DateStyle = 'medium'): string {
  return format(parseISO(localDate), DATE_PATTERNS[style]);
}

export function formatDate(timestamp: Timestamp, clock: LocalClock, style?: DateStyle): string {
  return formatLocalDate(toLocalDate(timestamp, clock), style);
}

/** "at 14:05" on the day of `now`, and otherwise "on Sat 9 January at 14:05". */
export function formatStartTime(timestamp: Timestamp, now: Timestamp, clock: LocalClock): string {
  const time = `at ${formatClockTime(timestamp, clock)}`;
  const isToday = toLocalDate(timestamp, clock) === toLocalDate(now, clock);
  return isToday ? time : `on ${formatDate(timestamp, clock)} ${time}`;
}

function isInThisYear(localDate: string): boolean {
  return Number(localDate.slice(0, 4)) === new Date(Date.now()).getFullYear();
}

/** "Sat 9 January", with the year unless it is that of `today`. */
export function formatDayLabel(
  localDate: string,
  style: 'medium' | 'long' = 'medium',
  today?: string,
): string {
  const label = formatLocalDate(localDate, style);
  const year = localDate.slice(0, 4);
  return (today?.startsWith(year) ?? isInThisYear(localDate)) ? label : `${label} ${year}`;
}

/** "14 May", with the year unless it is this one. */
export function formatShortDate(localDate: string): string {
  return formatLocalDate(localDate, isInThisYear(localDate) ? 'short' : 'withYear');
}

/** "14 May – 12 Jun", with the years unless both are this one. */
export function formatDateRange(from: string, to: string): string {
  const style = isInThisYear(from) && isInThisYear(to) ? 'short' : 'withYear';
  if (from === to) return formatLocalDate(from, style);
  return `${formatLocalDate(from, style)} – ${formatLocalDate(to, style)}`;
}

/** Converts "8", "830", "8.30" or "08:30" to a local time. Returns null for any other `text`. */
export function parseLocalTime(text: string): string | null {
  const [, hours, minutes = '00'] =
    /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return hours === undefined ? null : `${hours.padStart(2, '0')}:${minutes}`;
}
