import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../combineSubscriptions';
import type { SessionManager } from '../session/sessionManager';
import type { AppLock } from './appLock';

/**
 * Drives `appLock`, hides the app in the app switcher, and deletes exported and picked files now
 * and at each sign-out. Call when the root component mounts.
 */
export function startDeviceProtection(
  { display, files }: Pick<DeviceServices, 'display' | 'files'>,
  sessionStore: SessionManager['store'],
  appLock: AppLock,
): Unsubscribe {
  function deleteTemporaryFiles(): void {
    // The error is not logged, because it can quote a file name that contains a person's name.
    files.deleteTemporaryFiles().catch(() => console.warn('files.deleteTemporaryFiles failed'));
  }

  display.hideInAppSwitcher().catch((error: unknown) => {
    console.warn('display.hideInAppSwitcher failed', error);
  });
  deleteTemporaryFiles();

  return combineSubscriptions(
    appLock.watchLifecycle(),
    sessionStore.subscribe((state) => {
      if (state.status === 'signingIn') void appLock.prepareForSignIn();
      if (state.status === 'signedOut') deleteTemporaryFiles();
    }),
  );
}
