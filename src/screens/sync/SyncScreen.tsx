import { Button } from '@/src/components/shared/Button';
import { CardList } from '@/src/components/shared/CardList';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { ActionListItem } from '@/src/components/sync/ActionListItem';
import { ScreenNoticeContext } from '@/src/context/ScreenNoticeContext';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { isUserUpdate } from '@/src/domain/sync/pendingAction';
import { formatCount } from '@/src/domain/text/format';
import { useUnsentUpdates } from '@/src/hooks/useSyncState';

import { RejectedActions } from './RejectedActions';
import { SyncStatusCard } from './SyncStatusCard';
import { SyncWarnings } from './SyncWarnings';

export function SyncScreen() {
  const { sync } = useSession();
  const showSnackbar = useSnackbar();
  const unsentUpdates = useUnsentUpdates();

  async function sendNow(): Promise<void> {
    await sync.refresh();
    showSnackbar(
      sync.store.getState().pendingActions.some(isUserUpdate)
        ? { tone: 'warning', message: 'Still can’t send. Your updates are safe on this phone.' }
        : { message: 'Nothing is waiting to send' },
    );
  }

  return (
    // This screen shows in full what the notice summarises.
    <ScreenNoticeContext value={null}>
      <Screen
        title="Sync"
        isScrollable={false}
        footer={
          <Button
            icon="arrows-rotate"
            label={unsentUpdates.length > 0 ? 'Send now' : 'Refresh'}
            onPress={sendNow}
          />
        }
      >
        <CardList
          items={unsentUpdates}
          getKey={(action) => action.id}
          renderItem={(action) => <ActionListItem action={action} />}
          header={
            <Column gap="md">
              <SyncStatusCard />
              <SyncWarnings />
              <RejectedActions />
              {unsentUpdates.length > 0 && (
                <SectionHeader
                  title="Waiting to send"
                  detail={formatCount(unsentUpdates.length, 'update')}
                />
              )}
            </Column>
          }
        />
      </Screen>
    </ScreenNoticeContext>
  );
}
