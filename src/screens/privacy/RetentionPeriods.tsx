import { DetailRow } from '@/src/components/shared/DetailRow';
import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Text } from '@/src/design-system/Text';
import { RETENTION_DAYS } from '@/src/domain/privacy/retention';
import { formatCount } from '@/src/domain/text/format';

const PERIODS = [
  { label: 'Last known location', dayCount: RETENTION_DAYS.latestPositions },
  { label: 'Notifications', dayCount: RETENTION_DAYS.notifications },
  { label: 'Location history', dayCount: RETENTION_DAYS.locationPings },
  { label: 'List of updates sent', dayCount: RETENTION_DAYS.acceptedReceipts },
];

export function RetentionPeriods() {
  return (
    <>
      <SectionHeader title="Deleted automatically after" />
      <ListCard>
        {PERIODS.map(({ label, dayCount }) => (
          <DetailRow key={label} label={label} value={formatCount(dayCount, 'day')} />
        ))}
      </ListCard>
      <Text variant="meta">
        Care records, messages, timesheets, staff details and the locations saved with visits and
        alerts aren’t deleted automatically.
      </Text>
    </>
  );
}
