import { router } from 'expo-router';
import { useState } from 'react';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { MissingRateNotice } from '@/src/components/pay/MissingRateNotice';
import { usePendingSummary } from '@/src/components/pay/payQueries';
import { getExportRoute } from '@/src/components/pay/payRoutes';
import { PendingEntries } from '@/src/components/pay/PendingEntries';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useServices } from '@/src/context/ServicesContext';
import { START_PAYROLL_EXPORT } from '@/src/domain/pay/payCallables';
import type { Period } from '@/src/domain/pay/period';
import { useCallable } from '@/src/hooks/useCallable';

export function PayrollExportSheet({ period, onClose }: { period: Period; onClose: () => void }) {
  const { crypto } = useServices();
  const [id] = useState(() => crypto.generateUuid());
  const pending = usePendingSummary('payroll', period.endDate);
  const { sendRequest, failure } = useCallable(START_PAYROLL_EXPORT);
  const earliestDate = pending.data?.earliestDate;

  async function createExport(): Promise<void> {
    if (!(await sendRequest({ id, period })).isSuccess) return;
    onClose();
    router.push(getExportRoute({ kind: 'payroll', id }));
  }

  return (
    <ModalSheet
      title="Export for payroll"
      subtitle="Each line is exported only once"
      onClose={onClose}
      footer={
        earliestDate ? (
          <SubmitButton
            label="Create export"
            failure={failure}
            offlineMessage="Exporting needs a connection."
            onPress={createExport}
          />
        ) : null
      }
    >
      <PendingEntries kind="payroll" pending={pending} period={period} />
      {earliestDate ? <MissingRateNotice kind="payroll" date={earliestDate} /> : null}
    </ModalSheet>
  );
}
