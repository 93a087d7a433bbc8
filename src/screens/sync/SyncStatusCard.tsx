import { DetailRow } from '@/src/components/shared/DetailRow';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { formatCount } from '@/src/domain/text/format';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useIsOnline, useSyncState } from '@/src/hooks/useSyncState';

export function SyncStatusCard({ unsentCount }: { unsentCount: number }) {
  const timeZone = useTimeZone();
  const now = useNow();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);

  return (
    <ListCard>
      {unsentCount === 0 ? (
        <ListItem
          leading={<IconCircle size="large" icon="check" tone="success" />}
          title="Everything is sent"
          subtitle="The office has all that you recorded."
        />
      ) : (
        <ListItem
          leading={<IconCircle size="large" icon="cloud-arrow-up" tone="warning" />}
          title={`${formatCount(unsentCount, 'update')} saved on this phone`}
          subtitle="They are sent in order, with their original times, as soon as there is a connection."
        />
      )}
      <DetailRow label="Connection" value={isOnline ? 'Online' : 'Offline'} />
      <DetailRow
        label="Last synced"
        value={lastSyncedAt ? formatRelativeDateTime(lastSyncedAt, now, timeZone) : 'Not yet'}
      />
    </ListCard>
  );
}
