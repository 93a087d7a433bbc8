import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { brandColors } from '@/src/design-system/themes';
import { useTheme } from '@/src/design-system/useTheme';
import type { PeriodTotals } from '@/src/domain/pay/chartTotals';
import { formatHours } from '@/src/domain/pay/formatPay';
import { formatPeriod, getDayCount } from '@/src/domain/pay/period';
import { formatLocalDate } from '@/src/domain/time/zonedTime';

const PLOT_HEIGHT = 100;
const MAX_BAR_WIDTH = 30;
const BAR_RADIUS = 6;
const SEGMENT_GAP = 2;

/** The plot and one line of labels. */
export const HOURS_CHART_HEIGHT = PLOT_HEIGHT + 32;

export function HoursChart({ bars }: { bars: readonly PeriodTotals[] }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);
  const barMargin = (columnWidth - barWidth) / 2;
  const labelPattern = bars.every((bar) => getDayCount(bar.period) === 1) ? 'EEE' : 'd MMM';

  // A deduction can make a total negative, which a bar cannot show.
  const stackData = bars.map(({ totals }) => ({
    stacks: [
      { value: Math.max(0, totals.workedMinutes), color: colors.primary, borderRadius: BAR_RADIUS },
      {
        value: Math.max(0, totals.travelMinutes),
        color: brandColors.highlight,
        borderRadius: BAR_RADIUS,
        marginBottom: SEGMENT_GAP,
      },
    ],
  }));
  const descriptions = bars.map(
    ({ period, totals }) =>
      `${formatPeriod(period)}: ${formatHours(totals.workedMinutes)} care, ${formatHours(totals.travelMinutes)} travel`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Hours chart. ${descriptions.join('. ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <View style={{ marginLeft: barMargin }}>
          <BarChart
            disablePress
            disableScroll
            hideRules
            hideYAxisText
            stackData={stackData}
            maxValue={Math.max(
              1,
              ...stackData.map(({ stacks }) => sumBy(stacks, (stack) => stack.value)),
            )}
            width={width - barMargin}
            height={PLOT_HEIGHT}
            barWidth={barWidth}
            spacing={2 * barMargin}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            animationDuration={0}
          />
        </View>
      )}
      <Row style={styles.labels}>
        {bars.map(({ period }) => (
          <Text
            key={period.startDate}
            variant="micro"
            color="muted"
            align="center"
            flex={1}
            maxFontSizeMultiplier={1}
          >
            {formatLocalDate(period.startDate, labelPattern)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HOURS_CHART_HEIGHT },
  labels: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
