import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { ListCard } from '@/src/components/shared/ListCard';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { ActionListItem } from '@/src/components/sync/ActionListItem';
import { useSessionManager } from '@/src/context/SessionContext';
import { Text } from '@/src/design-system/Text';
import { listLocalOnlyUpdates } from '@/src/domain/sync/localOnlyUpdates';
import { formatCount } from '@/src/domain/text/format';
import { useSyncState } from '@/src/hooks/useSyncState';

const MAX_LISTED_UPDATES = 20;

export function UnsentUpdatesSheet({ onClose }: { onClose: () => void }) {
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  const pendingActions = useSyncState((state) => state.pendingActions);
  const rejectedActions = useSyncState((state) => state.rejectedActions);
  const updates = listLocalOnlyUpdates({ pendingActions, rejectedActions });
  const hasRejectedMessage = updates.some(({ reason }) => reason !== undefined);
  const updateCount = formatCount(updates.length, 'update');

  async function discardAndSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Discard ${updateCount}?`,
      message: 'The office will never receive them, and this can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  }

  if (updates.length === 0) {
    return (
      <ModalSheet
        title="Everything is sent"
        subtitle="It is now safe to sign out."
        onClose={onClose}
      >
        <Button label="Sign out" onPress={() => sessionManager.signOut()} />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet
      title={`${updateCount} not sent yet`}
      subtitle={
        hasRejectedMessage
          ? 'Stay signed in, and nothing is lost. You can send a message again from its conversation.'
          : 'Stay signed in until you have a connection, and nothing is lost.'
      }
      onClose={onClose}
      footer={
        <>
          <Button label="Stay signed in" onPress={onClose} />
          <Button variant="dangerText" label="Discard and sign out" onPress={discardAndSignOut} />
        </>
      }
    >
      <ListCard>
        {updates.slice(0, MAX_LISTED_UPDATES).map(({ action, reason }) => (
          <ActionListItem key={action.id} action={action} reason={reason} />
        ))}
      </ListCard>
      {updates.length > MAX_LISTED_UPDATES && (
        <Text variant="meta">
          The Sync screen lists the other {updates.length - MAX_LISTED_UPDATES}.
        </Text>
      )}
    </ModalSheet>
  );
}
