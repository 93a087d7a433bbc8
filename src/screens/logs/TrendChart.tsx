import { BarChart, LineChart } from 'react-native-gifted-charts';

import { radius, typography } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';
import type { LogTrend } from '@/src/domain/logs/logTrend';
import { getAxisTicks } from '@/src/domain/logs/trendAxis';
import { formatNumber } from '@/src/domain/text/format';

const PLOT_HEIGHT = 80;
const AXIS_LABEL_WIDTH = 26;
const WIDE_AXIS_LABEL_WIDTH = 44;
const MAX_BAR_WIDTH = 26;

/** The plot and one line of labels. */
export const MIN_CHART_HEIGHT = PLOT_HEIGHT + 32;

export function TrendChart({ trend: { type, points }, width }: { trend: LogTrend; width: number }) {
  const { colors, tones } = useTheme();
  const seriesColor = tones.teal.text;
  const labelStyle = { ...typography.micro, color: colors.muted };
  const ticks = getAxisTicks(
    type,
    points.map(({ value }) => value),
  );
  const [axisMin, , axisMax] = ticks;
  const yAxisLabelWidth = axisMax < 100 ? AXIS_LABEL_WIDTH : WIDE_AXIS_LABEL_WIDTH;
  const plotWidth = width - yAxisLabelWidth;
  const columnWidth = plotWidth / points.length;
  const hasDateLabels = points.some(({ label }) => label.includes(' '));

  const chartProps = {
    // A date such as "26 Dec" is wider than its column on a small phone.
    data: points.map(({ label, value }) => ({ value, label: label.replace(' ', '\n') })),
    xAxisTextNumberOfLines: hasDateLabels ? 2 : 1,
    width: plotWidth,
    height: PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    allowFontScaling: false,
    // The library runs its animations, and their timeouts, even without `isAnimated`.
    animationDuration: 0,
    // `maxValue` is measured from `yAxisOffset`.
    yAxisOffset: axisMin,
    maxValue: axisMax - axisMin,
    noOfSections: ticks.length - 1,
    yAxisLabelTexts: ticks.map((tick) => formatNumber(tick)),
    yAxisLabelWidth,
    yAxisThickness: 0,
    yAxisTextStyle: labelStyle,
    xAxisLabelTextStyle: labelStyle,
    xAxisColor: colors.border,
    rulesColor: colors.border,
    rulesType: 'solid',
  };

  if (type === 'fluid') {
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);
    return (
      <BarChart
        {...chartProps}
        disablePress
        frontColor={seriesColor}
        barWidth={barWidth}
        barBorderTopLeftRadius={radius.small}
        barBorderTopRightRadius={radius.small}
        spacing={columnWidth - barWidth}
        initialSpacing={(columnWidth - barWidth) / 2}
      />
    );
  }
  return (
    <LineChart
      {...chartProps}
      areaChart
      color={seriesColor}
      thickness={3}
      dataPointsColor={seriesColor}
      dataPointsRadius={4.5}
      startFillColor={seriesColor}
      endFillColor={seriesColor}
      startOpacity={0.2}
      endOpacity={0.04}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
    />
  );
}
