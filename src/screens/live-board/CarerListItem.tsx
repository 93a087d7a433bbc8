import { Avatar } from '@/src/components/shared/Avatar';
import { Chip } from '@/src/components/shared/Chip';
import { ListItem } from '@/src/components/shared/ListItem';
import { formatCarerStatus, type ActiveCarer } from '@/src/domain/live-board/activeCarers';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { CARER_STATUS_TONES } from './carerStatusTones';
import { VisitSubtitle } from './VisitSubtitle';

interface CarerListItemProps {
  carer: ActiveCarer;
  now: Date;
  isCompact?: boolean;
  onPress: () => void;
}

export function CarerListItem({ carer, now, isCompact, onPress }: CarerListItemProps) {
  const getStaffName = useGetStaffName();
  const name = getStaffName(carer.staffId);
  const tone = CARER_STATUS_TONES[carer.status];

  return (
    <ListItem
      isCompact={isCompact}
      leading={<Avatar name={name} tone={carer.status === 'current' ? undefined : tone} />}
      title={name}
      subtitle={carer.visit ? <VisitSubtitle visit={carer.visit} /> : 'Between visits'}
      trailing={<Chip label={formatCarerStatus(carer, now)} tone={tone} />}
      onPress={onPress}
    />
  );
}
