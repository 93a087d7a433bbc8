import { Card } from '@/src/components/shared/Card';
import { Statistic, StatisticRow } from '@/src/components/shared/Statistic';
import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { Text } from '@/src/design-system/Text';
import { formatDuration } from '@/src/domain/time/format';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import { getRoundedMinutes, MANAGER_ENTRY_LABELS, type Visit } from '@/src/domain/visits/visit';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useIsVisitPending } from '@/src/hooks/useSyncState';

/** The actual times and end note of a completed visit. Renders nothing for any other visit. */
export function AttendanceCard({ visit }: { visit: Visit }) {
  const timeZone = useTimeZone();
  const isPending = useIsVisitPending(visit.id);
  const { arrivedAt, departedAt, managerEntry, note } = visit;
  if (!arrivedAt || !departedAt) return null;

  return (
    <Card gap="sm">
      <StatisticRow>
        <Statistic label="Arrived" value={toLocalTime(arrivedAt, timeZone)} />
        <Statistic label="Left" value={toLocalTime(departedAt, timeZone)} />
        <Statistic label="Time" value={formatDuration(getRoundedMinutes(arrivedAt, departedAt))} />
      </StatisticRow>
      {note !== null && <Text>{note}</Text>}
      {managerEntry && (
        <Text variant="meta">
          {MANAGER_ENTRY_LABELS[managerEntry.kind]} · {managerEntry.reason}
        </Text>
      )}
      {isPending && <QueuedMarker />}
    </Card>
  );
}
