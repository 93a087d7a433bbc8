import { useState } from 'react';

import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useAppLock } from '@/src/context/LockContext';
import { useSession, useSessionManager } from '@/src/context/SessionContext';
import { listLocalOnlyUpdates } from '@/src/domain/sync/localOnlyUpdates';
import { formatCount } from '@/src/domain/text/format';
import type { Session } from '@/src/services/session/session';

/** Anyone who holds the phone can press this, so it never discards an update or stops tracking. */
export function LockedSignOutButton() {
  const appLock = useAppLock();
  const sessionManager = useSessionManager();
  const session = useSession();
  const confirm = useConfirm();
  const [refusal, setRefusal] = useState<string | null>(null);

  async function signOut(): Promise<void> {
    setRefusal(null);
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'Client information and unfinished drafts will be removed from this phone. You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await session.sync.sendPendingActions();
    const reason = findSignOutRefusal(session);
    if (reason) {
      setRefusal(reason);
      return;
    }
    try {
      await appLock.requireUnlockAfterSignIn();
      await sessionManager.signOut();
    } catch {
      setRefusal('This phone’s storage isn’t working. Unlock to sign out.');
    }
  }

  return (
    <>
      {refusal !== null && <InlineMessage tone="warning" message={refusal} />}
      <Button variant="text" label="Sign out" onPress={signOut} />
    </>
  );
}

function findSignOutRefusal({ shift, sync }: Session): string | null {
  if (shift.refreshDuty() !== null) {
    return 'You are on shift, and signing out would stop sharing your location. Unlock to sign out.';
  }
  const updates = listLocalOnlyUpdates(sync.store.getState());
  if (updates.length === 0) return null;

  const advice = updates.some(({ reason }) => reason !== undefined)
    ? 'Unlock to sign out.'
    : 'Try again with a connection, or unlock to sign out.';
  return `${formatCount(updates.length, 'update')} not sent yet. ${advice}`;
}
