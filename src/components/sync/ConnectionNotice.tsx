import { router } from 'expo-router';

import { formatCount } from '@/src/domain/text/format';
import { useAlertDeliveries } from '@/src/hooks/useAlertDeliveries';
import { useIsOnline, useSyncState, useUnsentUpdates } from '@/src/hooks/useSyncState';

import { InlineMessage } from '../shared/InlineMessage';
import { VIEW_SYNC_ACTION } from './viewSyncAction';

/** Reports a lost connection. An unsent alert is named instead of being counted as an update. */
export function ConnectionNotice() {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentUpdates().length;
  const isDelayed = useSyncState((state) =>
    state.pendingActions.some(({ attempts }) => attempts > 0),
  );
  const queuedAlerts = useAlertDeliveries()
    .filter(({ status }) => status === 'queued')
    .map(({ alert }) => alert);
  const queuedAlert = queuedAlerts.find(({ category }) => category === 'sos') ?? queuedAlerts[0];
  if (isOnline && !(isDelayed && unsentCount > 0)) return null;

  const status = isOnline ? 'Sending' : 'Offline';
  if (queuedAlert) {
    return (
      <InlineMessage
        tone="danger"
        message={`${status} · your ${queuedAlert.category === 'sos' ? 'SOS' : 'alert'} hasn’t arrived yet`}
        action={{ label: 'View', onPress: () => router.push(`/my-alerts/${queuedAlert.id}`) }}
      />
    );
  }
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
    <InlineMessage tone="warning" icon="cloud" message="Offline · showing saved information" />
  );
}
