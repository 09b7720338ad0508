import type { LatLng } from '@fairpace/domain';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationAccess } from '@/services/location/types';

/** The simulated phone's surroundings. */
interface DeviceState {
  /** Null: no GPS signal. */
  position: LatLng | null;
  accuracyMeters: number;
  locationAccess: LocationAccess;
  areAlertsEnabled: boolean;
  isOnline: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export const ACCURATE_GPS_METERS = 5;

/** Persisted, so that a reload is a cold start in the same surroundings. */
export const deviceStore = createStore(
  persist(
    (): DeviceState => ({
      position: null,
      accuracyMeters: ACCURATE_GPS_METERS,
      locationAccess: 'undetermined',
      areAlertsEnabled: true,
      isOnline: true,
    }),
    {
      name: 'preview-device',
    },
  ),
);
