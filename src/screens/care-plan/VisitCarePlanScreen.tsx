import { DocumentCard } from '@/src/components/documents/DocumentCard';
import { SavedOnPhoneChip } from '@/src/components/documents/SavedOnPhoneChip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { VisitUnavailableScreen } from '@/src/components/visits/VisitUnavailableScreen';
import { Row } from '@/src/design-system/layout';
import { useCachedCarePlan } from '@/src/hooks/useCachedCarePlan';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { useVisitWithClient } from '@/src/hooks/useVisitWithClient';

import { VersionChip } from './VersionChip';

export function VisitCarePlanScreen() {
  const client = useVisitWithClient()?.client;
  if (!client) return <VisitUnavailableScreen title="Care plan" />;

  return (
    <Screen title="Care plan" subtitle={client.name}>
      <CachedCarePlan clientId={client.id} />
    </Screen>
  );
}

function CachedCarePlan({ clientId }: { clientId: string }) {
  const { carePlan, update } = useCachedCarePlan(clientId);
  const isOnline = useIsOnline();

  if (!carePlan) {
    return (
      <EmptyState
        icon="clipboard-list"
        title={isOnline ? 'No care plan yet' : 'No care plan on this phone'}
        message="Follow the visit’s tasks, and ask your manager if you are unsure."
      />
    );
  }
  return (
    <>
      <Row gap="sm" wrap>
        <VersionChip carePlan={carePlan} />
        <SavedOnPhoneChip />
      </Row>
      {update && (
        <InlineMessage
          tone={update.isRecent ? 'warning' : 'neutral'}
          icon="pen"
          message={`Updated ${update.period}`}
        />
      )}
      <DocumentCard body={carePlan.body} />
    </>
  );
}
