import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AdjustmentSheet } from '@/src/components/pay/AdjustmentSheet';
import { CarerHoursList } from '@/src/components/pay/CarerHoursList';
import { LineListItem } from '@/src/components/pay/LineListItem';
import { PeriodScreen } from '@/src/components/pay/PeriodScreen';
import { useRoutePeriod } from '@/src/components/pay/useRoutePeriod';
import { Button } from '@/src/components/shared/Button';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { useClientById } from '@/src/hooks/useClientsById';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { LineSheet } from './LineSheet';

export function CarerTimesheetScreen() {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  const name = useGetStaffName()(staffId);
  const [period, setPeriod] = useState(useRoutePeriod());
  const [selectedLine, setSelectedLine] = useState<TimesheetLine | null>(null);
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <PeriodScreen
      hasLongTitle
      title={name}
      period={period}
      onChangePeriod={setPeriod}
      footer={<Button icon="plus" label="Add an adjustment" onPress={() => setIsAdjusting(true)} />}
    >
      <CarerHoursList
        staffId={staffId}
        period={period}
        renderLine={(line) => <ManagerLineItem line={line} onPress={() => setSelectedLine(line)} />}
      />
      {selectedLine && <LineSheet line={selectedLine} onClose={() => setSelectedLine(null)} />}
      {isAdjusting && (
        <AdjustmentSheet subtitle={name} staffId={staffId} onClose={() => setIsAdjusting(false)} />
      )}
    </PeriodScreen>
  );
}

function ManagerLineItem({ line, onPress }: { line: TimesheetLine; onPress: () => void }) {
  const client = useClientById(line.clientId);
  return <LineListItem line={line} clientName={client?.name} onPress={onPress} />;
}
