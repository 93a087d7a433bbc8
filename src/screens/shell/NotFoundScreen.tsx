import { router } from 'expo-router';

import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="signs-post"
        title="This link doesn’t lead anywhere"
        message="It may be out of date or mistyped."
        action={{ label: 'Go to the home screen', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
