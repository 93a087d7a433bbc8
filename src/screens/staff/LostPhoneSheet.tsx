import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useSession } from '@/src/context/SessionContext';
import type { Staff } from '@/src/domain/staff/staff';
import { REVOKE_STAFF_SESSIONS } from '@/src/domain/staff/staffCallables';
import { useCallable } from '@/src/hooks/useCallable';

import { ConsequenceItem } from '../admin/ConsequenceItem';

export function LostPhoneSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const isOwnAccount = useSession().staffId === staff.id;
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(REVOKE_STAFF_SESSIONS);

  async function revokeSessions(): Promise<void> {
    const result = await sendRequest({ staffId: staff.id });
    if (!result.isSuccess) return;
    showSnackbar({ message: 'Signed out on every phone' });
    onClose();
  }

  return (
    <ModalSheet
      title="Sign out a lost phone?"
      subtitle={staff.displayName}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            variant="danger"
            label="Sign out every phone"
            failure={failure}
            offlineMessage="This needs a connection."
            onPress={revokeSessions}
          />
          <Button variant="text" label="Go back" onPress={onClose} />
        </>
      }
    >
      {isOwnAccount && (
        <InlineMessage tone="warning" message="This phone will be signed out too." />
      )}
      <ConsequenceItem
        icon="right-from-bracket"
        tone="danger"
        title="Access stops straight away"
        subtitle="Client records are wiped from the lost phone when it next connects."
      />
      <ConsequenceItem
        icon="key"
        tone="warning"
        title="Change the Google password too"
        subtitle="Otherwise someone who can unlock the phone could sign in again."
      />
      <ConsequenceItem
        icon="calendar-check"
        tone="success"
        title="Visits don’t change"
        subtitle="Signing in on a new phone brings them back."
      />
    </ModalSheet>
  );
}
