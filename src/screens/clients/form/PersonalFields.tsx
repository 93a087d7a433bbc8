import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { useToday } from '@/src/hooks/useNow';

import type { ClientFieldsProps } from './clientFormValues';
import { OptionalSection } from './OptionalSection';

/** Most clients are elderly, so the picker opens decades before today. */
const INITIAL_DATE_OF_BIRTH = '1945-01-01';

export function PersonalFields({ control }: ClientFieldsProps) {
  const today = useToday();
  return (
    <OptionalSection title="About them">
      <ControlledTextInput control={control} name="phone" label="Phone" inputMode="tel" />
      <ControlledTextInput
        control={control}
        name="preferredName"
        label="Likes to be called"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledDateInput
        control={control}
        name="dateOfBirth"
        label="Date of birth"
        isClearable
        initialDate={INITIAL_DATE_OF_BIRTH}
        maximumDate={today}
      />
    </OptionalSection>
  );
}
