import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/design-system/tokens';

import { Card } from '../shared/Card';

interface MapCardProps {
  height: number;
  /** A button that floats at the top right. */
  action: ReactNode;
  children: ReactNode;
}

export function MapCard({ height, action, children }: MapCardProps) {
  return (
    <Card padding="none">
      <View style={{ height }}>{children}</View>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
