import { ScrollView, StyleSheet } from 'react-native';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Skeleton } from '@/src/components/shared/Skeleton';
import { Column, Row } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';
import { useSyncState } from '@/src/hooks/useSyncState';

interface EmptyThreadProps {
  conversationId: string;
  audience: string;
}

/** Fills a thread that has no cached messages, either because it is new or because they are loading. */
export function EmptyThread({ conversationId, audience }: EmptyThreadProps) {
  const isNewConversation = useSyncState(
    ({ lastSyncedAt, records }) =>
      lastSyncedAt !== null && !(conversationId in records.conversations),
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isNewConversation ? (
        <EmptyState icon="comments" title="Write the first message" message={audience} />
      ) : (
        <QueryPlaceholder queries={[]} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollView>
  );
}

function ThreadSkeleton() {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      flex={1}
      gap="md"
      justify="flex-end"
    >
      <Skeleton width="70%" height={66} />
      <Row justify="flex-end">
        <Skeleton width="55%" height={44} />
      </Row>
      <Skeleton width="45%" height={44} />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.md } });
