import { movePoint, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import notifee from '@notifee/react-native';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';

import { usePendingRouteStore } from '@/stores/pendingRouteStore';
import { useSessionStore } from '@/stores/sessionStore';

import { marshallingRecords } from '../../../dev/mock-server/handlers/duty/marshalling';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import { advanceClock, HOLES } from '../../../test/support/flightScenario';
import { createTestServices, signIn } from '../../../test/support/testServices';
import { defineTrackingTask } from '../location/expoLocation';
import { notifeeNotifications } from '../notifications/notifeeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// A locked phone, from the location task that the system calls to the notification that it shows.

const SCOPE = { clubId: 'club-1', courseId: 'course-1', linkedCourseIds: ['course-1'] };
const HOME = movePoint(HOLES[0].tee, 5000, 180);

let services;

function addAlert(kind, id = kind) {
  const alert = {
    id,
    kind,
    title: `Title of ${id}`,
    body: 'Hole 6',
    courseId: 'course-1',
    flightId: 'flight-9',
  };
  marshallingRecords.alerts = [...marshallingRecords.alerts, alert];
}

function startProcess(overrides) {
  services = createTestServices({ ...overrides, notifications: notifeeNotifications });
  defineTrackingTask((positions) => services.flightRuntime.handlePositions(positions));
}

function restartProcess() {
  const { flightRuntime, tokenStorage, location } = services;
  flightRuntime.stop();
  useSessionStore.setState(useSessionStore.getInitialState());
  startProcess({ tokenStorage, location });
}

function runTask({ lat, lng } = HOLES[0].tee, delayMs = 30 * MS_PER_SECOND) {
  advanceClock(delayMs);
  const location = {
    timestamp: Date.now(),
    coords: { latitude: lat, longitude: lng, accuracy: 5 },
  };
  return TaskManager.defineTask.mock.lastCall[1]({ data: { locations: [location] }, error: null });
}

function listShownTitles() {
  return notifee.displayNotification.mock.calls.map(([{ title }]) => title);
}

async function getDutyClient() {
  return (await services.flightRuntime.loadClient()).duty;
}

beforeEach(async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  notifee.isChannelBlocked.mockResolvedValue(false);
  addAlert('slow_flight', 'earlier');
  startProcess();
  await (await signIn(services)).duty.startDuty(SCOPE);
  await waitFor(() => expect(services.location.isTracking()).toBe(true));
  focusManager.setFocused(false);
  restartProcess();
});

it('notifies a locked phone of a new slow flight, and of nothing from before the duty', async () => {
  addAlert('slow_flight');

  await runTask();

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Title of slow_flight', body: 'Hole 6', android: { channelId: 'duty' } }],
  ]);
});

it('notifies once for an episode, also across a restart', async () => {
  addAlert('slow_flight');
  await runTask();
  restartProcess();

  await runTask(undefined, 5 * MS_PER_MINUTE);

  expect(listShownTitles()).toHaveLength(1);
});

it.each([
  ['help', 2],
  ['suspension', 1],
])(
  'makes a %s alert time-sensitive, and sounds it %i times in 3 minutes',
  async (kind, expectedCount) => {
    addAlert(kind);

    await runTask();
    await runTask(undefined, 3 * MS_PER_MINUTE);

    expect(notifee.displayNotification.mock.calls).toMatchObject(
      Array(expectedCount).fill([{ ios: { interruptionLevel: 'timeSensitive' } }]),
    );
  },
);

it('removes a call for help that a colleague has taken', async () => {
  addAlert('help');
  await runTask();
  marshallingRecords.alerts = [];

  await runTask();

  expect(notifee.cancelNotification).toHaveBeenLastCalledWith('duty:help');
});

it("opens the overview on the alert's flight when it is pressed", async () => {
  addAlert('reply');
  await runTask();
  restartProcess();

  await services.flightRuntime.handleAlertPress('duty:reply');

  expect(usePendingRouteStore.getState().routes).toMatchObject([
    { name: 'Staff', params: { screen: 'CourseOverview', params: { flightId: 'flight-9' } } },
  ]);
});

it('reports a position on the course, and none off it', async () => {
  await runTask(HOLES[0].tee);
  await runTask(HOME);

  expect(marshallingRecords.dutyReports.slice(-2)).toEqual([
    { position: HOLES[0].tee, isOffCourse: false },
    { position: null, isOffCourse: true },
  ]);
});

it('reports at most once in 15 s', async () => {
  await runTask();
  marshallingRecords.dutyReports = [];

  await runTask(undefined, MS_PER_SECOND);

  expect(marshallingRecords.dutyReports).toEqual([]);
});

it.each([
  ['the server ends it', () => (marshallingRecords.isOnDuty = false), MS_PER_MINUTE, undefined],
  [
    'the role is removed',
    () => failRoute('post', '/courses/:id/duty/reports', 403, 'forbidden'),
    MS_PER_MINUTE,
    undefined,
  ],
  ['12 hours pass without a signal', setOffline, 12 * MS_PER_HOUR, undefined],
  [
    'the phone is off the course for 10 minutes without a signal',
    setOffline,
    10 * MS_PER_MINUTE,
    HOME,
  ],
])('stops tracking and says so when %s', async (_, arrange, delayMs, point) => {
  await runTask(point);
  arrange();

  await runTask(point, delayMs);

  expect(services.location.isTracking()).toBe(false);
  expect(listShownTitles()).toEqual(['You are off duty']);
});

it('ends by hand without a signal', async () => {
  await runTask();
  focusManager.setFocused(true);
  setOffline();

  await (await getDutyClient()).endDuty();

  await waitFor(() => expect(services.location.isTracking()).toBe(false));
});

it('tells the server of a duty that ended without a signal, also after a restart', async () => {
  await runTask();
  setOffline();
  await (await getDutyClient()).endDuty();
  restartProcess();
  setOffline(false);

  await runTask();

  expect(marshallingRecords.isOnDuty).toBe(false);
});

it('queues nothing when the server ended the duty', async () => {
  failRoute('post', '/courses/:id/duty/reports', 403, 'forbidden');
  failRoute('delete', '/courses/:id/duty', 403, 'forbidden');

  await runTask();

  const { store } = await services.flightRuntime.loadClient();
  expect(store.getState()).toMatchObject({ queuedOperations: [], deadLetters: [] });
});
