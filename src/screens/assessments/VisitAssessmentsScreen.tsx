import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';

import { SavedOnPhoneChip } from '@/src/components/documents/SavedOnPhoneChip';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { VisitUnavailableScreen } from '@/src/components/visits/VisitUnavailableScreen';
import { useRecords } from '@/src/hooks/useRecords';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { useVisitWithClient } from '@/src/hooks/useVisitWithClient';

import { AssessmentListItem } from './AssessmentListItem';

export function VisitAssessmentsScreen() {
  const visitWithClient = useVisitWithClient();
  const isOnline = useIsOnline();
  const assessments = useRecords(
    'assessments',
    ({ clientId, archived }) => clientId === visitWithClient?.client.id && !archived,
  );
  if (!visitWithClient) return <VisitUnavailableScreen title="Assessments" />;

  const { visit, client } = visitWithClient;
  return (
    <Screen title="Assessments" subtitle={client.name} isScrollable={false}>
      <CardList
        items={orderBy(assessments, ['completedAt', 'title'], ['desc', 'asc'])}
        getKey={({ id }) => id}
        renderItem={(assessment) => (
          <AssessmentListItem
            assessment={assessment}
            onPress={() => router.push(`/visits/${visit.id}/assessments/${assessment.id}`)}
          />
        )}
        header={assessments.length > 0 && <SavedOnPhoneChip />}
        emptyState={
          <EmptyState
            icon="file-shield"
            tone="purple"
            title={isOnline ? 'No assessments yet' : 'No assessments on this phone'}
            message="They appear here when your manager adds them."
          />
        }
      />
    </Screen>
  );
}
