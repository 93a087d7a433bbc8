import { SubmitButton } from '@/src/components/data/SubmitButton';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import type { Client } from '@/src/domain/clients/client';
import { SET_CLIENT_PAUSE } from '@/src/domain/rota/rotaCallables';
import { useCallable } from '@/src/hooks/useCallable';

export function ResumeButton({ client }: { client: Client }) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SET_CLIENT_PAUSE);

  async function resumeVisits(): Promise<void> {
    const result = await sendRequest({
      clientId: client.id,
      revision: client.revision,
      pause: null,
    });
    if (result.isSuccess) showSnackbar({ message: 'Visits resumed' });
  }

  return (
    <SubmitButton
      icon="play"
      label="Resume visits"
      failure={failure}
      offlineMessage="Resuming needs a connection."
      onPress={resumeVisits}
    />
  );
}
