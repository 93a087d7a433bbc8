import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { ALERT_CATEGORY_LABELS, type Alert } from '@/src/domain/alerts/alert';
import { RESOLVE_ALERT } from '@/src/domain/alerts/alertResponses';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

export function ResolveAlertSheet({ alert, onClose }: { alert: Alert; onClose: () => void }) {
  const getStaffName = useGetStaffName();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(RESOLVE_ALERT);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(RESOLVE_ALERT.inputSchema),
    defaultValues: { alertId: alert.id, note: '' },
  });

  const resolveAlert = handleSubmit(async (input) => {
    if (!(await sendRequest(input)).isSuccess) return;
    showSnackbar({ message: 'Alert resolved' });
    onClose();
  });

  return (
    <ModalSheet
      title="Resolve this alert"
      subtitle={ALERT_CATEGORY_LABELS[alert.category]}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton label="Resolve alert" failure={failure} onPress={() => resolveAlert()} />
      }
    >
      <ControlledTextInput
        multiline
        control={control}
        name="note"
        label="What was done?"
        hint={alert.raisedBy ? `${getStaffName(alert.raisedBy)} can read this note.` : undefined}
      />
    </ModalSheet>
  );
}
