import { useLocalSearchParams } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { DocumentSkeleton } from '@/src/components/documents/DocumentSkeleton';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useSession } from '@/src/context/SessionContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';
import { buildCarePlanVersionQuery } from '@/src/services/firestore/queries/careRecords';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { CarePlanVersion } from './CarePlanVersion';
import { VersionChanges } from './VersionChanges';

export function CarePlanVersionScreen() {
  const { database } = useSession();
  const { clientId, clientName } = useRouteClientName();
  const version = Number(useLocalSearchParams<{ version: string }>().version);
  const result = useLiveQuery(buildCarePlanVersionQuery(database, clientId, version));
  if (result.data?.length === 0) return <NotFoundScreen />;

  const carePlan = result.data?.[0];
  return (
    <Screen title={`Version ${version}`} subtitle={clientName}>
      {carePlan && version > 1 && (
        <>
          <SectionHeader title="What changed" detail={`Since version ${version - 1}`} />
          <VersionChanges carePlan={carePlan} earlierVersion={version - 1} />
          <SectionHeader title="Full care plan" />
        </>
      )}
      {carePlan ? (
        <CarePlanVersion carePlan={carePlan} />
      ) : (
        <QueryPlaceholder queries={[result]} skeleton={<DocumentSkeleton />} />
      )}
    </Screen>
  );
}
