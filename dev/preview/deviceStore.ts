import type { LatLng } from '@fairpace/domain';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationAccess } from '@/services/location/types';

/** The simulated phone's surroundings. */
export interface DeviceState {
  /** Null: no GPS signal. */
  position: LatLng | null;
  accuracyMeters: number;
  locationAccess: LocationAccess;
  isOnline: boolean;
}

declare global {
  interface Window {
    /** How the control panel and the end-to-end tests reach the simulated phone. */
    deviceStore?: StoreApi<DeviceState>;
  }
}

/** Persisted, so that a reload is a cold start in the same surroundings. */
export const deviceStore = createStore(
  persist(
    (): DeviceState => ({
      position: null,
      accuracyMeters: 5,
      locationAccess: 'undetermined',
      isOnline: true,
    }),
    {
      name: 'preview-device',
    },
  ),
);
