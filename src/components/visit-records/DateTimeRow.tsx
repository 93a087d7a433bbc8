import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/src/design-system/layout';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';

interface DateTimeRowProps {
  dateInput: ReactNode;
  timeInput: ReactNode;
}

/** Gives `dateInput` the width of a full date. `timeInput` wraps under it if both do not fit. */
export function DateTimeRow({ dateInput, timeInput }: DateTimeRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="flex-start" wrap>
      <View style={isLargeText ? styles.fullWidth : styles.date}>{dateInput}</View>
      <View style={styles.time}>{timeInput}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 190 },
  time: { flexGrow: 1, flexBasis: 110 },
  fullWidth: { width: '100%' },
});
