import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Linking, Platform } from 'react-native';

import type { Alert, AlertChannel, AlertHandlers, NotificationService } from './types';

// Notifee is no longer maintained, so no other file imports it.

const CHANNELS: Record<AlertChannel, AndroidChannel> = {
  messages: { id: 'club-messages', name: 'Messages from the club' },
  duty: { id: 'duty', name: 'Alerts while on duty' },
  safety: {
    id: 'safety',
    name: 'Suspensions and calls for help',
    vibrationPattern: [300, 900, 300, 900, 300, 900],
  },
  tracking: { id: 'tracking', name: 'Tracking or duty has stopped' },
};
// Both actions open the app, because Notifee can lose a background action after a headless start.
const ANDROID_ACTION = {
  title: 'Acknowledge',
  pressAction: { id: 'acknowledge', launchActivity: 'default' },
};
const IOS_CATEGORY = {
  id: 'acknowledgeable',
  actions: [{ id: ANDROID_ACTION.pressAction.id, title: ANDROID_ACTION.title, foreground: true }],
};
/** The drawable that expo-location's config plugin creates from `androidForegroundServiceIcon`. */
const SMALL_ICON_NAME = 'location_foreground_service_icon';

async function prepareNotification(alert: Alert): Promise<Notification> {
  const { id, channel, title, body, canAcknowledge } = alert;
  // Both calls are idempotent, and each does nothing on the other platform.
  await notifee.createChannel({
    ...CHANNELS[channel],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([IOS_CATEGORY]);

  // Android renders the text as HTML.
  const escapeText = Platform.OS === 'android' ? escapeHtml : String;
  const text = escapeText(body);
  return {
    id,
    title: escapeText(title),
    body: text,
    android: {
      channelId: CHANNELS[channel].id,
      smallIcon: SMALL_ICON_NAME,
      style: { type: AndroidStyle.BIGTEXT, text },
      // Without it, a press does not open the app.
      pressAction: { id: 'default' },
      actions: canAcknowledge ? [ANDROID_ACTION] : [],
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'safety' ? 'timeSensitive' : 'active',
      ...(canAcknowledge && { categoryId: IOS_CATEGORY.id }),
    },
  };
}

async function isEnabled(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNELS.safety.id))
  );
}

export const notifeeNotifications: NotificationService = {
  isEnabled,
  requestPermission: async () => {
    await notifee.requestPermission();
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  showAlert: async (alert) => {
    await notifee.displayNotification(await prepareNotification(alert));
  },
  scheduleAlert: async (alert, timestamp) => {
    await notifee.cancelDisplayedNotification(alert.id);
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
    await notifee.createTriggerNotification(await prepareNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp,
    });
  },
  cancelAlert: (alertId) => notifee.cancelNotification(alertId),
};

/** Call it once, at the entry file's module scope: a press can start the app. */
export async function registerAlertActions(handlers: AlertHandlers): Promise<void> {
  async function handlePress({ notification, pressAction }: Event['detail']): Promise<void> {
    if (!notification?.id) return;
    if (pressAction?.id === ANDROID_ACTION.pressAction.id)
      await handlers.handleAcknowledgement(notification.id);
    else await handlers.handleAlertPress(notification.id);
  }
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  // iOS reports the press that started the app as an event. Handling one twice is harmless.
  if (Platform.OS === 'android') await handlePress((await notifee.getInitialNotification()) ?? {});
}
