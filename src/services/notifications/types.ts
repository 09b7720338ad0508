export interface Alert {
  /** The id of the message or the suspension. */
  id: string;
  title: string;
  body: string;
  /** False for a request that needs an answer in the app. */
  canAcknowledge: boolean;
}

export interface AlertHandlers {
  /** Runs when the user presses the alert itself, which also opens the app. */
  handleAlertPress: (alertId: string) => Promise<void>;
  /** Runs when the user presses the alert's Acknowledge action. */
  handleAcknowledgement: (alertId: string) => Promise<void>;
}

export interface NotificationService {
  requestPermission: () => Promise<void>;
  showAlert: (alert: Alert) => Promise<void>;
  cancelAlert: (alertId: string) => Promise<void>;
}
