import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { describeAction } from '@/src/domain/sync/describeAction';
import type { PendingAction } from '@/src/domain/sync/pendingAction';
import { REJECTION_MESSAGES, type RejectionReason } from '@/src/domain/sync/rejection';

import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';
import { useActionSubject } from './useActionSubject';

interface ActionListItemProps {
  action: PendingAction;
  /** Set if the server rejected `action`. */
  reason?: RejectionReason;
}

/** An unsent or rejected action, with its client, time and typed text. */
export function ActionListItem({ action, reason }: ActionListItemProps) {
  const subject = useActionSubject(action);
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
          <Text variant="meta">{subject}</Text>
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
