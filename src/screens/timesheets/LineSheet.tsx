import { router } from 'expo-router';
import { useState } from 'react';

import { AdjustmentSheet } from '@/src/components/pay/AdjustmentSheet';
import { Button } from '@/src/components/shared/Button';
import { Chip } from '@/src/components/shared/Chip';
import { DetailRow } from '@/src/components/shared/DetailRow';
import { ListCard } from '@/src/components/shared/ListCard';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { formatMiles } from '@/src/domain/geo/formatDistance';
import { formatHours, formatRecordedTime } from '@/src/domain/pay/formatPay';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { formatLongDay, formatTimeRange } from '@/src/domain/time/format';
import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import { useClientById } from '@/src/hooks/useClientsById';
import { useTimeZone } from '@/src/hooks/useProfile';

export function LineSheet({ line, onClose }: { line: TimesheetLine; onClose: () => void }) {
  const timeZone = useTimeZone();
  const client = useClientById(line.clientId);
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (isAdjusting) {
    return (
      <AdjustmentSheet
        subtitle={formatRecordedTime(line.workedMinutes, line.plannedMinutes)}
        staffId={line.staffId}
        visit={line}
        reviewKind={line.isUnderReview ? 'line' : undefined}
        onClose={onClose}
      />
    );
  }

  const renderExportStatus = (exportedLabel: string, exportedAt: Date | null) => {
    if (line.isUnderReview) return <Chip tone="warning" icon="flag" label="Needs checking" />;
    if (!exportedAt) return <Chip label="Not exported" />;
    return (
      <Chip
        tone="success"
        icon="check"
        label={`${exportedLabel} ${formatInTimeZone(exportedAt, timeZone, 'd MMM')}`}
      />
    );
  };

  return (
    <ModalSheet
      title={client?.name ?? 'Care visit'}
      subtitle={`${formatLongDay(line.date)} · ${formatTimeRange(line.arrivedAt, line.departedAt, timeZone)}`}
      onClose={onClose}
      footer={<Button label="Adjust this visit" onPress={() => setIsAdjusting(true)} />}
    >
      <ListCard>
        <DetailRow label="Care time" value={formatHours(line.workedMinutes)} />
        <DetailRow label="Planned" value={formatHours(line.plannedMinutes)} />
        <DetailRow
          label="Estimated travel"
          value={
            line.travelMeters > 0
              ? `${formatHours(line.travelMinutes)} · ${formatMiles(line.travelMeters)}`
              : 'None'
          }
        />
        <DetailRow label="Payroll" value={renderExportStatus('Exported', line.exportedAt)} />
        {line.isChargeable && (
          <DetailRow label="Invoice" value={renderExportStatus('Invoiced', line.invoicedAt)} />
        )}
      </ListCard>
      {client && (
        <Button
          variant="secondary"
          label="Open visit record"
          onPress={() => router.push(`/visit-records/${line.visitId}`)}
        />
      )}
    </ModalSheet>
  );
}
