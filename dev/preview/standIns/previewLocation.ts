import { MS_PER_SECOND } from '@fairpace/domain';

import type { DevicePosition, LocationService, TrackingHandler } from '@/services/location/types';

import { deviceStore } from '../deviceStore';

function subscribeToPosition(listener: (position: DevicePosition) => void): () => void {
  const emitPosition = (): void => {
    const { position, accuracyMeters, locationAccess } = deviceStore.getState();
    if (position && locationAccess === 'granted')
      listener({ ...position, accuracyMeters, recordedAt: Date.now() });
  };
  emitPosition();
  const timer = setInterval(emitPosition, MS_PER_SECOND);
  const unsubscribe = deviceStore.subscribe(emitPosition);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function grantAccess(): Promise<void> {
  deviceStore.setState({ locationAccess: 'granted' });
  return Promise.resolve();
}

/** Plays a user who allows location, both in the system's prompt and in its settings. */
export function createPreviewLocation(handlePositions: TrackingHandler): LocationService {
  let unsubscribe: (() => void) | undefined;
  return {
    getAccess: () => Promise.resolve(deviceStore.getState().locationAccess),
    requestPermission: async () => {
      if (deviceStore.getState().locationAccess === 'undetermined') await grantAccess();
    },
    openSettings: grantAccess,
    watchPosition: (listener) => Promise.resolve(subscribeToPosition(listener)),
    startTracking: () => {
      unsubscribe?.();
      unsubscribe = subscribeToPosition((position) => void handlePositions([position]));
      return Promise.resolve();
    },
    stopTracking: () => Promise.resolve(unsubscribe?.()),
  };
}
