import { useSession } from '@/src/context/SessionContext';
import { ROLE_LABELS } from '@/src/domain/staff/staff';
import { useRecord } from '@/src/hooks/useRecords';

import { Avatar } from '../shared/Avatar';
import { ButtonRow } from '../shared/ButtonRow';
import { Card } from '../shared/Card';
import { ListItem } from '../shared/ListItem';
import { CallStaffButton } from './CallStaffButton';
import { MessageStaffButton } from './MessageStaffButton';

export function CarerContactCard({ staffId }: { staffId: string | null }) {
  const staff = useRecord('staffDirectory', staffId);
  const isViewer = useSession().staffId === staffId;
  if (!staff) return null;

  return (
    <Card>
      <ListItem
        isCompact
        leading={<Avatar name={staff.displayName} />}
        title={staff.displayName}
        subtitle={ROLE_LABELS[staff.role]}
      />
      {!isViewer && (
        <ButtonRow>
          <CallStaffButton isCompact isExpanded variant="secondary" staffId={staff.id} />
          {staff.active && <MessageStaffButton isCompact isExpanded staffId={staff.id} />}
        </ButtonRow>
      )}
    </Card>
  );
}
