import { BACKGROUND_FIX_INTERVAL_MS, FIX_INTERVAL_MS, MS_PER_SECOND } from '@fairpace/domain';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { useClockStore } from '@/stores/clockStore';

import { alignPositionTimes } from './alignPositionTimes';
import type { DevicePosition, LocationAccess, LocationService, TrackingHandler } from './types';

const TASK_NAME = 'round-tracking';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: MS_PER_SECOND,
  distanceInterval: 0,
  // Android's dialog asks for network location, and a refusal would fail a watch that GPS can serve.
  mayShowUserSettingsDialog: false,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android only. The tracker throttles by timestamp on both platforms.
  timeInterval: FIX_INTERVAL_MS,
  deferredUpdatesInterval: BACKGROUND_FIX_INTERVAL_MS,
  // With the default of either option, a flight that waits on a tee stops reporting.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Fairpace is on the course',
    notificationBody: 'It uses your location until your round or your duty ends.',
  },
};

function toDevicePositions(locations: Location.LocationObject[]): DevicePosition[] {
  const positions = locations.map(({ coords, timestamp }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    recordedAt: timestamp,
  }));
  return alignPositionTimes(positions, useClockStore.getState().offsetMs);
}

async function getAccess(): Promise<LocationAccess> {
  // First, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const expoLocation: LocationService = {
  getAccess,
  requestPermission: async () => {
    await Location.requestForegroundPermissionsAsync();
  },
  openSettings: (access) =>
    access === 'services_off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  watchPosition: async (listener) => {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      toDevicePositions([location]).forEach((position) => listener(position)),
    );
    return () => subscription.remove();
  },
  startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS),
  stopTracking: async () => {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

/** Call it at the entry file's module scope: a headless start mounts no component. */
export function defineTrackingTask(handlePositions: TrackingHandler): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
    // A run without positions can still upload and alert.
    handlePositions(error ? [] : toDevicePositions(data.locations)),
  );
}
