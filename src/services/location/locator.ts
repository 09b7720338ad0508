import { isAccuracyAcceptable, type LatLng, MS_PER_SECOND } from '@fairpace/domain';
import { minBy } from 'es-toolkit';

import type { LocationAccess, LocationService } from './types';

/** What a phone reaches under an open sky. */
const TARGET_ACCURACY_METERS = 5;
/** A less accurate position can miss a green. */
const MAX_ACCURACY_METERS = 12;
const SAMPLING_TIMEOUT_MS = 12 * MS_PER_SECOND;
/** A watch can start with a cached position from where the user stood before. */
const MAX_SAMPLE_AGE_MS = 2 * MS_PER_SECOND;

interface PositionSample {
  position: LatLng;
  accuracyMeters: number;
}

/** Finds single positions, to mark a tee, a green or a flag. */
export interface Locator {
  requestAccess: () => Promise<LocationAccess>;
  openSettings: (access: LocationAccess) => Promise<void>;
  /** Resolves to null when no position is accurate enough before the timeout. */
  findPosition: () => Promise<LatLng | null>;
}

async function collectSamples(location: LocationService): Promise<PositionSample[]> {
  const samples: PositionSample[] = [];
  let finishSampling: () => void;
  const sampling = new Promise<void>((resolve) => {
    finishSampling = resolve;
  });
  const stopWatch = await location.watchPosition(({ lat, lng, accuracyMeters, recordedAt }) => {
    if (accuracyMeters === null || !isAccuracyAcceptable(accuracyMeters)) return;
    if (Date.now() - recordedAt > MAX_SAMPLE_AGE_MS) return;
    samples.push({ position: { lat, lng }, accuracyMeters });
    if (accuracyMeters <= TARGET_ACCURACY_METERS) finishSampling();
  });
  const timer = setTimeout(() => finishSampling(), SAMPLING_TIMEOUT_MS);
  await sampling;
  clearTimeout(timer);
  stopWatch();
  return samples;
}

export function createLocator(location: LocationService): Locator {
  return {
    requestAccess: async () => {
      await location.requestPermission();
      return location.getAccess();
    },
    openSettings: location.openSettings,
    findPosition: async () => {
      const best = minBy(await collectSamples(location), (sample) => sample.accuracyMeters);
      return best && best.accuracyMeters <= MAX_ACCURACY_METERS ? best.position : null;
    },
  };
}
