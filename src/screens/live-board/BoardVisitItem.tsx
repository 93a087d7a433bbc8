import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';

import { Avatar } from '@/src/components/shared/Avatar';
import { Chip } from '@/src/components/shared/Chip';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { formatDuration } from '@/src/domain/time/format';
import { getRoundedMinutes, type Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { VisitSubtitle } from './VisitSubtitle';

interface BoardVisitItemProps {
  visit: Visit;
  now: Date;
}

export function BoardVisitItem({ visit, now }: BoardVisitItemProps) {
  const getStaffName = useGetStaffName();
  const carerName = visit.carerId && getStaffName(visit.carerId);

  return (
    <ListItem
      leading={
        carerName ? (
          <Avatar name={carerName} />
        ) : (
          <IconCircle size="large" icon="user-slash" tone="warning" />
        )
      }
      title={carerName ?? 'Unassigned'}
      subtitle={<VisitSubtitle visit={visit} />}
      trailing={<OutcomeChip visit={visit} now={now} />}
      onPress={() => router.push(`/visit-records/${visit.id}`)}
    />
  );
}

function OutcomeChip({ visit, now }: BoardVisitItemProps) {
  const { scheduledStart, arrivedAt, departedAt, rebookedAsVisitId } = visit;
  const status = getVisitStatus(visit, now);

  if (status === 'late') {
    return (
      <Chip
        tone="warning"
        label={`${formatDuration(differenceInMinutes(now, scheduledStart))} late`}
      />
    );
  }
  if (arrivedAt && departedAt) {
    return (
      <Chip
        tone="success"
        icon="check"
        label={formatDuration(getRoundedMinutes(arrivedAt, departedAt))}
      />
    );
  }
  if (status === 'missed' && rebookedAsVisitId) return <Chip label="Rebooked" />;
  return <VisitStatusChip status={status} />;
}
