import { useController } from 'react-hook-form';

import { useSession } from '@/src/context/SessionContext';
import { ALERT_CATEGORY_LABELS } from '@/src/domain/alerts/alert';
import { CONCERN_CATEGORIES, type ConcernCategory } from '@/src/domain/alerts/alertForm';
import type { Visit } from '@/src/domain/visits/visit';
import { useIsOnDuty } from '@/src/hooks/useDuty';

import { ChoiceTiles } from '../form/ChoiceTiles';
import { ControlledTextInput } from '../form/ControlledTextInput';
import { Button } from '../shared/Button';
import { InlineMessage } from '../shared/InlineMessage';
import { ModalSheet } from '../shared/ModalSheet';
import { ALERT_APPEARANCES } from './alertAppearance';
import { EmergencyAdvice } from './EmergencyAdvice';
import { useAlertForm } from './useAlertForm';

const CATEGORY_OPTIONS = CONCERN_CATEGORIES.map((category) => ({
  value: category,
  label: ALERT_CATEGORY_LABELS[category],
  ...ALERT_APPEARANCES[category],
}));

interface AlertSheetProps {
  /** Omitted for an alert that concerns no visit. */
  visit?: Visit;
  initialCategory?: ConcernCategory;
  initialDescription?: string;
  onClose: () => void;
}

/** After sending, the sheet closes and the alert's delivery screen opens. */
export function AlertSheet({
  visit,
  initialCategory,
  initialDescription,
  onClose,
}: AlertSheetProps) {
  const { sos } = useSession();
  const hasSosInTitle = useIsOnDuty();
  const { control, submitForm } = useAlertForm({
    formName: 'concern',
    visit,
    initialValues: { category: initialCategory, description: initialDescription },
    onClose,
  });
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <ModalSheet
      title="Raise an alert"
      subtitle="Goes to every manager"
      onClose={onClose}
      footer={<Button label="Send alert" onPress={submitForm} />}
    >
      {!hasSosInTitle && (
        <InlineMessage
          tone="danger"
          message="Are you in danger?"
          action={{ label: 'Send SOS', onPress: sos.startCountdown }}
        />
      )}
      <EmergencyAdvice />
      <ChoiceTiles
        isLabelHidden
        label="What is the alert about?"
        options={CATEGORY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ControlledTextInput
        multiline
        control={control}
        name="description"
        label="What happened?"
        hint={visit ? undefined : 'If it is about a client, say who.'}
      />
    </ModalSheet>
  );
}
