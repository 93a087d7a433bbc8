import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { DetailRow } from '@/src/components/shared/DetailRow';
import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import type { Alert } from '@/src/domain/alerts/alert';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

export function AlertHistory({ alert, now }: { alert: Alert; now: Date }) {
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const { createdAt, receivedAt, ackAt, resolvedAt } = alert;
  const formatTime = (instant: Date) => formatRelativeDateTime(instant, now, timeZone);
  const formatActor = (staffId: string | null) =>
    staffId ? `by ${getStaffName(staffId)}` : 'automatically';

  return (
    <>
      <SectionHeader title="History" />
      <ListCard>
        <DetailRow label={`Raised ${formatActor(alert.raisedBy)}`} value={formatTime(createdAt)} />
        {receivedAt && differenceInMinutes(receivedAt, createdAt) !== 0 && (
          <DetailRow label="Reached the office" value={formatTime(receivedAt)} />
        )}
        {ackAt && (
          <DetailRow label={`Seen ${formatActor(alert.ackBy)}`} value={formatTime(ackAt)} />
        )}
        {resolvedAt && (
          <DetailRow
            label={`Resolved ${formatActor(alert.resolvedBy)}`}
            value={formatTime(resolvedAt)}
          />
        )}
      </ListCard>
    </>
  );
}
