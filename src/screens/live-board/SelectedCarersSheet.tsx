import { SelectSheet } from '@/src/components/form/SelectSheet';
import { Avatar } from '@/src/components/shared/Avatar';
import type { Alert } from '@/src/domain/alerts/alert';
import { formatCarerStatus, type ActiveCarer } from '@/src/domain/live-board/activeCarers';
import { formatCount } from '@/src/domain/text/format';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { CarerSheet } from './CarerSheet';
import { CARER_STATUS_TONES } from './carerStatusTones';

interface SelectedCarersSheetProps {
  carers: readonly ActiveCarer[];
  sosAlerts: readonly Alert[];
  now: Date;
  /** Called with an empty list when the sheet closes. */
  onSelect: (staffIds: string[]) => void;
}

/** Shows nothing for no `carers`, the carer's sheet for one, and a list to choose from for several. */
export function SelectedCarersSheet({
  carers,
  sosAlerts,
  now,
  onSelect,
}: SelectedCarersSheetProps) {
  const getStaffName = useGetStaffName();
  const clearSelection = () => onSelect([]);
  const [firstCarer] = carers;

  if (!firstCarer) return null;
  if (carers.length === 1) {
    return (
      <CarerSheet carer={firstCarer} sosAlerts={sosAlerts} now={now} onClose={clearSelection} />
    );
  }
  return (
    <SelectSheet
      title={formatCount(carers.length, 'carer')}
      value={null}
      options={carers.map((carer) => ({
        value: carer.staffId,
        label: getStaffName(carer.staffId),
        description: describeCarer(carer, now),
        leading: (
          <Avatar name={getStaffName(carer.staffId)} tone={CARER_STATUS_TONES[carer.status]} />
        ),
      }))}
      onSelect={(option) => onSelect([option.value])}
      onClose={clearSelection}
    />
  );
}

/** "In a visit · seen 2 min ago" or "Between visits · SOS". */
function describeCarer(carer: ActiveCarer, now: Date): string {
  const activity = carer.visit ? 'In a visit' : 'Between visits';
  const status = formatCarerStatus(carer, now);
  return `${activity} · ${carer.status === 'current' ? `seen ${status.toLowerCase()}` : status}`;
}
