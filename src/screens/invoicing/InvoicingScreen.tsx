import { router } from 'expo-router';
import { useState } from 'react';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { PeriodScreen } from '@/src/components/pay/PeriodScreen';
import { useRoutePeriod } from '@/src/components/pay/useRoutePeriod';

import { ClientSummaryList } from './ClientSummaryList';

export function InvoicingScreen() {
  const [period, setPeriod] = useState(useRoutePeriod());
  return (
    <PeriodScreen
      title="Invoicing"
      period={period}
      onChangePeriod={setPeriod}
      footer={
        <SubmitButton
          icon="arrow-up-from-bracket"
          label="Export for Xero"
          failure={null}
          offlineMessage="Exporting needs a connection."
          onPress={() => router.push({ pathname: '/invoicing/exports/new', params: { ...period } })}
        />
      }
    >
      <ClientSummaryList period={period} />
    </PeriodScreen>
  );
}
