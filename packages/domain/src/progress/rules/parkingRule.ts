import { MS_PER_MINUTE } from '../../time.ts';
import { updateDetector } from '../detectorState.ts';
import { calculateTeeDistanceMeters, isNearGreen } from '../holeAreas.ts';
import { findHole } from '../plannedHoles.ts';
import { GREENSIDE_MARGIN_METERS } from '../stageTimes.ts';
import type { Fix, FlightContext, FlightProgress, GreenApproach, Parking } from '../types.ts';

// A cart that stands where it stopped beside the green shows that its players are still putting.

/** Above a brisk walk plus the GPS error of one segment. */
const MIN_DRIVING_METERS_PER_SECOND = 2.1;
/** One slow segment can be that of a cart with a stop in it. */
const MIN_WALKED_SEGMENT_COUNT = 2;
/** A fix that is further from the stop than this plus its accuracy is not part of the stop. */
const STOP_RADIUS_METERS = 10;
/** A shorter stop was one for a chip, and the next stop replaces it. */
const MIN_PARKING_MS = 2 * MS_PER_MINUTE;
const MAX_PARKING_MS = 10 * MS_PER_MINUTE;
/** A cart that is closer to the next tee stays there for the tee shots. */
const MIN_TEE_DISTANCE_METERS = 20;

/** A walker who stands beside a green can be on a forward tee that the map lacks. */
function hasWalked({ detector }: FlightProgress): boolean {
  const { segments } = detector.stageTracker;
  return (
    segments.length >= MIN_WALKED_SEGMENT_COUNT &&
    segments.every(({ meters, seconds }) => meters < seconds * MIN_DRIVING_METERS_PER_SECOND)
  );
}

/** Null when `fix` is not part of the stop. */
function extendParking(parking: Parking, fix: Fix, teeDistanceMeters: number): Parking | null {
  const offsetMeters = teeDistanceMeters - parking.teeDistanceMeters;
  if (Math.abs(offsetMeters) > STOP_RADIUS_METERS + fix.accuracyMeters) return null;
  const fixCount = parking.fixCount + 1;
  return {
    startedAt: parking.startedAt,
    lastFixAt: fix.at,
    fixCount,
    teeDistanceMeters: parking.teeDistanceMeters + offsetMeters / fixCount,
  };
}

/** True when the players have probably holed out, so that a new stop is one at the next tee. */
function hasPutted({ arrivedAt, greenFixCount, parking }: GreenApproach, fix: Fix): boolean {
  if (parking && parking.lastFixAt - parking.startedAt >= MIN_PARKING_MS) return true;
  return greenFixCount > 0 && fix.at - arrivedAt >= MIN_PARKING_MS;
}

export function trackParking(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { greenApproach } = progress.detector;
  if (!greenApproach || hasWalked(progress)) return progress;
  const hole = findHole(progress, context);
  const nextHole = findHole(progress, context, 1);
  if (!hole || !nextHole || !isNearGreen(fix, hole, GREENSIDE_MARGIN_METERS)) return progress;

  const teeDistanceMeters = calculateTeeDistanceMeters(fix, nextHole, context.plan);
  const extendedParking =
    greenApproach.parking && extendParking(greenApproach.parking, fix, teeDistanceMeters);
  if (!extendedParking && hasPutted(greenApproach, fix)) return progress;

  const parking = extendedParking ?? {
    startedAt: fix.at,
    lastFixAt: fix.at,
    fixCount: 1,
    teeDistanceMeters,
  };
  return updateDetector(progress, { greenApproach: { ...greenApproach, parking } });
}

/** True when `trackParking` has added `fix` to a cart's stop beside the current green. */
export function isParked({ detector }: FlightProgress, fix: Fix): boolean {
  const parking = detector.greenApproach?.parking;
  return (
    parking?.lastFixAt === fix.at &&
    parking.teeDistanceMeters >= MIN_TEE_DISTANCE_METERS &&
    fix.at - parking.startedAt < MAX_PARKING_MS
  );
}
