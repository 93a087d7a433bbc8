import { router } from 'expo-router';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { useSyncSummary } from '@/src/components/sync/useSyncSummary';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useProfile } from '@/src/hooks/useProfile';

export function AccountLinks() {
  const externalApps = useExternalApps();
  const { onCallPhone } = useProfile().organisation;
  const syncSummary = useSyncSummary();

  return (
    <ListCard>
      <ListItem
        leading={<IconCircle icon="clock" tone="info" />}
        title="My hours"
        subtitle="Care time, travel and mileage"
        onPress={() => router.push('/my-hours')}
      />
      <ListItem
        leading={<IconCircle icon="arrows-rotate" tone={syncSummary.tone} />}
        title="Sync"
        subtitle={syncSummary.title}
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
