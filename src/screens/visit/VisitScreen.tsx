import { useLocalSearchParams } from 'expo-router';

import { VisitUnavailableScreen } from '@/src/components/visits/VisitUnavailableScreen';
import { useVisitWithClient } from '@/src/hooks/useVisitWithClient';

import { UnsavedEndNote } from './UnsavedEndNote';
import { VisitInProgress } from './VisitInProgress';
import { VisitOverview } from './VisitOverview';

export function VisitScreen() {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visitWithClient = useVisitWithClient();
  if (!visitWithClient) {
    return (
      <VisitUnavailableScreen title="Visit">
        <UnsavedEndNote key={visitId} visitId={visitId} />
      </VisitUnavailableScreen>
    );
  }

  return visitWithClient.visit.status === 'in_progress' ? (
    <VisitInProgress {...visitWithClient} />
  ) : (
    <VisitOverview {...visitWithClient} />
  );
}
