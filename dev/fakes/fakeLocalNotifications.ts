import type { Clock } from '@/src/platform/clock';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '@/src/platform/localNotifications';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { createEmitter } from './emitter';

interface ScheduledNotification extends LocalNotification {
  showAt: Date;
}

export interface FakeLocalNotifications extends LocalNotifications {
  setPermission(permission: NotificationPermission): void;
  /** Sets the user's answer to the prompt, which shows only while permission is `undetermined`. */
  setPromptResult(permission: NotificationPermission): void;
  /** Returns the contents of the notification centre, oldest first. */
  getShownNotifications(): LocalNotification[];
  getScheduledNotifications(): ScheduledNotification[];
  /** Shows the scheduled notifications whose `showAt` the clock has reached. */
  showDueNotifications(): void;
  /** Taps the shown notification `id`. */
  openNotification(id: string): void;
  onShow(listener: (notification: LocalNotification) => void): Unsubscribe;
}

/** Starts with permission granted. Without permission, notifications are discarded. */
export function createFakeLocalNotifications(clock: Clock): FakeLocalNotifications {
  const shownById = new Map<string, LocalNotification>();
  const scheduledById = new Map<string, ScheduledNotification>();
  const showEvents = createEmitter<LocalNotification>();
  const openEvents = createEmitter<string>();
  let currentPermission: NotificationPermission = 'granted';
  let promptResult: NotificationPermission = 'granted';

  function showIfPermitted(notification: LocalNotification): void {
    scheduledById.delete(notification.id);
    if (currentPermission !== 'granted') return;
    shownById.set(notification.id, notification);
    showEvents.emit(notification);
  }

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    },
    async showNotification(notification) {
      showIfPermitted(notification);
    },
    async scheduleNotification(notification, showAt) {
      scheduledById.set(notification.id, { ...notification, showAt });
    },
    async cancelNotification(id) {
      scheduledById.delete(id);
      shownById.delete(id);
    },
    onOpen: openEvents.subscribe,
    setPermission(permission) {
      currentPermission = permission;
    },
    setPromptResult(permission) {
      promptResult = permission;
    },
    getShownNotifications: () => [...shownById.values()],
    getScheduledNotifications: () => [...scheduledById.values()],
    showDueNotifications() {
      for (const { showAt, ...notification } of [...scheduledById.values()]) {
        if (showAt <= clock.getNow()) showIfPermitted(notification);
      }
    },
    openNotification(id) {
      const notification = shownById.get(id);
      if (!notification) throw new Error(`No notification with id ${id} is shown`);
      shownById.delete(id);
      openEvents.emit(notification.route);
    },
    onShow: showEvents.subscribe,
  };
}
