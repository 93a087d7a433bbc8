import { router, useLocalSearchParams } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { RecordLoader } from '@/src/components/data/RecordLoader';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { VISIT_STATUS_TONES } from '@/src/components/visits/VisitStatusChip';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { VISITS, type Visit } from '@/src/domain/visits/visit';
import {
  getVisitStatus,
  hasStarted,
  isAwaitingStart,
  VISIT_STATUS_LABELS,
} from '@/src/domain/visits/visitStatus';
import { useClientById } from '@/src/hooks/useClientsById';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';
import { useNow } from '@/src/hooks/useNow';

import { EditVisitForm } from './EditVisitForm';

export function EditVisitScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return (
    <RecordLoader collection={VISITS} id={visitId} title="Edit visit">
      {(visit) => <VisitEditor visit={visit} />}
    </RecordLoader>
  );
}

function VisitEditor({ visit }: { visit: Visit }) {
  const now = useNow(60_000);
  const client = useClientById(visit.clientId);
  const seriesQuery = useLiveDocument(VISIT_SERIES, visit.seriesId);
  const series = visit.seriesId ? seriesQuery.data : null;

  if (series === undefined) {
    return (
      <Screen title="Edit visit">
        <QueryPlaceholder queries={[seriesQuery]} />
      </Screen>
    );
  }

  const status = getVisitStatus(visit, now);
  if (isAwaitingStart(status))
    return <EditVisitForm key={visit.id} visit={visit} series={series} />;

  return (
    <Screen
      title="Edit visit"
      subtitle={client?.name}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <EmptyState
        icon={hasStarted(status) ? 'clipboard-check' : 'calendar-xmark'}
        tone={VISIT_STATUS_TONES[status]}
        title={`This visit ${status === 'in_progress' ? 'is' : 'was'} ${VISIT_STATUS_LABELS[status].toLowerCase()}`}
        message="It stays on record, and can’t be moved or reassigned."
        action={{
          label: 'Open its record',
          onPress: () => router.push(`/visit-records/${visit.id}`),
        }}
      />
    </Screen>
  );
}
