import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/src/design-system/useTheme';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a `refreshControl` that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
