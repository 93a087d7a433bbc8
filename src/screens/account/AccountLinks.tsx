import { router } from 'expo-router';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { formatCount } from '@/src/domain/text/format';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useProfile } from '@/src/hooks/useProfile';
import { useSyncState, useUnsentUpdates } from '@/src/hooks/useSyncState';

export function AccountLinks() {
  const externalApps = useExternalApps();
  const { onCallPhone } = useProfile().organisation;
  const unsentCount = useUnsentUpdates().length;
  const rejectedCount = useSyncState((state) => state.rejectedActions.length);

  return (
    <ListCard>
      <ListItem
        leading={<IconCircle icon="clock" tone="success" />}
        title="My hours"
        subtitle="Care time, travel and mileage"
        onPress={() => router.push('/my-hours')}
      />
      <ListItem
        leading={
          <IconCircle
            icon="arrows-rotate"
            tone={unsentCount + rejectedCount > 0 ? 'warning' : 'info'}
          />
        }
        title="Sync"
        subtitle={describeSyncStatus(unsentCount, rejectedCount)}
        onPress={() => router.push('/sync')}
      />
      <ListItem
        leading={<IconCircle icon="phone" tone="teal" />}
        title="Call the on-call manager"
        subtitle={onCallPhone}
        onPress={() => externalApps.callPhone(onCallPhone)}
      />
      <ListItem
        leading={<IconCircle icon="shield-halved" tone="purple" />}
        title="How we use your data"
        subtitle="What is shared, when and with whom"
        onPress={() => router.push('/your-data')}
      />
    </ListCard>
  );
}

function describeSyncStatus(unsentCount: number, rejectedCount: number): string {
  if (unsentCount > 0) return `${formatCount(unsentCount, 'update')} waiting to send`;
  if (rejectedCount > 0) return `${formatCount(rejectedCount, 'update')} not accepted`;
  return 'Everything is sent';
}
