import type { Unsubscribe } from './unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification with the same `id` is replaced. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  /** Suppresses the sound and the vibration. */
  isSilent?: boolean;
}

/** The device's notification centre. */
export interface LocalNotifications {
  /** Returns `undetermined` while `requestPermission` can still show the system prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Shows the notification at once if `showAt` has passed. Android can deliver it minutes late. */
  scheduleNotification(notification: LocalNotification, showAt: Date): Promise<void>;
  /** Removes the notification, whether it is scheduled or already shown. */
  cancelNotification(id: string): Promise<void>;
  /** Calls `listener` with the route of each tapped notification, including one that launched the app. */
  onOpen(listener: (route: string) => void): Unsubscribe;
}
