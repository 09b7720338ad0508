import { getTeePoint, type Hole } from '../course/index.ts';
import { calculateDistanceMeters } from '../geometry/index.ts';
import type { FlightProgress } from '../progress/index.ts';
import { MS_PER_MINUTE, type Timestamp } from '../time.ts';

/** Beyond a long amateur drive. */
const LANDING_AREA_METERS = 250;
/** An older fix does not show that the flight is still there. */
const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/** A group that started earlier is holes away, and says nothing about the first. */
export const CLEARANCE_DURATION_MS = 30 * MS_PER_MINUTE;

export const CLEARANCE_STATUSES = ['clear', 'in_range', 'unknown'] as const;

export interface Clearance {
  status: (typeof CLEARANCE_STATUSES)[number];
  /** From the tee. Set only with the status `in_range`. */
  distanceMeters: number | null;
}

/** Whether a flight is out of reach of its first tee. Only its own position counts as evidence. */
export function getClearance(
  { holeLogs, lastFix }: Pick<FlightProgress, 'holeLogs' | 'lastFix'>,
  firstHole: Pick<Hole, 'par' | 'tee' | 'teePoints'>,
  teeSetId: string | null,
  now: Timestamp,
): Clearance {
  if (!lastFix || holeLogs.length === 0) return { status: 'unknown', distanceMeters: null };
  const distanceMeters = calculateDistanceMeters(lastFix, getTeePoint(firstHole, teeSetId));
  // A par 3 is in reach until the flight has left its green.
  const isBeyondReach = firstHole.par > 3 && distanceMeters >= LANDING_AREA_METERS;
  if (holeLogs.length > 1 || isBeyondReach) return { status: 'clear', distanceMeters: null };
  return now - lastFix.at > MAX_FIX_AGE_MS
    ? { status: 'unknown', distanceMeters: null }
    : { status: 'in_range', distanceMeters };
}
