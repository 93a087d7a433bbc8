import { router } from 'expo-router';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { getDirectConversationId } from '@/src/domain/messages/conversation';
import { formatInvitation, getAccountStatus } from '@/src/domain/staff/invitation';
import type { Staff } from '@/src/domain/staff/staff';
import { SET_STAFF_ACTIVE } from '@/src/domain/staff/staffCallables';
import { getFirstName } from '@/src/domain/text/format';
import { useCallable } from '@/src/hooks/useCallable';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useProfile } from '@/src/hooks/useProfile';

/** The primary action for `staff`, which depends on their account status. */
export function StaffFooter({ staff }: { staff: Staff }) {
  const externalApps = useExternalApps();
  const { staff: manager, organisation } = useProfile();
  const status = getAccountStatus(staff);

  if (status === 'deactivated') return <RestoreStaffButton staff={staff} />;
  if (status === 'invited') {
    const invitation = formatInvitation(staff, organisation.name);
    return (
      <Button
        icon="arrow-up-from-bracket"
        label="Share invitation"
        onPress={() => externalApps.shareText(invitation)}
      />
    );
  }
  if (staff.id === manager.id) {
    return (
      <Button
        icon="pen"
        label="Edit my details"
        onPress={() => router.push(`/staff/${staff.id}/edit`)}
      />
    );
  }

  const conversationId = getDirectConversationId(manager.id, staff.id);
  return (
    <Button
      icon="comment"
      label="Send a message"
      onPress={() => router.push(`/conversations/${conversationId}`)}
    />
  );
}

function RestoreStaffButton({ staff }: { staff: Staff }) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SET_STAFF_ACTIVE);

  async function restoreStaff(): Promise<void> {
    const result = await sendRequest({ staffId: staff.id, active: true });
    if (result.isSuccess)
      showSnackbar({ message: `${getFirstName(staff.displayName)} can sign in again` });
  }

  return (
    <SubmitButton
      icon="rotate-left"
      label="Restore account"
      failure={failure}
      offlineMessage="Restoring needs a connection."
      onPress={restoreStaff}
    />
  );
}
