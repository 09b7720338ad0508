import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Platform } from 'react-native';

import type { Alert, AlertHandlers, NotificationService } from './types';

// Notifee is no longer maintained, so no other file imports it.

const CHANNEL = {
  id: 'club-messages',
  name: 'Messages from the club',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ACKNOWLEDGE_ACTION = { id: 'acknowledge', title: 'Acknowledge' };
const CATEGORY = { id: 'acknowledgeable', actions: [ACKNOWLEDGE_ACTION] };
/** The drawable that expo-location's config plugin creates from `androidForegroundServiceIcon`. */
const SMALL_ICON_NAME = 'location_foreground_service_icon';

async function showAlert({ id, title, body, canAcknowledge }: Alert): Promise<void> {
  // Both calls are idempotent, and each does nothing on the other platform.
  await notifee.createChannel(CHANNEL);
  await notifee.setNotificationCategories([CATEGORY]);

  // Android renders the text as HTML.
  const text = Platform.OS === 'android' ? escapeHtml(body) : body;
  const action = { title: ACKNOWLEDGE_ACTION.title, pressAction: { id: ACKNOWLEDGE_ACTION.id } };
  await notifee.displayNotification({
    id,
    title,
    body: text,
    android: {
      channelId: CHANNEL.id,
      smallIcon: SMALL_ICON_NAME,
      style: { type: AndroidStyle.BIGTEXT, text },
      // Without it, a press does not open the app.
      pressAction: { id: 'default' },
      actions: canAcknowledge ? [action] : [],
    },
    ios: { sound: 'default', ...(canAcknowledge && { categoryId: CATEGORY.id }) },
  });
}

export const notifeeNotifications: NotificationService = {
  requestPermission: async () => {
    await notifee.requestPermission();
  },
  showAlert,
  cancelAlert: (alertId) => notifee.cancelNotification(alertId),
};

/** Call it once, at the entry file's module scope: an action can start the app headless. */
export function registerAlertActions(handlers: AlertHandlers): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const alertId = detail.notification?.id;
    if (!alertId) return;
    if (type === EventType.PRESS) await handlers.handleAlertPress(alertId);
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === ACKNOWLEDGE_ACTION.id)
      await handlers.handleAcknowledgement(alertId);
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}
