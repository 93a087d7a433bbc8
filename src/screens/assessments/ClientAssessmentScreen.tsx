import { router } from 'expo-router';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { Chip } from '@/src/components/shared/Chip';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { SAVE_ASSESSMENT, type Assessment } from '@/src/domain/clients/assessment';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';

import { AssessmentDocument } from './AssessmentDocument';
import { AssessmentLoader } from './AssessmentLoader';

const ARCHIVE_CONFIRMATION = {
  title: 'Archive this assessment?',
  message: 'Carers will no longer see it. You can restore it later.',
  confirmLabel: 'Archive',
  isDestructive: true,
};

export function ClientAssessmentScreen() {
  return (
    <AssessmentLoader
      title="Assessment"
      renderScreen={(assessment) => <AssessmentDetail assessment={assessment} />}
    />
  );
}

function AssessmentDetail({ assessment }: { assessment: Assessment }) {
  const { clientId, clientName } = useRouteClientName();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const getStaffName = useGetStaffName();
  const { sendRequest, failure } = useCallable(SAVE_ASSESSMENT);
  const { id, archived, updatedBy } = assessment;

  async function saveArchived(isArchived: boolean): Promise<void> {
    const result = await sendRequest(
      SAVE_ASSESSMENT.inputSchema.parse({ ...assessment, archived: isArchived }),
    );
    if (result.isSuccess)
      showSnackbar({ message: isArchived ? 'Assessment archived' : 'Assessment restored' });
  }

  async function archiveAssessment(): Promise<void> {
    if (await confirm(ARCHIVE_CONFIRMATION)) await saveArchived(true);
  }

  return (
    <Screen
      title="Assessment"
      subtitle={clientName}
      footer={
        archived ? (
          <SubmitButton
            label="Restore assessment"
            offlineMessage="Restoring needs a connection."
            failure={failure}
            onPress={() => saveArchived(false)}
          />
        ) : (
          <Button
            icon="pen"
            label="Edit assessment"
            onPress={() => router.push(`/clients/${clientId}/assessments/${id}/edit`)}
          />
        )
      }
    >
      <AssessmentDocument
        assessment={assessment}
        chip={updatedBy !== null && <Chip label={`Saved by ${getStaffName(updatedBy)}`} />}
      />
      {!archived && (
        <SubmitButton
          variant="dangerText"
          label="Archive assessment"
          offlineMessage="Archiving needs a connection."
          failure={failure}
          onPress={archiveAssessment}
        />
      )}
    </Screen>
  );
}
