import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';

/** Lays buttons out side by side, or stacked at full width with large text. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return <View style={isLargeText ? styles.column : styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { gap: spacing.sm },
});
