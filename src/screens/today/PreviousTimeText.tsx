import { Text } from '@/src/design-system/Text';
import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import { isOnVisitDay, type Visit } from '@/src/domain/visits/visit';
import { isAwaitingStart } from '@/src/domain/visits/visitStatus';
import { useTimeZone } from '@/src/hooks/useProfile';

/** Shows "was 12:00" for an upcoming visit that a manager has moved. */
export function PreviousTimeText({ visit }: { visit: Visit }) {
  const timeZone = useTimeZone();
  const { previousScheduledStart, status } = visit;
  if (!previousScheduledStart || !isAwaitingStart(status)) return null;

  const pattern = isOnVisitDay(visit, previousScheduledStart) ? 'HH:mm' : 'EEE HH:mm';
  return (
    <Text variant="metaStrong" tone="warning">
      was {formatInTimeZone(previousScheduledStart, timeZone, pattern)}
    </Text>
  );
}
