export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

/** Local notifications, which the OS delivers even while the app is suspended or closed. */
export interface Notifications {
  /** Replaces a pending notification of the same ID. A time that has come posts at once. */
  scheduleNotification(notification: LocalNotification, timeMs: number): Promise<void>;
  /** Resolves to true if the notification was still pending. */
  cancelNotification(id: string): Promise<boolean>;
}
