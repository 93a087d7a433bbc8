import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { CarerContactCard } from '@/src/components/live/CarerContactCard';
import { ClientLinkItem } from '@/src/components/live/ClientLinkItem';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { ListCard } from '@/src/components/shared/ListCard';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { ListSkeleton } from '@/src/components/shared/Skeleton';
import { RemedySheet } from '@/src/components/visit-records/RemedySheet';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { useHasSosButton } from '@/src/context/SosContext';
import { Text } from '@/src/design-system/Text';
import { formatVisitDay } from '@/src/domain/visit-records/formatVisitTime';
import { getRecordActions, type Remedy } from '@/src/domain/visit-records/recordActions';
import { VISITS, type Visit } from '@/src/domain/visits/visit';
import { getVisitStatus, VISIT_STATUS_LABELS } from '@/src/domain/visits/visitStatus';
import { useClientById } from '@/src/hooks/useClientsById';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

import { RecordActivity } from './RecordActivity';
import { RecordFooter } from './RecordFooter';
import { RecordNotices } from './RecordNotices';
import { RecordTasks } from './RecordTasks';
import { RecordTimes } from './RecordTimes';
import { RejectedUpdates } from './RejectedUpdates';

export function VisitRecordScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return (
    <RecordLoader collection={VISITS} id={visitId} title="Visit record">
      {(visit) => <VisitRecord visit={visit} />}
    </RecordLoader>
  );
}

function VisitRecord({ visit }: { visit: Visit }) {
  const now = useNow();
  const timeZone = useTimeZone();
  const client = useClientById(visit.clientId);
  const [remedy, setRemedy] = useState<Remedy | null>(null);
  const actions = getRecordActions(visit, now);
  const status = getVisitStatus(visit, now);
  const day = formatVisitDay(visit, now, timeZone);
  // The title bar has no width for both the status chip and the SOS button.
  const hasSosButton = useHasSosButton();

  return (
    <Screen
      title="Visit record"
      subtitle={hasSosButton ? `${day} · ${VISIT_STATUS_LABELS[status]}` : day}
      headerActions={!hasSosButton && <VisitStatusChip status={status} />}
      footer={
        actions.length > 0 && <RecordFooter visit={visit} actions={actions} onSelect={setRemedy} />
      }
    >
      <RecordNotices visit={visit} />
      {client ? (
        <ListCard>
          <ClientLinkItem client={client} />
        </ListCard>
      ) : (
        <ListSkeleton rowCount={1} />
      )}
      <RecordTimes visit={visit} client={client} now={now} />
      <CarerContactCard staffId={visit.carerId} />
      <RejectedUpdates visit={visit} now={now} />
      {visit.note !== null && (
        <>
          <SectionHeader title="Carer’s note" />
          <Card>
            <Text selectable>{visit.note}</Text>
          </Card>
        </>
      )}
      <RecordTasks visit={visit} />
      <RecordActivity visit={visit} now={now} />
      {actions.includes('cancel') && (
        <Button
          variant="dangerText"
          label="Cancel this visit"
          onPress={() => setRemedy('cancel')}
        />
      )}
      {remedy && <RemedySheet remedy={remedy} visit={visit} onClose={() => setRemedy(null)} />}
    </Screen>
  );
}
