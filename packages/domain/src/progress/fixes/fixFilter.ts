import type { PlayingHole } from '../../course/index.ts';
import { calculateDistanceMeters, type LatLng } from '../../geometry/index.ts';
import { MS_PER_SECOND, type Timestamp } from '../../time.ts';
import { undoTimeout } from '../abandonment.ts';
import { calculateLineDistanceMeters, calculateTeeDistanceMeters } from '../holeAreas.ts';
import { listPlannedHoles } from '../plannedHoles.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

export const FIX_INTERVAL_MS = 15 * MS_PER_SECOND;
export const BACKGROUND_FIX_INTERVAL_MS = 30 * MS_PER_SECOND;

const MAX_ACCURACY_METERS = 30;
const COURSE_RADIUS_METERS = 500;
const BEFORE_START_RADIUS_METERS = 60;

/** Devices report an unknown accuracy as null, 0 or a negative number. */
export function isAccuracyAcceptable(accuracyMeters: number | null): boolean {
  return accuracyMeters !== null && accuracyMeters > 0 && accuracyMeters <= MAX_ACCURACY_METERS;
}

/** The index of the fixed interval since the Unix epoch that contains `at`. */
export function getFixBucket(at: Timestamp, intervalMs = FIX_INTERVAL_MS): number {
  return Math.floor(at / intervalMs);
}

/** The throttle: true for the first fix of each interval. */
export function isFixDue(
  at: Timestamp,
  lastFixAt: Timestamp | null,
  intervalMs = FIX_INTERVAL_MS,
): boolean {
  return lastFixAt === null || getFixBucket(at, intervalMs) > getFixBucket(lastFixAt, intervalMs);
}

export function isNearCourse(
  point: LatLng,
  holes: readonly Pick<PlayingHole, 'tee' | 'centreLine'>[],
): boolean {
  // The first test is the cheaper one, and decides for almost every fix of a round.
  return (
    holes.some((hole) => calculateDistanceMeters(point, hole.tee) <= COURSE_RADIUS_METERS) ||
    holes.some((hole) => calculateLineDistanceMeters(point, hole) <= COURSE_RADIUS_METERS)
  );
}

function isNearOpeningHoles(point: LatLng, context: FlightContext): boolean {
  return listPlannedHoles(context)
    .slice(0, 2)
    .some(
      (hole) =>
        calculateLineDistanceMeters(point, hole) <= BEFORE_START_RADIUS_METERS ||
        calculateTeeDistanceMeters(point, hole, context.plan) <= BEFORE_START_RADIUS_METERS,
    );
}

/** False for a fix that must be neither uploaded nor stored. */
export function isFixReportable(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): boolean {
  if (!isAccuracyAcceptable(fix.accuracyMeters)) return false;
  const { status, holeLogs, finishedAt } = undoTimeout(progress, fix.at, context);
  if (status === 'abandoned' || fix.at > (finishedAt ?? fix.at)) return false;

  const hasStarted = holeLogs[0] !== undefined && holeLogs[0].enteredAt <= fix.at;
  return hasStarted ? isNearCourse(fix, context.holes) : isNearOpeningHoles(fix, context);
}
