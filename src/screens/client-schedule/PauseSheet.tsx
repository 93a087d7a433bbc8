import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import type { Client } from '@/src/domain/clients/client';
import { getUnexpiredPause } from '@/src/domain/clients/clientPause';
import { formatPauseDates } from '@/src/domain/rota/formatSeries';
import { clientPauseSchema, SET_CLIENT_PAUSE } from '@/src/domain/rota/rotaCallables';
import { useCallable } from '@/src/hooks/useCallable';
import { useToday } from '@/src/hooks/useNow';

export function PauseSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SET_CLIENT_PAUSE);
  const [initialRevision] = useState(client.revision);
  const [initialPause] = useState(getUnexpiredPause(client, today));
  const { control, handleSubmit } = useForm({
    resolver: createSchemaResolver(clientPauseSchema),
    defaultValues: initialPause ?? { startDate: today, endDate: null },
  });
  const startDate = useWatch({ control, name: 'startDate' });

  const savePause = handleSubmit(async (pause) => {
    const result = await sendRequest({ clientId: client.id, revision: initialRevision, pause });
    if (!result.isSuccess) return;
    showSnackbar({ message: 'Visits paused' });
    onClose();
  });

  return (
    <ModalSheet
      title="Pause visits"
      subtitle="For a hospital stay or a holiday"
      onClose={onClose}
      footer={<SubmitButton label="Confirm pause" failure={failure} onPress={() => savePause()} />}
    >
      {initialPause && (
        <InlineMessage
          tone="warning"
          message={`A client can have only one pause. This replaces the one ${formatPauseDates(initialPause)}.`}
        />
      )}
      <ControlledDateInput
        control={control}
        name="startDate"
        label="First day away"
        minimumDate={today}
      />
      <ControlledDateInput
        isClearable
        control={control}
        name="endDate"
        label="Last day away (optional)"
        placeholder="Until further notice"
        minimumDate={startDate}
      />
      <InlineMessage message="Visits on these days are cancelled. When you resume, the rest come back with the same carers." />
    </ModalSheet>
  );
}
