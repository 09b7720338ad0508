import type { Timestamp } from '@fairpace/domain';

/** Each has its own Android channel. `safety` is also time-sensitive on iOS. */
export type AlertChannel = 'messages' | 'duty' | 'safety' | 'tracking';

export interface Alert {
  /** The id of what it reports. Showing the same id again replaces the alert and sounds again. */
  id: string;
  channel: AlertChannel;
  title: string;
  body: string;
  /** False for a request that needs an answer in the app. */
  canAcknowledge: boolean;
  /** Sounds again every few minutes for as long as it applies. */
  isRepeated?: boolean;
}

export interface AlertHandlers {
  /** Runs when the user presses the alert itself, which also opens the app. */
  handleAlertPress: (alertId: string) => Promise<void>;
  /** Runs when the user presses the alert's Acknowledge action, which opens the app. */
  handleAcknowledgement: (alertId: string) => Promise<void>;
}

export interface NotificationService {
  /** False without the permission, and when the user has blocked the `safety` channel. */
  isEnabled: () => Promise<boolean>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  showAlert: (alert: Alert) => Promise<void>;
  /** The system shows it `at` on the device's clock, also when the app is no longer running. */
  scheduleAlert: (alert: Alert, at: Timestamp) => Promise<void>;
  /** Removes a shown or scheduled alert. */
  cancelAlert: (alertId: string) => Promise<void>;
}
