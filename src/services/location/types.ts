import type { LatLng, Timestamp } from '@fairpace/domain';

/** Only `granted` yields usable positions. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'services_off';

export interface DevicePosition extends LatLng {
  accuracyMeters: number | null;
  /** On the device's clock. */
  recordedAt: Timestamp;
}

/** Receives the positions of `startTracking`, oldest first. */
export type TrackingHandler = (positions: DevicePosition[]) => Promise<void>;

export interface LocationService {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission: () => Promise<void>;
  /** Opens the system settings that resolve `access`. */
  openSettings: (access: LocationAccess) => Promise<void>;
  /** About one position a second, in the foreground only. Resolves to a function that stops it. */
  watchPosition: (listener: (position: DevicePosition) => void) => Promise<() => void>;
  /** Continues with the screen off. It must be called in the foreground. */
  startTracking: () => Promise<void>;
  stopTracking: () => Promise<void>;
}
