import { useState } from 'react';

import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { LogListItem } from '@/src/components/logs/LogListItem';
import { Button } from '@/src/components/shared/Button';
import { ListCard } from '@/src/components/shared/ListCard';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { Text } from '@/src/design-system/Text';
import { logCommentSchema } from '@/src/domain/logs/logInput';
import type { ObservationLog } from '@/src/domain/logs/observationLog';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';

export function LogCorrectionSheet({ log, onClose }: { log: ObservationLog; onClose: () => void }) {
  const dispatchAction = useDispatchAction();
  const showSnackbar = useSnackbar();
  const [reason, setReason] = useState('');
  const parsedReason = logCommentSchema.safeParse(reason);

  async function saveCorrection(): Promise<void> {
    const { id, clientId, visitId, type } = log;
    const text = logCommentSchema.parse(reason);
    // With the `visitId` of the log, that visit's record shows the correction too.
    const action = await dispatchAction({
      kind: 'recordLog',
      payload: { clientId, visitId, type, value: null, text, correctsLogId: id },
    });
    if (!action) return;
    showSnackbar({ message: 'Marked as entered in error' });
    onClose();
  }

  return (
    <ModalSheet
      title="Was this a mistake?"
      hasUnsavedText={reason.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Mark as entered in error"
          isDisabled={!parsedReason.success}
          onPress={saveCorrection}
        />
      }
    >
      <ListCard>
        <LogListItem entry={{ log, correction: null }} />
      </ListCard>
      <Text color="muted">
        It stays on the record, crossed out, and no longer counts in charts or totals. You can’t
        undo this.
      </Text>
      <LabeledTextInput
        label="Reason (optional)"
        value={reason}
        onChangeText={setReason}
        error={parsedReason.error?.issues[0]?.message}
      />
    </ModalSheet>
  );
}
