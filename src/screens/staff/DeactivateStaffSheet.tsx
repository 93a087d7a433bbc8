import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useSession } from '@/src/context/SessionContext';
import type { Staff } from '@/src/domain/staff/staff';
import { SET_STAFF_ACTIVE } from '@/src/domain/staff/staffCallables';
import { formatCount } from '@/src/domain/text/format';
import { useCallable } from '@/src/hooks/useCallable';

import { ConsequenceItem } from '../admin/ConsequenceItem';
import { RemovalSheet } from '../admin/RemovalSheet';

export function DeactivateStaffSheet({ staff, onClose }: { staff: Staff; onClose: () => void }) {
  const isOwnAccount = useSession().staffId === staff.id;
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SET_STAFF_ACTIVE);

  async function deactivateStaff(): Promise<void> {
    const result = await sendRequest({ staffId: staff.id, active: false });
    if (!result.isSuccess) return;
    showSnackbar({ message: 'Account deactivated' });
    onClose();
  }

  return (
    <RemovalSheet
      title={`Deactivate ${isOwnAccount ? 'your own account' : staff.displayName}?`}
      owner={{ field: 'carerId', id: staff.id }}
      action={{ label: 'Deactivate', onPress: deactivateStaff }}
      failure={failure}
      onClose={onClose}
    >
      {({ upcomingCount, inProgressCount }) => (
        <>
          {inProgressCount > 0 && (
            <InlineMessage
              tone="warning"
              message="A visit is in progress. SOS will stop working on the phone, and a manager will have to close the visit."
            />
          )}
          {upcomingCount > 0 ? (
            <ConsequenceItem
              icon="calendar-xmark"
              tone="danger"
              title={`${formatCount(upcomingCount, 'future visit')} will need a carer`}
              subtitle="Visits stay on the rota as unassigned, recurring ones included."
            />
          ) : (
            <ConsequenceItem
              icon="calendar-check"
              tone="success"
              title="No future visits to cover"
            />
          )}
          <ConsequenceItem
            icon="right-from-bracket"
            tone="warning"
            title="Signed out straight away"
            subtitle="Client records are wiped from the phone as soon as it has a connection."
          />
          <ConsequenceItem
            icon="box-archive"
            tone="neutral"
            title="Past visits and pay are kept"
            subtitle="The account can be restored at any time."
          />
        </>
      )}
    </RemovalSheet>
  );
}
