import { useState } from 'react';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { AdjustmentSheet } from '@/src/components/pay/AdjustmentSheet';
import { PeriodScreen } from '@/src/components/pay/PeriodScreen';
import { useRoutePeriod } from '@/src/components/pay/useRoutePeriod';

import { CarerSummaryList } from './CarerSummaryList';
import { PayrollExportSheet } from './PayrollExportSheet';

export function TimesheetsScreen() {
  const [period, setPeriod] = useState(useRoutePeriod());
  const [openSheet, setOpenSheet] = useState<'export' | 'adjustment' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <PeriodScreen
      title="Timesheets"
      period={period}
      onChangePeriod={setPeriod}
      footer={
        <SubmitButton
          icon="arrow-up-from-bracket"
          label="Export for payroll"
          failure={null}
          offlineMessage="Exporting needs a connection."
          onPress={() => setOpenSheet('export')}
        />
      }
    >
      <CarerSummaryList period={period} onAddAdjustment={() => setOpenSheet('adjustment')} />
      {openSheet === 'export' && <PayrollExportSheet period={period} onClose={closeSheet} />}
      {openSheet === 'adjustment' && <AdjustmentSheet onClose={closeSheet} />}
    </PeriodScreen>
  );
}
