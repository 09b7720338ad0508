import type { FlightStatus } from '../progress/types.ts';
import { MS_PER_DAY, type Timestamp } from '../time.ts';

const EDIT_WINDOW_MS = MS_PER_DAY;
/** An abandoned flight can resume on its day, so it has not ended until this long after tee time. */
const MAX_RESUMPTION_DELAY_MS = MS_PER_DAY;

interface FlightTimes {
  status: FlightStatus;
  teeTime: Timestamp;
  finishedAt: Timestamp | null;
}

/** The last time at which a player can make an edit. Null while the card has no deadline yet. */
export function getEditDeadline(
  { status, teeTime, finishedAt }: FlightTimes,
  eventClosedAt: Timestamp | null,
): Timestamp | null {
  const endedAt = status === 'abandoned' ? teeTime + MAX_RESUMPTION_DELAY_MS : finishedAt;
  if (endedAt === null) return eventClosedAt;
  return Math.min(endedAt + EDIT_WINDOW_MS, eventClosedAt ?? Infinity);
}
