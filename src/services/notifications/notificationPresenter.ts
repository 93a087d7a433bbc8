import type { StaffNotification } from '@/src/domain/notifications/notification';
import type { PushRecipient } from '@/src/platform/pushGateway';
import type { DeviceServices } from '@/src/platform/services';

import { combineSubscriptions } from '../combineSubscriptions';

export interface NotificationPresenter {
  /** Names the route on screen. A message in the conversation on screen is not announced. */
  setVisibleRoute(route: string | null): void;
  stop(): void;
}

/**
 * Registers `recipient` for push, and shows what arrives as local notifications. They are silent
 * while `isSosOngoing`, because a sound could reveal the user's SOS to someone nearby.
 */
export function startNotificationPresenter(
  services: Pick<DeviceServices, 'appLifecycle' | 'localNotifications' | 'pushGateway'>,
  recipient: PushRecipient,
  isSosOngoing: () => boolean,
): NotificationPresenter {
  const { appLifecycle, localNotifications, pushGateway } = services;
  let visibleRoute: string | null = null;

  async function showNotification({ id, kind, title, body, route }: StaffNotification) {
    const isOnScreen = route === visibleRoute && appLifecycle.getState() === 'active';
    if (kind === 'message' && isOnScreen) return;
    try {
      await localNotifications.showNotification({
        id,
        title,
        body,
        route,
        isSilent: isSosOngoing(),
      });
    } catch (error) {
      console.warn(`showNotification failed for a notification of kind ${kind}`, error);
    }
  }

  return {
    setVisibleRoute(route) {
      visibleRoute = route;
    },
    stop: combineSubscriptions(
      pushGateway.onReceive(showNotification),
      pushGateway.register(recipient),
    ),
  };
}
