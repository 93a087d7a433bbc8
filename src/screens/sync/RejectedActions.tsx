import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { ActionListItem } from '@/src/components/sync/ActionListItem';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { useSyncState } from '@/src/hooks/useSyncState';

export function RejectedActions() {
  const { sync } = useSession();
  const rejectedActions = useSyncState((state) => state.rejectedActions);
  if (rejectedActions.length === 0) return null;

  const actionIds = rejectedActions.map(({ action }) => action.id);
  return (
    <>
      <Column>
        <SectionHeader
          title="Not accepted"
          action={{ label: 'Dismiss', onPress: () => sync.dismissRejectedActions(actionIds) }}
        />
        <Text variant="meta">
          The office has a copy of every care record here. You can send a message again from its
          conversation.
        </Text>
      </Column>
      <ListCard>
        {rejectedActions.map(({ action, reason }) => (
          <ActionListItem key={action.id} action={action} reason={reason} />
        ))}
      </ListCard>
    </>
  );
}
