import { compact } from 'es-toolkit/array/compact';

import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { describeAction } from '@/src/domain/sync/describeAction';
import { getActionVisitId, type PendingAction } from '@/src/domain/sync/pendingAction';
import { REJECTION_MESSAGES, type RejectionReason } from '@/src/domain/sync/rejection';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';

import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';

interface ActionListItemProps {
  action: PendingAction;
  /** Set if the server rejected `action`. */
  reason?: RejectionReason;
}

/** An unsent or rejected action, with its client, time and typed text. */
export function ActionListItem({ action, reason }: ActionListItemProps) {
  const visit = useRecord('visits', getActionVisitId(action));
  const client = useRecord('clients', visit?.clientId);
  const time = formatRelativeDateTime(action.createdAt, useNow(60_000), useTimeZone());
  const { title, detail } = describeAction(action);

  return (
    <ListItem
      leading={
        <IconCircle
          size="small"
          icon={reason ? 'xmark' : 'clock'}
          tone={reason ? 'danger' : 'warning'}
        />
      }
      title={title}
      subtitle={
        <Column>
          {reason && (
            <Text variant="metaStrong" tone="danger">
              {REJECTION_MESSAGES[reason]}
            </Text>
          )}
          <Text variant="meta">{compact([client?.name, time]).join(' · ')}</Text>
          {detail !== null && (
            <Text variant="meta" color="text" selectable>
              {detail}
            </Text>
          )}
        </Column>
      }
    />
  );
}
