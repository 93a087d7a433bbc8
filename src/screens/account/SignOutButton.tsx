import { useState } from 'react';

import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { useSession, useSessionManager } from '@/src/context/SessionContext';
import { listLocalOnlyUpdates } from '@/src/domain/sync/localOnlyUpdates';
import { useIsOnDuty } from '@/src/hooks/useDuty';
import { useVisitInProgress } from '@/src/hooks/useVisitInProgress';

import { UnsentUpdatesSheet } from './UnsentUpdatesSheet';

/** Sends what is queued, then signs out. If anything is still unsent, the user stays signed in. */
export function SignOutButton() {
  const sessionManager = useSessionManager();
  const { sync, shift } = useSession();
  const confirm = useConfirm();
  const visitInProgress = useVisitInProgress();
  const isOnDuty = useIsOnDuty();
  const [isUnsentSheetOpen, setIsUnsentSheetOpen] = useState(false);

  function getWarning(): string {
    if (shift.hasUnacknowledgedSos()) {
      return 'No one has answered your SOS yet. If you sign out, your location stops updating and you won’t see their reply.';
    }
    if (visitInProgress) {
      return 'You have a visit in progress. If you sign out it stays open, your location is not shared and SOS is unavailable.';
    }
    if (isOnDuty) {
      return 'You are on shift. If you sign out, your location is not shared and SOS is unavailable.';
    }
    return 'Client information and unfinished drafts will be removed from this phone. You will need a connection to sign in again.';
  }

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: getWarning(),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await sync.sendPendingActions();
    if (listLocalOnlyUpdates(sync.store.getState()).length > 0) setIsUnsentSheetOpen(true);
    else await sessionManager.signOut();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="arrow-right-from-bracket"
        label="Sign out"
        onPress={signOut}
      />
      {isUnsentSheetOpen && <UnsentUpdatesSheet onClose={() => setIsUnsentSheetOpen(false)} />}
    </>
  );
}
