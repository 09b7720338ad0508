import { createStore } from 'zustand';

import type { LocationAccess, LocationService } from './types';

/** Caches the location access, for which the system sends no change event. */
export class LocationAccessMonitor {
  readonly store = createStore<LocationAccess>(() => 'undetermined');

  constructor(private readonly location: LocationService) {}

  isGranted(): boolean {
    return this.store.getState() === 'granted';
  }

  async refreshAccess(): Promise<LocationAccess> {
    this.store.setState(await this.location.getAccess());
    return this.store.getState();
  }

  async requestAccess(): Promise<LocationAccess> {
    await this.location.requestPermission();
    return this.refreshAccess();
  }

  openSettings(): Promise<void> {
    return this.location.openSettings(this.store.getState());
  }
}
