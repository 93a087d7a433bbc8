import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { ActionListItem } from '@/src/components/sync/ActionListItem';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { isVisitAction } from '@/src/domain/sync/pendingAction';
import { formatCount } from '@/src/domain/text/format';
import { useSyncState } from '@/src/hooks/useSyncState';

export function RejectedActions() {
  const { sync } = useSession();
  const confirm = useConfirm();
  const rejectedActions = useSyncState((state) => state.rejectedActions);
  if (rejectedActions.length === 0) return null;

  const actions = rejectedActions.map(({ action }) => action);
  const actionIds = actions.map(({ id }) => id);
  const hasCareRecord = actions.some(
    (action) => isVisitAction(action) || action.kind === 'recordLog',
  );
  const messageCount = actions.filter(({ kind }) => kind === 'sendMessage').length;

  function confirmDiscardMessages(): Promise<boolean> {
    return confirm({
      title: `Discard ${formatCount(messageCount, 'unsent message')}?`,
      message: 'This phone has the only copy, and this can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  async function dismissActions(): Promise<void> {
    if (messageCount > 0 && !(await confirmDiscardMessages())) return;
    await sync.dismissRejectedActions(actionIds);
  }

  return (
    <>
      <Column>
        <SectionHeader
          title="Not accepted"
          action={{ label: 'Dismiss', onPress: dismissActions }}
        />
        {hasCareRecord && (
          <Text variant="meta">The office has a copy of the care that you recorded.</Text>
        )}
        {messageCount > 0 && (
          <Text variant="meta">You can send a message again from its conversation.</Text>
        )}
      </Column>
      <ListCard>
        {rejectedActions.map(({ action, reason }) => (
          <ActionListItem key={action.id} action={action} reason={reason} />
        ))}
      </ListCard>
    </>
  );
}
