import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollPaddingContext } from '@/src/components/shared/ScrollPaddingContext';
import { ListSkeleton } from '@/src/components/shared/Skeleton';
import { spacing } from '@/src/design-system/tokens';
import type { Alert } from '@/src/domain/alerts/alert';

import { AlertCard } from './AlertCard';

interface AlertListProps {
  alerts: readonly Alert[];
  now: Date;
  emptyState: ReactElement;
  isLoadingMore: boolean;
  onEndReached: () => void;
  onResolve: (alert: Alert) => void;
}

export function AlertList({
  alerts,
  now,
  emptyState,
  isLoadingMore,
  onEndReached,
  onResolve,
}: AlertListProps) {
  const paddingBottom = use(ScrollPaddingContext);
  return (
    <View style={styles.container}>
      <FlashList
        data={alerts}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item: alert }) => (
          // The key stops a recycled row from showing another alert's request as pending.
          <View key={alert.id} style={styles.row}>
            <AlertCard alert={alert} now={now} onResolve={() => onResolve(alert)} />
          </View>
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={1} /> : null}
        onEndReached={onEndReached}
        // The default would keep a new alert out of view, above the first visible one.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  row: { paddingBottom: spacing.md },
});
