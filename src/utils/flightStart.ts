import type { Timestamp } from '@fairpace/domain';

import { addLocalDays, formatClockTime, formatLocalDate, toLocalDate } from './dates';

interface FlightStart {
  teeTime: Timestamp;
  startHole: number;
  shotgunLabel?: string | null;
  utcOffsetMinutes: number;
}

/** "Today", "Tomorrow" or "Sat 12 June". */
export function formatRelativeDate(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  return localDate === addLocalDays(today, 1) ? 'Tomorrow' : formatLocalDate(localDate);
}

/** "Today 8:30 · Hole 7A". */
export function formatFlightStart(
  { teeTime, startHole, shotgunLabel, utcOffsetMinutes }: FlightStart,
  now: Timestamp,
): string {
  const date = formatRelativeDate(
    toLocalDate(teeTime, utcOffsetMinutes),
    toLocalDate(now, utcOffsetMinutes),
  );
  return `${date} ${formatClockTime(teeTime, utcOffsetMinutes)} · Hole ${shotgunLabel ?? startHole}`;
}
