import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { notifeeNotifications, registerAlertActions } from './notifeeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

/** The real package, which validates a notification before it calls this native module. */
function loadRealNotifee() {
  NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    displayNotification: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
  };
  return jest.requireActual('@notifee/react-native').default;
}

async function showAlert(overrides) {
  await notifeeNotifications.showAlert({
    id: 'message-1',
    channel: 'messages',
    title: 'Marshal',
    body: 'Hello',
    canAcknowledge: true,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

function createEvent(type, actionId) {
  return { type, detail: { notification: { id: 'message-1' }, pressAction: { id: actionId } } };
}

it.each([true, false])(
  "passes Notifee's validation when canAcknowledge is %p",
  async (canAcknowledge) => {
    const notification = await showAlert({ canAcknowledge });

    expect(await loadRealNotifee().displayNotification(notification)).toBe('message-1');
  },
);

it('uses a high-importance channel, a press action and an action that opens the app on Android', async () => {
  const { android } = await showAlert();

  expect(notifee.createChannel.mock.lastCall).toMatchObject([
    { id: 'club-messages', importance: AndroidImportance.HIGH },
  ]);
  expect(android).toMatchObject({
    channelId: 'club-messages',
    pressAction: { id: 'default' },
    actions: [
      { title: 'Acknowledge', pressAction: { id: 'acknowledge', launchActivity: 'default' } },
    ],
  });
});

it('uses a category with an action that opens the app on iOS', async () => {
  const { ios } = await showAlert();

  expect(ios.categoryId).toBe('acknowledgeable');
  expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
    {
      id: 'acknowledgeable',
      actions: [{ id: 'acknowledge', title: 'Acknowledge', foreground: true }],
    },
  ]);
});

it('makes a safety alert time-sensitive, on a channel of its own', async () => {
  const notification = await showAlert({ channel: 'safety' });

  expect(notification).toMatchObject({
    android: { channelId: 'safety' },
    ios: { interruptionLevel: 'timeSensitive' },
  });
});

it("schedules an alert that passes Notifee's validation without an exact alarm", async () => {
  const alert = { id: 'stopped', channel: 'tracking', title: 'Stopped', body: 'Open the app' };

  await notifeeNotifications.scheduleAlert(alert, Date.now() + 300_000);

  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(await loadRealNotifee().createTriggerNotification(notification, trigger)).toBe('stopped');
  expect(trigger.alarmManager).toBeUndefined();
});

it.each([
  [true, 'AUTHORIZED', false],
  [false, 'AUTHORIZED', true],
  [false, 'DENIED', false],
  [false, 'NOT_DETERMINED', false],
])(
  'reports isEnabled %p for status %s and a blocked channel %p',
  async (expected, status, isBlocked) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await notifeeNotifications.isEnabled()).toBe(expected);
  },
);

it('handles the Acknowledge action that started the app on Android', async () => {
  const handleAcknowledgement = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(createEvent(null, 'acknowledge').detail);

  await registerAlertActions({ handleAcknowledgement });
  notifee.getInitialNotification.mockResolvedValue(null);

  expect(handleAcknowledgement.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['message-1']] }),
  );
});

it('shows markup in a message as text', async () => {
  const { body } = await showAlert({ body: '<b>Go' });

  expect(body).toBe(Platform.select({ ios: '<b>Go', android: '&lt;b&gt;Go' }));
});

it('requests the notification permission', async () => {
  await notifeeNotifications.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalled();
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'])('%s', (method) => {
  it.each([
    ['a press on the alert', EventType.PRESS, 'default', ['press message-1']],
    ['the Acknowledge action', EventType.ACTION_PRESS, 'acknowledge', ['acknowledge message-1']],
    ['nothing for a dismissal', EventType.DISMISSED, undefined, []],
  ])('reports %s', async (_, type, actionId, expected) => {
    const calls = [];
    registerAlertActions({
      handleAlertPress: (alertId) => calls.push(`press ${alertId}`),
      handleAcknowledgement: (alertId) => calls.push(`acknowledge ${alertId}`),
    });
    const [emitEvent] = notifee[method].mock.lastCall;

    await emitEvent(createEvent(type, actionId));

    expect(calls).toEqual(expected);
  });
});
