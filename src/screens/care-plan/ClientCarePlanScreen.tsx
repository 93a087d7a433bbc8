import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { DocumentSkeleton } from '@/src/components/documents/DocumentSkeleton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';
import { buildLatestCarePlanQuery } from '@/src/services/firestore/queries/careRecords';

import { getCarePlanDraftName } from './carePlanDraftName';
import { CarePlanVersion } from './CarePlanVersion';

export function ClientCarePlanScreen() {
  const { database, drafts } = useSession();
  const { clientId, clientName } = useRouteClientName();
  const latest = useLiveQuery(buildLatestCarePlanQuery(database, clientId));
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setHasDraft(drafts.getDraft(getCarePlanDraftName(clientId)) !== '');
    }, [clientId, drafts]),
  );

  const carePlan = latest.data?.[0];
  const editLabel = carePlan ? 'Edit care plan' : 'Write care plan';
  return (
    <Screen
      title="Care plan"
      subtitle={clientName}
      headerActions={
        carePlan && (
          <IconButton
            icon="clock-rotate-left"
            label="Version history"
            onPress={() => router.push(`/clients/${clientId}/care-plan/versions`)}
          />
        )
      }
      footer={
        (hasDraft || latest.data) && (
          <Button
            icon="pen"
            label={hasDraft ? 'Continue your draft' : editLabel}
            onPress={() => router.push(`/clients/${clientId}/care-plan/edit`)}
          />
        )
      }
    >
      {hasDraft && (
        <InlineMessage
          tone="warning"
          icon="pen"
          message="You have a draft that carers can’t see yet"
        />
      )}
      {!latest.data && <QueryPlaceholder queries={[latest]} skeleton={<DocumentSkeleton />} />}
      {latest.data?.length === 0 && (
        <EmptyState
          icon="clipboard-list"
          title="No care plan yet"
          message="Tell carers who this person is and how they like to be helped. They can read it without signal."
        />
      )}
      {carePlan && <CarePlanVersion carePlan={carePlan} />}
    </Screen>
  );
}
