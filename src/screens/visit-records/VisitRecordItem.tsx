import { router } from 'expo-router';

import { VisitListItem } from '@/src/components/visits/VisitListItem';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { formatVisitDay } from '@/src/domain/visit-records/formatVisitTime';
import type { Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useClientById } from '@/src/hooks/useClientsById';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

export function VisitRecordItem({ visit, now }: { visit: Visit; now: Date }) {
  const getStaffName = useGetStaffName();
  const client = useClientById(visit.clientId);
  const day = formatVisitDay(visit, now, useTimeZone());

  return (
    <VisitListItem
      visit={visit}
      title={client?.name ?? 'Visit'}
      subtitle={`${day} · ${visit.carerId ? getStaffName(visit.carerId) : 'Unassigned'}`}
      trailing={<VisitStatusChip status={getVisitStatus(visit, now)} />}
      onPress={() => router.push(`/visit-records/${visit.id}`)}
    />
  );
}
