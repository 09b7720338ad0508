import { MS_PER_MINUTE, type Timestamp } from '../../time.ts';
import type { PaceFlight } from '../types.ts';

const MAX_POSITION_AGE_MS = 3 * MS_PER_MINUTE;

export function hasRecentPosition(
  { lastFix }: Pick<PaceFlight, 'lastFix'>,
  now: Timestamp,
): boolean {
  return lastFix !== null && now - lastFix.at <= MAX_POSITION_AGE_MS;
}

/** True once a phone has placed the flight on the course and its clock has started. */
export function isTracked({ placement, isRemoved, holeLogs }: PaceFlight): boolean {
  return placement === 'gps' && !isRemoved && holeLogs.length > 0;
}

/** False for a flight that nothing shows to be on the course. It affects no other flight. */
export function isPlaced(flight: PaceFlight): boolean {
  return isTracked(flight) || (flight.placement === 'staff' && !flight.isRemoved);
}

/** True for a flight that can be on the course without a phone showing where. */
export function isUnobserved(flight: PaceFlight, now: Timestamp): boolean {
  if (!isTracked(flight)) return true;
  return flight.status !== 'finished' && !hasRecentPosition(flight, now);
}

/** The order of starts. The tee time of a flight without a booking is only its golfers' guess. */
export function getScheduledStart({ booking, holeLogs, teeTime }: PaceFlight): Timestamp {
  return booking === null ? (holeLogs[0]?.enteredAt ?? teeTime) : teeTime;
}
