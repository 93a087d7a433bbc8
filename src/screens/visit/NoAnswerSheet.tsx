import { ClientPhoneNumbers } from '@/src/components/alerts/ClientPhoneNumbers';
import { EmergencyAdvice } from '@/src/components/alerts/EmergencyAdvice';
import { useAlertForm } from '@/src/components/alerts/useAlertForm';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { Button } from '@/src/components/shared/Button';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { ALERT_CATEGORY_LABELS } from '@/src/domain/alerts/alert';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

export function NoAnswerSheet({
  visit,
  client,
  onClose,
}: VisitWithClient & { onClose: () => void }) {
  const { control, submitForm } = useAlertForm({
    formName: 'noAnswer',
    visit,
    initialValues: { category: 'no_answer' },
    onClose,
  });

  return (
    <ModalSheet
      title={ALERT_CATEGORY_LABELS.no_answer}
      subtitle="Tell your managers before you leave"
      onClose={onClose}
      footer={<Button label="Send alert" onPress={submitForm} />}
    >
      <EmergencyAdvice />
      <ClientPhoneNumbers client={client} />
      <ControlledTextInput
        multiline
        isCompact
        control={control}
        name="description"
        label="What have you tried? (optional)"
      />
    </ModalSheet>
  );
}
