import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';

import { formatCount } from './text';

const MINUTES_PER_HOUR = 60;

/** "4:06". `minutes` must not be negative. */
export function formatHoursMinutes(minutes: number): string {
  const roundedMinutes = Math.round(minutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  return `${hours}:${String(roundedMinutes % MINUTES_PER_HOUR).padStart(2, '0')}`;
}

/** "17 min", "3 h 58". `minutes` must not be negative. */
export function formatDuration(minutes: number): string {
  const roundedMinutes = Math.round(minutes);
  return roundedMinutes < MINUTES_PER_HOUR
    ? `${roundedMinutes} min`
    : formatHoursMinutes(minutes).replace(':', ' h ');
}

/** "just now", "6 min ago", "2 h ago", "3 days ago". */
export function formatAge(timestamp: Timestamp, now: Timestamp): string {
  const ageMs = now - timestamp;
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(ageMs / MS_PER_DAY), 'day')} ago`;
}
