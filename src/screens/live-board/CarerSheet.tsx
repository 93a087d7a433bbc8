import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { CallStaffButton } from '@/src/components/live/CallStaffButton';
import { MessageStaffButton } from '@/src/components/live/MessageStaffButton';
import { PositionMap } from '@/src/components/live/PositionMap';
import { PositionSummary } from '@/src/components/live/PositionSummary';
import { SosBanner } from '@/src/components/live/SosBanner';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { VisitLinkItem } from '@/src/components/visit-records/VisitLinkItem';
import { Row } from '@/src/design-system/layout';
import type { Alert } from '@/src/domain/alerts/alert';
import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';
import { formatDuration } from '@/src/domain/time/format';
import { useClientById } from '@/src/hooks/useClientsById';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { CARER_STATUS_TONES } from './carerStatusTones';

interface CarerSheetProps {
  carer: ActiveCarer;
  sosAlerts: readonly Alert[];
  now: Date;
  onClose: () => void;
}

export function CarerSheet({ carer, sosAlerts, now, onClose }: CarerSheetProps) {
  const { staffId, position, visit, status, lastSeenAt } = carer;
  const getStaffName = useGetStaffName();
  const client = useClientById(visit?.clientId);
  const staleReason = useIsOnline()
    ? 'Their phone may have no signal, so call to check.'
    : 'You are offline, so a newer one can’t reach you.';

  return (
    <ModalSheet
      title={getStaffName(staffId)}
      subtitle={visit ? 'In a visit' : 'On shift, between visits'}
      onClose={onClose}
      header={
        <Row gap="sm" wrap>
          <MessageStaffButton isCompact isExpanded staffId={staffId} />
          <CallStaffButton isCompact isExpanded staffId={staffId} />
        </Row>
      }
    >
      <SosBanner sosAlerts={sosAlerts.filter((alert) => alert.carerId === staffId)} now={now} />
      {status === 'stale' && (
        <InlineMessage
          tone="warning"
          message={`No position for ${formatDuration(differenceInMinutes(now, lastSeenAt))}. ${staleReason}`}
        />
      )}
      {position && (
        <PositionMap
          carerName={getStaffName(staffId)}
          position={position}
          tone={CARER_STATUS_TONES[status]}
          client={client}
        />
      )}
      <PositionSummary
        position={position}
        batteryPercent={position?.batteryPercent ?? null}
        client={client}
        now={now}
      />
      <ListCard>
        {visit && <VisitLinkItem title={client?.name ?? 'Visit record'} visit={visit} now={now} />}
      </ListCard>
    </ModalSheet>
  );
}
