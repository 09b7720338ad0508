import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { useClockStore } from '@/stores/clockStore';

import { defineTrackingTask, expoLocation } from './expoLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };

function createLocation(timestamp) {
  return { timestamp, coords: { latitude: 52, longitude: 5, accuracy: 4 } };
}

function runTask(handlePositions, body) {
  defineTrackingTask(handlePositions);
  return TaskManager.defineTask.mock.lastCall[1](body);
}

it.each([
  ['granted', true, { ...GRANTED, ios: { accuracy: 'full' } }],
  ['granted', true, { ...GRANTED, android: { accuracy: 'fine' } }],
  ['approximate', true, { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['undetermined', true, { status: 'undetermined', granted: false }],
  ['denied', true, { status: 'denied', granted: false }],
  ['services_off', false, GRANTED],
])(
  'returns access %s when services are %p and the permission is %j',
  async (expected, isEnabled, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await expoLocation.getAccess()).toBe(expected);
  },
);

it('requests only the foreground permission', async () => {
  await expoLocation.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('tracks with a foreground service, and with options that keep a waiting flight reporting', async () => {
  await expoLocation.startTracking();

  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    'round-tracking',
    {
      accuracy: Location.Accuracy.High,
      pausesUpdatesAutomatically: false,
      distanceInterval: 0,
      timeInterval: 15_000,
      deferredUpdatesInterval: 30_000,
      foregroundService: { notificationTitle: 'Fairpace is on the course' },
    },
  ]);
});

it.each([
  [1, true],
  [0, false],
])(
  'makes %i stop calls when isTaskRegisteredAsync returns %p',
  async (expectedCount, isRegistered) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await expoLocation.stopTracking();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('watchPosition', () => {
  const remove = jest.fn();

  beforeEach(() => {
    Location.watchPositionAsync.mockResolvedValue({ remove });
  });

  it('requests one position a second', async () => {
    await expoLocation.watchPosition(jest.fn());

    const [options] = Location.watchPositionAsync.mock.lastCall;
    expect(options).toMatchObject({ timeInterval: 1000, distanceInterval: 0 });
  });

  it('passes each location to the listener as a position', async () => {
    const listener = jest.fn();
    await expoLocation.watchPosition(listener);
    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;

    emitLocation(createLocation(1000));

    expect(listener).toHaveBeenCalledWith({ lat: 52, lng: 5, accuracyMeters: 4, recordedAt: 1000 });
  });

  it('returns a function that removes the subscription', async () => {
    const stopWatch = await expoLocation.watchPosition(jest.fn());

    stopWatch();

    expect(remove).toHaveBeenCalled();
  });
});

it('passes every location of a deferred batch to the handler', () => {
  const handlePositions = jest.fn();

  runTask(handlePositions, { data: { locations: [1000, 2000].map(createLocation) }, error: null });

  expect(handlePositions.mock.lastCall[0]).toMatchObject([
    { recordedAt: 1000 },
    { recordedAt: 2000 },
  ]);
});

it.each([
  ['fast', 'satellite', -300_000, -300_000],
  ['fast', 'device', -300_000, 0],
  ['slow', 'satellite', 300_000, 300_000],
  ['slow', 'device', 300_000, 0],
])(
  'dates positions by a %s device clock when they carry %s time',
  (_speed, _clock, offsetMs, skewMs) => {
    const handlePositions = jest.fn();
    const deviceTimes = [Date.now() - 16_000, Date.now() - 1000];
    const locations = deviceTimes.map((time) => createLocation(time + skewMs));
    useClockStore.setState({ offsetMs });

    runTask(handlePositions, { data: { locations }, error: null });
    useClockStore.setState({ offsetMs: 0 });

    expect(handlePositions.mock.lastCall[0].map(({ recordedAt }) => recordedAt)).toEqual(
      deviceTimes,
    );
  },
);

it("returns the handler's promise from the task", () => {
  const upload = Promise.resolve();

  const result = runTask(() => upload, { data: { locations: [] }, error: null });

  expect(result).toBe(upload);
});

it('runs the handler without positions when the task reports an error', () => {
  const handlePositions = jest.fn();

  runTask(handlePositions, { data: null, error: { code: 0, message: 'Location unknown' } });

  expect(handlePositions).toHaveBeenCalledWith([]);
});

it("opens the app's settings for a denied permission", async () => {
  await expoLocation.openSettings('denied');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens the settings nearest to the location services switch', async () => {
  await expoLocation.openSettings('services_off');

  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});
