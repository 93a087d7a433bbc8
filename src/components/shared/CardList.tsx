import { FlashList } from '@shopify/flash-list';
import { use, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { radius, spacing } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';

import { Divider } from './Divider';
import { ScrollPaddingContext } from './ScrollPaddingContext';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown while `items` is empty: an `EmptyState`, an `ErrorState` or a `ListSkeleton`. */
  emptyState?: ReactNode;
  isLoadingMore?: boolean;
  onEndReached?: () => void;
  onRefresh?: RefreshHandler;
}

/** A virtualised list drawn as one `ListCard`, for a `Screen` with `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  isLoadingMore = false,
  onEndReached,
  onRefresh,
}: CardListProps<Item>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = use(ScrollPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const lastIndex = items.length - 1;

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === lastIndex && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<>{emptyState}</>}
        ListFooterComponent={
          <View style={styles.footer}>
            {isLoadingMore && (
              <ActivityIndicator aria-label="Loading more" color={colors.primary} />
            )}
            {footer}
          </View>
        }
        onEndReached={onEndReached}
        refreshControl={refreshControl}
        // The default keeps the first visible row in position, which hides rows inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin moves the scroll indicator to the edge of the screen.
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
