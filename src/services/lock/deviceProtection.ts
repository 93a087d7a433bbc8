import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../combineSubscriptions';
import type { SessionManager } from '../session/sessionManager';
import type { AppLock } from './appLock';

/** Drives `appLock` and hides the app in the app switcher. Call when the root component mounts. */
export function startDeviceProtection(
  { display }: Pick<DeviceServices, 'display'>,
  sessionStore: SessionManager['store'],
  appLock: AppLock,
): Unsubscribe {
  display.hideInAppSwitcher().catch((error: unknown) => {
    console.warn('display.hideInAppSwitcher failed', error);
  });

  return combineSubscriptions(
    appLock.watchLifecycle(),
    sessionStore.subscribe((state) => {
      if (state.status === 'signingIn') void appLock.prepareForSignIn();
    }),
  );
}
