import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A row of a `ListCard`. A `value` that does not fit beside `label` moves under it. */
export function DetailRow({ label, value }: DetailRowProps) {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View accessible={isText} style={styles.row}>
      <Text color="muted">{label}</Text>
      {isText ? <Text variant="bodyStrong">{value}</Text> : value}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
});
