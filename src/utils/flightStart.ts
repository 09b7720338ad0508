import type { Timestamp } from '@fairpace/domain';

import { addLocalDays, formatClockTime, formatDayLabel, toLocalDate } from './dates';
import { formatHoleTitle, formatStartHole, type NamedNines } from './holeName';

interface FlightStart extends NamedNines {
  teeTime: Timestamp;
  startHole: number;
  shotgunLabel?: string | null;
  utcOffsetMinutes: number;
}

/** "Today", "Tomorrow" or "Sat 12 June". */
export function formatRelativeDate(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  return localDate === addLocalDays(today, 1)
    ? 'Tomorrow'
    : formatDayLabel(localDate, 'medium', today);
}

/** "Today 8:30 · Hole 7A". */
export function formatFlightStart(
  { teeTime, startHole, shotgunLabel, nines, utcOffsetMinutes }: FlightStart,
  now: Timestamp,
): string {
  const date = formatRelativeDate(
    toLocalDate(teeTime, utcOffsetMinutes),
    toLocalDate(now, utcOffsetMinutes),
  );
  const hole = formatHoleTitle(formatStartHole({ startHole, shotgunLabel }, { nines }));
  return `${date} ${formatClockTime(teeTime, utcOffsetMinutes)} · ${hole}`;
}
