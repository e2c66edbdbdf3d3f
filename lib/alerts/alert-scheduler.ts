export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface AlertContent {
  title: string;
  body: string;
}

export interface Alert extends AlertContent {
  id: string;
  firesAt: number;
}

export interface AlertScheduler {
  /** Replaces any pending alert with the same `id`. Returns null without permission. */
  scheduleAlert(alert: Alert): Promise<string | null>;
  cancelAlert(id: string): Promise<void>;
  cancelAllAlerts(): Promise<void>;
  listPendingAlerts(): Promise<Alert[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Shows an alert at once; it is never pending. */
  presentAlert(content: AlertContent): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (alertId: string) => void): () => void;
}
