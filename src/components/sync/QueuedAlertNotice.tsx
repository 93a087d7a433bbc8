import { router } from 'expo-router';

import type { Alert } from '@/src/domain/alerts/alert';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { InlineMessage } from '../shared/InlineMessage';

export function QueuedAlertNotice({ alert }: { alert: Alert }) {
  const status = useIsOnline() ? 'Sending' : 'Offline';
  return (
    <InlineMessage
      tone="danger"
      message={`${status} · your ${alert.category === 'sos' ? 'SOS' : 'alert'} hasn’t arrived yet`}
      action={{ label: 'View', onPress: () => router.push(`/my-alerts/${alert.id}`) }}
    />
  );
}
