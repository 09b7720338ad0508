import type { BookingStart, TeeTime } from '@/api/generated';
import { formatCount, formatOrdinal } from '@/utils';

export function toBookingStart({ courseId, teeTime, startHole }: TeeTime): BookingStart {
  return { courseId, teeTime, startHole };
}

export function getTeeTimeKey({ courseId, teeTime, startHole }: BookingStart): string {
  return [courseId, teeTime, startHole].join();
}

/** "1st tee · 18 holes", or "Red 1 · 18 holes" at a club with several nines. */
export function describeStart({ startHole, startHoleLabel, holeCount }: TeeTime): string {
  const isNumbered = startHoleLabel === String(startHole);
  return `${isNumbered ? `${formatOrdinal(startHole)} tee` : startHoleLabel} · ${holeCount} holes`;
}

/** "4 golfers, walking". Null while the group's size is unknown. */
export function describeGroup({ groupSize, usesCarts }: TeeTime): string | null {
  if (groupSize === null) return null;
  return `${formatCount(groupSize, 'golfer')}, ${usesCarts ? 'in carts' : 'walking'}`;
}
