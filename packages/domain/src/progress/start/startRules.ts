import { MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '../../time.ts';
import { calculateTeeDistanceMeters, isOnAnyTee } from '../holeAreas.ts';
import { findHole } from '../plannedHoles.ts';
import type { FlightContext, FlightPlan, FlightProgress } from '../types.ts';

export const MAX_EARLY_TEE_OFF_HOURS = 2;
const EARLY_TEE_OFF_MS = 30 * MS_PER_MINUTE;
const FIRST_TEE_AREA_METERS = 60;

/** An `early` start needs the golfer's confirmation. One that is `too_early` needs a new tee time. */
export function getEarlyTeeOffLevel(
  at: Timestamp,
  { teeTime }: Pick<FlightPlan, 'teeTime'>,
): 'on_time' | 'early' | 'too_early' {
  if (teeTime - at > MAX_EARLY_TEE_OFF_HOURS * MS_PER_HOUR) return 'too_early';
  return teeTime - at > EARLY_TEE_OFF_MS ? 'early' : 'on_time';
}

/** False until the flight starts, and while its last position is still by its first tee. */
export function hasLeftFirstTee(progress: FlightProgress, context: FlightContext): boolean {
  const { status, holeLogs, lastFix, detector } = progress;
  if (holeLogs.length === 0) return status === 'finished';
  if (status === 'finished' || holeLogs.length > 1 || detector.greenApproach) return true;
  if (detector.provisionalStart === 'tee') return false;

  const hole = findHole(progress, context);
  if (!hole || !lastFix) return true;
  return (
    calculateTeeDistanceMeters(lastFix, hole, context.plan) > FIRST_TEE_AREA_METERS &&
    !isOnAnyTee(lastFix, hole, context.plan)
  );
}
