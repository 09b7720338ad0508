import { isAccuracyAcceptable, type LatLng, MS_PER_SECOND } from '@fairpace/domain';
import { minBy } from 'es-toolkit';

import { collectPositions } from './collectPositions';
import type { DevicePosition, LocationAccess, LocationService } from './types';

/** Typical GPS accuracy without obstructions. */
const TARGET_ACCURACY_METERS = 5;
/** A less accurate position can be outside the green that it marks. */
const MAX_ACCURACY_METERS = 12;
const SAMPLING_TIMEOUT_MS = 12 * MS_PER_SECOND;
const MAX_SAMPLE_AGE_MS = 2 * MS_PER_SECOND;

/** Finds single positions, to mark a tee, a green or a flag. */
export interface Locator {
  requestAccess: () => Promise<LocationAccess>;
  openSettings: (access: LocationAccess) => Promise<void>;
  /** Resolves to null when no position is accurate enough before the timeout. */
  findPosition: () => Promise<LatLng | null>;
}

/** Infinity for an accuracy that is unknown or invalid. */
function getAccuracyMeters({ accuracyMeters }: DevicePosition): number {
  return accuracyMeters !== null && isAccuracyAcceptable(accuracyMeters)
    ? accuracyMeters
    : Infinity;
}

export function createLocator(location: LocationService): Locator {
  return {
    requestAccess: async () => {
      await location.requestPermission();
      return location.getAccess();
    },
    openSettings: location.openSettings,
    findPosition: async () => {
      const positions = await collectPositions(location, {
        maxAgeMs: MAX_SAMPLE_AGE_MS,
        timeoutMs: SAMPLING_TIMEOUT_MS,
        isSufficient: (position) => getAccuracyMeters(position) <= TARGET_ACCURACY_METERS,
      });
      const best = minBy(
        positions.filter((position) => getAccuracyMeters(position) <= MAX_ACCURACY_METERS),
        getAccuracyMeters,
      );
      return best ? { lat: best.lat, lng: best.lng } : null;
    },
  };
}
