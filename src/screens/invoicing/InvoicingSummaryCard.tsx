import { Card } from '@/src/components/shared/Card';
import { ProgressBar } from '@/src/components/shared/ProgressBar';
import { Statistic, StatisticRow } from '@/src/components/shared/Statistic';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatTotalHours } from '@/src/domain/pay/formatPay';
import { formatMoney } from '@/src/domain/pay/money';
import { formatCount, formatNumber } from '@/src/domain/text/format';
import type { InvoicingTotals } from '@/src/services/firestore/queries/payTotals';

interface InvoicingSummaryCardProps extends InvoicingTotals {
  /** Null until the amount of every client is known. */
  totalPence: number | null;
}

export function InvoicingSummaryCard({
  totals,
  invoicedVisitCount,
  totalPence,
}: InvoicingSummaryCardProps) {
  return (
    <Card>
      <StatisticRow>
        <Statistic label="Planned" value={formatTotalHours(totals.plannedMinutes)} />
        <Statistic label="Actual" value={formatTotalHours(totals.workedMinutes)} />
        {totalPence !== null && <Statistic label="Total" value={formatMoney(totalPence)} />}
      </StatisticRow>
      <Column gap="sm">
        <ProgressBar label="Visits invoiced" progress={invoicedVisitCount / totals.visitCount} />
        <Text variant="meta">
          {`${formatNumber(invoicedVisitCount)} of ${formatCount(totals.visitCount, 'visit')} invoiced`}
        </Text>
      </Column>
    </Card>
  );
}
