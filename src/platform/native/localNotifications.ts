import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, LocalNotifications } from '../localNotifications';

/** On Android the channel, not the notification, decides the sound and the vibration. */
const ANDROID_CHANNELS = {
  alerts: {
    name: 'Alerts, messages and reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  silent: {
    name: 'Updates during your SOS',
    importance: Notifications.AndroidImportance.LOW,
    enableVibrate: false,
  },
};
type ChannelId = keyof typeof ANDROID_CHANNELS;

/** iOS truncates a trigger's date to whole seconds, so a date sooner than this can be in the past. */
const MIN_SCHEDULE_DELAY_MS = 2_000;

function createTrigger(
  channelId: ChannelId,
  showAt?: Date,
): Notifications.NotificationTriggerInput {
  // A past date throws on iOS and never fires on Android.
  if (!showAt || showAt.getTime() - Date.now() < MIN_SCHEDULE_DELAY_MS) return { channelId };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt, channelId };
}

/** Idempotent. Android 13 and later show the permission prompt only after a channel exists. */
async function createAndroidChannel(channelId: ChannelId): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, ANDROID_CHANNELS[channelId]);
}

async function submitNotification(
  { id, title, body, route, isSilent = false }: LocalNotification,
  showAt?: Date,
): Promise<void> {
  const channelId = isSilent ? 'silent' : 'alerts';
  await createAndroidChannel(channelId);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !isSilent, data: { route } },
    trigger: createTrigger(channelId, showAt),
  });
}

export function createNativeLocalNotifications(): LocalNotifications {
  // Without a handler, a notification is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
      // On Android `granted` is only the runtime permission; `status` also reflects the app's switch.
      if (granted) return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
      // Android reports the status `denied` before the first prompt, so `canAskAgain` decides.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createAndroidChannel('alerts');
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    showNotification: (notification) => submitNotification(notification),

    scheduleNotification: (notification, showAt) => submitNotification(notification, showAt),

    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap again.
        Notifications.clearLastNotificationResponse();
        const route = response.notification.request.content.data?.route;
        if (typeof route === 'string') listener(route);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
