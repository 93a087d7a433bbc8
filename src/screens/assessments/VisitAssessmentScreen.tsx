import { useLocalSearchParams } from 'expo-router';

import { SavedOnPhoneChip } from '@/src/components/documents/SavedOnPhoneChip';
import { navigateBack } from '@/src/components/shared/BackButton';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { useRecord } from '@/src/hooks/useRecords';

import { AssessmentDocument } from './AssessmentDocument';

export function VisitAssessmentScreen() {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const assessment = useRecord('assessments', assessmentId);
  const client = useRecord('clients', assessment?.clientId);

  return (
    <Screen title="Assessment" subtitle={client?.name}>
      {assessment && !assessment.archived ? (
        <AssessmentDocument assessment={assessment} chip={<SavedOnPhoneChip />} />
      ) : (
        <EmptyState
          icon="box-archive"
          tone="neutral"
          title="This assessment is no longer available"
          message="Your manager may have replaced it."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
