import { DetailRow } from '@/src/components/shared/DetailRow';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { useSyncSummary } from '@/src/components/sync/useSyncSummary';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useIsOnline, useSyncState } from '@/src/hooks/useSyncState';

export function SyncStatusCard() {
  const { icon, tone, title, detail } = useSyncSummary();
  const timeZone = useTimeZone();
  const now = useNow();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);

  return (
    <ListCard>
      <ListItem
        leading={<IconCircle size="large" icon={icon} tone={tone} />}
        title={title}
        subtitle={detail}
      />
      <DetailRow label="Connection" value={isOnline ? 'Online' : 'Offline'} />
      <DetailRow
        label="Last synced"
        value={lastSyncedAt ? formatRelativeDateTime(lastSyncedAt, now, timeZone) : 'Not yet'}
      />
    </ListCard>
  );
}
