import { router } from 'expo-router';
import { useState } from 'react';

import { PeriodScreen } from '@/src/components/pay/PeriodScreen';
import { useRoutePeriod } from '@/src/components/pay/useRoutePeriod';
import { Button } from '@/src/components/shared/Button';

import { ClientSummaryList } from './ClientSummaryList';

export function InvoicingScreen() {
  const [period, setPeriod] = useState(useRoutePeriod());
  return (
    <PeriodScreen
      title="Invoicing"
      period={period}
      onChangePeriod={setPeriod}
      footer={
        <Button
          icon="arrow-up-from-bracket"
          label="Export for Xero"
          onPress={() => router.push({ pathname: '/invoicing/exports/new', params: { ...period } })}
        />
      }
    >
      <ClientSummaryList period={period} />
    </PeriodScreen>
  );
}
