import { sortBy } from 'es-toolkit/array/sortBy';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { parseRejectedRequest, type ActionReceipt } from '@/src/domain/sync/actionReceipt';
import { describeAction } from '@/src/domain/sync/describeAction';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import type { Visit } from '@/src/domain/visits/visit';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { buildRejectedReceiptsQuery } from '@/src/services/firestore/queries/visitRecords';

const UNREADABLE_ACTION = { title: 'An update that can’t be shown', detail: null };

/** What carers recorded for `visit` that the server did not accept. */
export function RejectedUpdates({ visit, now }: { visit: Visit; now: Date }) {
  const { database } = useSession();
  const {
    data: receipts = [],
    hasError,
    retry,
  } = useLiveQuery(buildRejectedReceiptsQuery(database, visit));

  if (hasError) {
    return (
      <InlineMessage
        tone="danger"
        message="Couldn’t check for updates that were not accepted."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (receipts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Updates not accepted" />
      <ListCard>
        {sortBy(receipts, ['createdAt']).map((receipt) => (
          <RejectedUpdateItem key={receipt.id} receipt={receipt} now={now} />
        ))}
      </ListCard>
    </>
  );
}

function RejectedUpdateItem({ receipt, now }: { receipt: ActionReceipt; now: Date }) {
  const getStaffName = useGetStaffName();
  const time = formatRelativeDateTime(receipt.createdAt, now, useTimeZone());
  const request = parseRejectedRequest(receipt);
  const { title, detail } = request ? describeAction(request) : UNREADABLE_ACTION;

  return (
    <ListItem
      leading={<IconCircle size="small" icon="xmark" tone="danger" />}
      title={title}
      subtitle={
        <Column>
          {detail !== null && <Text selectable>{detail}</Text>}
          <Text variant="meta">
            {getStaffName(receipt.staffId)} · {time}
          </Text>
          {receipt.rejectionReason !== null && (
            <Text variant="metaStrong" tone="danger">
              {REJECTION_MESSAGES[receipt.rejectionReason]}
            </Text>
          )}
        </Column>
      }
    />
  );
}
