import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { radius, spacing } from '@/src/design-system/tokens';

import { useBottomInsets } from './useBottomInsets';

/** A fixed panel whose rounded top overlaps the map or gradient above it. */
export function BottomPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { safeAreaInset } = useBottomInsets();
  return (
    <View style={[styles.panel, { paddingBottom: spacing.md + safeAreaInset }]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
