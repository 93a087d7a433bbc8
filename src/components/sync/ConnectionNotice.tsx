import { formatCount } from '@/src/domain/text/format';
import { useQueuedAlert } from '@/src/hooks/useAlertDeliveries';
import { useIsManager } from '@/src/hooks/useProfile';
import { useIsOnline, useSyncState, useUnsentUpdates } from '@/src/hooks/useSyncState';

import { InlineMessage } from '../shared/InlineMessage';
import { QueuedAlertNotice } from './QueuedAlertNotice';
import { VIEW_SYNC_ACTION } from './viewSyncAction';

/** Reports a lost connection. An unsent alert is named instead of being counted as an update. */
export function ConnectionNotice() {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentUpdates().length;
  const isDelayed = useSyncState((state) =>
    state.pendingActions.some(({ attempts }) => attempts > 0),
  );
  const queuedAlert = useQueuedAlert();
  const isManager = useIsManager();
  if (isOnline && !(isDelayed && unsentCount > 0)) return null;
  if (queuedAlert) return <QueuedAlertNotice alert={queuedAlert} />;

  const status = isOnline ? 'Sending' : 'Offline';
  if (unsentCount > 0) {
    return (
      <InlineMessage
        tone="warning"
        icon="cloud"
        message={`${status} · ${formatCount(unsentCount, 'update')} saved on this phone`}
        action={VIEW_SYNC_ACTION}
      />
    );
  }
  return (
    <InlineMessage
      tone="warning"
      icon="cloud"
      message={
        isManager ? 'Offline · alerts can’t reach you' : 'Offline · you can still record care'
      }
    />
  );
}
