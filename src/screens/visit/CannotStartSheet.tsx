import { useController } from 'react-hook-form';

import { useAlertForm } from '@/src/components/alerts/useAlertForm';
import { ChoiceTiles } from '@/src/components/form/ChoiceTiles';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { CANNOT_START_REASON_LABELS } from '@/src/domain/alerts/alert';
import type { Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useNow } from '@/src/hooks/useNow';

const REASON_APPEARANCES = [
  { value: 'pin_wrong', icon: 'location-dot', tone: 'teal' },
  { value: 'no_gps', icon: 'satellite-dish', tone: 'purple' },
  { value: 'arrived_after_end', icon: 'clock', tone: 'warning' },
] as const;

const REASON_OPTIONS = REASON_APPEARANCES.map((appearance) => ({
  ...appearance,
  label: CANNOT_START_REASON_LABELS[appearance.value],
}));

export function CannotStartSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const isMissed = getVisitStatus(visit, useNow()) === 'missed';
  const { control, position, submitForm } = useAlertForm({
    formName: 'cannotStart',
    visit,
    initialValues: {
      category: 'cannot_start',
      cannotStartReason: isMissed ? 'arrived_after_end' : null,
    },
    onClose,
  });
  const { field, fieldState } = useController({ control, name: 'cannotStartReason' });

  return (
    <ModalSheet
      title="I can't start this visit"
      subtitle="Give care as usual. A manager will correct the record."
      onClose={onClose}
      footer={<Button label="Send alert" onPress={submitForm} />}
    >
      <ChoiceTiles
        label="What is stopping you?"
        options={REASON_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ControlledTextInput
        multiline
        isCompact
        control={control}
        name="description"
        label="Anything to add? (optional)"
      />
      <InlineMessage
        icon="location-crosshairs"
        tone={position ? 'neutral' : 'warning'}
        message={
          position
            ? 'Includes your location, so stay at the door.'
            : 'Your location isn’t available. You can send this without it.'
        }
      />
    </ModalSheet>
  );
}
