import { router } from 'expo-router';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';

import { RetentionPeriods } from './RetentionPeriods';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <SectionHeader title="Answer a request" />
      <ListCard>
        <ListItem
          leading={<IconCircle icon="house-user" tone="purple" />}
          title="Export a client’s data"
          subtitle="Care records, visits and charges"
          onPress={() => router.push('/privacy/clients')}
        />
        <ListItem
          leading={<IconCircle icon="user-nurse" tone="teal" />}
          title="Export a staff member’s data"
          subtitle="Work, pay, messages and locations"
          onPress={() => router.push('/privacy/staff')}
        />
        <ListItem
          leading={<IconCircle icon="eraser" tone="danger" />}
          title="Erase a client"
          subtitle="Remove an archived client for good"
          onPress={() => router.push('/privacy/erase')}
        />
      </ListCard>
      <ListCard>
        <ListItem
          leading={<IconCircle icon="list" tone="neutral" />}
          title="Past exports and erasures"
          subtitle="Who made each one, and when"
          onPress={() => router.push('/audit-log?category=privacy')}
        />
        <ListItem
          leading={<IconCircle icon="shield-halved" />}
          title="How we use your data"
          subtitle="What your staff are told"
          onPress={() => router.push('/your-data')}
        />
      </ListCard>
      <RetentionPeriods />
    </Screen>
  );
}
