import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { DocumentSkeleton } from '@/src/components/documents/DocumentSkeleton';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import type { Assessment } from '@/src/domain/clients/assessment';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { buildAssessmentQuery } from '@/src/services/firestore/queries/careRecords';

import { NotFoundScreen } from '../shell/NotFoundScreen';

interface AssessmentLoaderProps {
  /** The title while loading. */
  title: string;
  renderScreen: (assessment: Assessment) => ReactNode;
}

/** Listens to the assessment that a manager's route names. */
export function AssessmentLoader({ title, renderScreen }: AssessmentLoaderProps) {
  const { database } = useSession();
  const { clientId, assessmentId } = useLocalSearchParams<{
    clientId: string;
    assessmentId: string;
  }>();
  const result = useLiveQuery(buildAssessmentQuery(database, clientId, assessmentId));

  if (!result.data) {
    return (
      <Screen title={title}>
        <QueryPlaceholder queries={[result]} skeleton={<DocumentSkeleton />} />
      </Screen>
    );
  }
  const [assessment] = result.data;
  return assessment ? renderScreen(assessment) : <NotFoundScreen />;
}
