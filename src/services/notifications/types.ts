export interface Alert {
  /** The id of the message or the suspension. */
  id: string;
  title: string;
  body: string;
  /** False for a request that needs an answer in the app. */
  canAcknowledge: boolean;
}

/** Runs when the user presses an alert's Acknowledge action. */
export type AcknowledgementHandler = (alertId: string) => Promise<void>;

export interface NotificationService {
  requestPermission: () => Promise<void>;
  showAlert: (alert: Alert) => Promise<void>;
  cancelAlert: (alertId: string) => Promise<void>;
}
