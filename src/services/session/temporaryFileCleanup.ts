import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SessionManager } from './sessionManager';

/** Deletes exported and picked files now and at each sign-out. */
export function startTemporaryFileCleanup(
  { files }: Pick<DeviceServices, 'files'>,
  sessionStore: SessionManager['store'],
): Unsubscribe {
  function deleteTemporaryFiles(): void {
    // The error is not logged, because it can quote a file name that contains a person's name.
    files.deleteTemporaryFiles().catch(() => console.warn('files.deleteTemporaryFiles failed'));
  }

  deleteTemporaryFiles();
  return sessionStore.subscribe((state) => {
    if (state.status === 'signedOut') deleteTemporaryFiles();
  });
}
