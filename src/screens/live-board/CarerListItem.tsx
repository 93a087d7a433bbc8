import { compact } from 'es-toolkit';

import { Avatar } from '@/src/components/shared/Avatar';
import { ListItem } from '@/src/components/shared/ListItem';
import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';
import { formatTimeOrDay } from '@/src/domain/time/formatTimeOrDay';
import { useClientById } from '@/src/hooks/useClientsById';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

import { CarerStatusChip } from './CarerStatusChip';

interface CarerListItemProps {
  carer: ActiveCarer;
  now: Date;
  isCompact?: boolean;
  onPress: () => void;
}

export function CarerListItem({ carer, now, isCompact, onPress }: CarerListItemProps) {
  const getStaffName = useGetStaffName();
  const timeZone = useTimeZone();
  const client = useClientById(carer.visit?.clientId);
  const name = getStaffName(carer.staffId);
  const arrivedAt = carer.visit?.arrivedAt;

  return (
    <ListItem
      isCompact={isCompact}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        arrivedAt
          ? compact([client?.name, formatTimeOrDay(arrivedAt, now, timeZone)]).join(' · ')
          : 'Between visits'
      }
      trailing={<CarerStatusChip carer={carer} now={now} />}
      onPress={onPress}
    />
  );
}
