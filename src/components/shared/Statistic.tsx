import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { radius } from '@/src/design-system/tokens';

interface StatisticProps {
  label: string;
  value: string;
  tone?: Tone;
  /** The colour of the chart series that this value totals. */
  legendColor?: string;
}

export function Statistic({ label, value, tone, legendColor }: StatisticProps) {
  return (
    <View accessible style={styles.statistic}>
      <Row gap="xs">
        {legendColor !== undefined && (
          <View style={[styles.legend, { backgroundColor: legendColor }]} />
        )}
        <Text variant="label">{label}</Text>
      </Row>
      <Text variant="section" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function StatisticRow({ children }: PropsWithChildren) {
  return (
    <Row gap="md" align="flex-start" wrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, minWidth: 56, maxWidth: '100%' },
  legend: { width: 6, height: 6, borderRadius: radius.full },
});
