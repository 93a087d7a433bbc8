import { VisitUnavailableScreen } from '@/src/components/visits/VisitUnavailableScreen';
import { useVisitWithClient } from '@/src/hooks/useVisitWithClient';

import { VisitInProgress } from './VisitInProgress';
import { VisitOverview } from './VisitOverview';

export function VisitScreen() {
  const visitWithClient = useVisitWithClient();
  if (!visitWithClient) return <VisitUnavailableScreen title="Visit" />;

  return visitWithClient.visit.status === 'in_progress' ? (
    <VisitInProgress {...visitWithClient} />
  ) : (
    <VisitOverview {...visitWithClient} />
  );
}
