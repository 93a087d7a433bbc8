import { router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { VISIT_CANCELLED_MESSAGE } from '@/src/domain/visits/visitStatus';
import { useRecord } from '@/src/hooks/useRecords';
import { useSyncState } from '@/src/hooks/useSyncState';

import { QueryPlaceholder } from '../data/QueryPlaceholder';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';

/** Explains why `useVisitWithClient` returned null. */
export function VisitUnavailableScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visit = useRecord('visits', visitId);
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const isCancelled = visit?.status === 'cancelled';
  const isLoading = !hasSynced || (visit !== undefined && !isCancelled);

  return (
    <Screen title={title}>
      {children}
      {isLoading ? (
        <QueryPlaceholder queries={[]} />
      ) : (
        <EmptyState
          icon="calendar-xmark"
          tone="neutral"
          title={isCancelled ? VISIT_CANCELLED_MESSAGE : 'This visit is not on your rota'}
          message="You can see only the clients you are visiting. Ask your manager if this looks wrong."
          action={{ label: 'See today’s visits', onPress: () => router.dismissTo('/today') }}
        />
      )}
    </Screen>
  );
}
