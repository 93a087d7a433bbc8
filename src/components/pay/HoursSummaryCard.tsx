import { Column } from '@/src/design-system/layout';
import { brandColors } from '@/src/design-system/themes';
import { sizes } from '@/src/design-system/tokens';
import { useTheme } from '@/src/design-system/useTheme';
import { formatMiles } from '@/src/domain/geo/formatDistance';
import type { PeriodTotals } from '@/src/domain/pay/chartTotals';
import { formatTotalHours } from '@/src/domain/pay/formatPay';
import { hasWork, sumTotals } from '@/src/domain/pay/timesheetEntry';

import { Card } from '../shared/Card';
import { ListSkeleton, Skeleton } from '../shared/Skeleton';
import { Statistic, StatisticRow } from '../shared/Statistic';
import { HOURS_CHART_HEIGHT, HoursChart } from './HoursChart';

/** Renders nothing for a period without work. */
export function HoursSummaryCard({ bars }: { bars: readonly PeriodTotals[] }) {
  const { colors } = useTheme();
  const totals = sumTotals(bars.map((bar) => bar.totals));
  if (!hasWork(totals)) return null;

  return (
    <Card gap="sm">
      <StatisticRow>
        <Statistic
          label="Care"
          legendColor={colors.primary}
          value={formatTotalHours(totals.workedMinutes)}
        />
        <Statistic
          label="Travel"
          legendColor={brandColors.highlight}
          value={formatTotalHours(totals.travelMinutes)}
        />
        <Statistic label="Mileage" value={formatMiles(totals.travelMeters)} />
      </StatisticRow>
      <HoursChart bars={bars} />
    </Card>
  );
}

export function HoursSummarySkeleton() {
  return (
    <Card gap="sm">
      <Skeleton width="70%" height={sizes.circle.medium} />
      <Skeleton width="100%" height={HOURS_CHART_HEIGHT} />
    </Card>
  );
}

export function HoursSkeleton() {
  return (
    <Column gap="md">
      <HoursSummarySkeleton />
      <ListSkeleton />
    </Column>
  );
}
