import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { IconButton } from '@/src/components/shared/IconButton';

import type { ClientFieldsProps } from './clientFormValues';
import { OptionalSection } from './OptionalSection';

export function AccessFields({ control }: ClientFieldsProps) {
  const keySafeCode = useWatch({ control, name: 'keySafeCode' });
  // A stored code starts hidden. A new one is visible, so that a typing mistake is noticed.
  const [isCodeVisible, setIsCodeVisible] = useState(!keySafeCode);
  return (
    <OptionalSection title="Getting in">
      <ControlledTextInput
        control={control}
        name="accessNotes"
        label="Access notes"
        placeholder="Which door, where to park, pets"
        multiline
      />
      <ControlledTextInput
        control={control}
        name="keySafeCode"
        label="Key-safe code"
        hint="Only managers and this client’s carers can see it."
        secureTextEntry={!isCodeVisible}
        // Keeps the code out of the password manager and the keyboard's dictionary.
        autoComplete="off"
        textContentType="oneTimeCode"
        autoCorrect={false}
        autoCapitalize="none"
        action={
          <IconButton
            variant="plain"
            icon={isCodeVisible ? 'eye-slash' : 'eye'}
            label={isCodeVisible ? 'Hide code' : 'Show code'}
            onPress={() => setIsCodeVisible(!isCodeVisible)}
          />
        }
      />
    </OptionalSection>
  );
}
