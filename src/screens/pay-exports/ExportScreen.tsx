import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { Screen } from '@/src/components/shared/Screen';
import { EXPORT_COLLECTIONS, type ExportKind } from '@/src/domain/pay/payExport';
import { formatPeriodWithYear } from '@/src/domain/pay/period';

import { CompleteExport } from './CompleteExport';
import { UnfinishedExport } from './UnfinishedExport';

export function PayrollExportScreen() {
  return <ExportScreen kind="payroll" title="Payroll export" />;
}

export function InvoiceExportScreen() {
  return <ExportScreen kind="invoice" title="Invoice export" />;
}

function ExportScreen({ kind, title }: { kind: ExportKind; title: string }) {
  const { exportId } = useLocalSearchParams<{ exportId: string }>();
  return (
    <RecordLoader collection={EXPORT_COLLECTIONS[kind].records} id={exportId} title={title}>
      {(payExport) => (
        <Screen title={title} subtitle={formatPeriodWithYear(payExport.period)}>
          {payExport.isComplete ? (
            <CompleteExport payExport={payExport} />
          ) : (
            <UnfinishedExport payExport={payExport} />
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
