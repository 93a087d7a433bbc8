import { useCallback } from 'react';

import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useSession } from '@/src/context/SessionContext';
import type { ActionRequest, PendingAction } from '@/src/domain/sync/pendingAction';

/**
 * Returns a function that stores an action on the phone for sending. If the action cannot be
 * stored, the function tells the user and returns null, and the screen must keep what was typed.
 */
export function useDispatchAction(): (request: ActionRequest) => Promise<PendingAction | null> {
  const { sync } = useSession();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (request) => {
      try {
        return await sync.dispatchAction(request);
      } catch {
        showSnackbar({
          tone: 'danger',
          message: 'Not saved: this phone’s storage is full. Free some space and try again.',
        });
        return null;
      }
    },
    [showSnackbar, sync],
  );
}
