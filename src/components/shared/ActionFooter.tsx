import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { spacing } from '@/src/design-system/tokens';

import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { useBottomInsets } from './useBottomInsets';

/** The bar at the bottom of a screen. `Screen` wraps its `footer` in one. */
export function ActionFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { safeAreaInset } = useBottomInsets();
  return (
    <View style={[styles.footer, { paddingBottom: spacing.md + safeAreaInset }]}>
      <IsPinnedContext value>{children}</IsPinnedContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
