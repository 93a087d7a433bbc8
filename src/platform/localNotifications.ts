import type { Unsubscribe } from './unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification with the same `id` is replaced. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

/** The device's notification centre. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, showAt: Date): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Calls `listener` with the route of each tapped notification, including one that launched the app. */
  onOpen(listener: (route: string) => void): Unsubscribe;
}
