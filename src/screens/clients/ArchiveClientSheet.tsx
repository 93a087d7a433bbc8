import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import type { Client } from '@/src/domain/clients/client';
import { SET_CLIENT_ARCHIVED } from '@/src/domain/clients/clientCallables';
import { formatCount } from '@/src/domain/text/format';
import { useCallable } from '@/src/hooks/useCallable';

import { ConsequenceItem } from '../admin/ConsequenceItem';
import { RemovalSheet } from '../admin/RemovalSheet';

export function ArchiveClientSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SET_CLIENT_ARCHIVED);

  async function archiveClient(): Promise<void> {
    const result = await sendRequest({ clientId: client.id, archived: true });
    if (!result.isSuccess) return;
    showSnackbar({ message: 'Client archived' });
    onClose();
  }

  return (
    <RemovalSheet
      title={`Archive ${client.name}?`}
      owner={{ field: 'clientId', id: client.id }}
      action={{ label: 'Archive', onPress: archiveClient }}
      failure={failure}
      onClose={onClose}
    >
      {({ upcomingCount, inProgressCount }) => (
        <>
          {inProgressCount > 0 && (
            <InlineMessage
              tone="warning"
              message="A carer is with them now, and can still finish that visit."
            />
          )}
          {upcomingCount > 0 ? (
            <ConsequenceItem
              icon="calendar-xmark"
              tone="danger"
              title={`${formatCount(upcomingCount, 'future visit')} will be cancelled`}
              subtitle="Recurring visits end and carers are told. Restoring the client won’t bring the visits back."
            />
          ) : (
            <ConsequenceItem
              icon="calendar-check"
              tone="success"
              title="No future visits to cancel"
              subtitle="Any paused or recurring visits end too."
            />
          )}
          <ConsequenceItem
            icon="box-archive"
            tone="neutral"
            title="Their records are kept"
            subtitle="Past visits, logs and the care plan stay in the Archived list."
          />
        </>
      )}
    </RemovalSheet>
  );
}
