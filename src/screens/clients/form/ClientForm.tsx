import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { useSaveRecord } from '@/src/components/data/useSaveRecord';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Screen } from '@/src/components/shared/Screen';
import { useServices } from '@/src/context/ServicesContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import type { Client } from '@/src/domain/clients/client';
import { SAVE_CLIENT } from '@/src/domain/clients/clientCallables';
import { clientDetailsSchema } from '@/src/domain/clients/clientDetails';
import { CLIENT_FIELD_GROUPS } from '@/src/domain/clients/clientFieldGroups';
import { getPinError } from '@/src/domain/clients/pinState';

import { AccessFields } from './AccessFields';
import { toClientFormValues } from './clientFormValues';
import { ContactFields } from './ContactFields';
import { GeofenceInput } from './GeofenceInput';
import { PersonalFields } from './PersonalFields';
import { PinCard } from './PinCard';
import { useClientPin } from './useClientPin';
import { WarningFields } from './WarningFields';

/** Edits `client`, or creates a client if it is null. */
export function ClientForm({ client }: { client: Client | null }) {
  const { crypto } = useServices();
  const [clientId] = useState(() => client?.id ?? crypto.generateUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(clientDetailsSchema),
    mode: 'onTouched',
    defaultValues: toClientFormValues(clientId, client),
  });
  const { isDirty, isSubmitted } = formState;
  const pinEditor = useClientPin(useWatch({ control, name: 'address' }), client);
  const { saveRecord, failure } = useSaveRecord({
    callable: SAVE_CLIENT,
    fieldGroups: CLIENT_FIELD_GROUPS,
    stored: client,
    isDirty: isDirty || pinEditor.isEdited,
    successMessage: client ? 'Client saved' : 'Client added',
    onSaved: client ? navigateBack : () => router.replace(`/clients/${clientId}`),
  });

  const submitForm = handleSubmit(async (details) => {
    Keyboard.dismiss();
    if (pinEditor.pin) await saveRecord({ ...details, ...pinEditor.pin });
    else playErrorHaptic();
  }, playErrorHaptic);
  const pinError = isSubmitted ? getPinError(pinEditor.status) : null;

  return (
    <Screen
      title={client ? 'Edit client' : 'New client'}
      footer={
        <SubmitButton
          label="Save client"
          failure={pinError ? { userMessage: pinError } : failure}
          onPress={submitForm}
        />
      }
    >
      <ControlledTextInput
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledTextInput
        control={control}
        name="address"
        label="Address with postcode"
        multiline
        isCompact
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PinCard control={control} editor={pinEditor} />
      <GeofenceInput control={control} />
      <PersonalFields control={control} />
      <WarningFields control={control} />
      <AccessFields control={control} />
      <ContactFields control={control} />
    </Screen>
  );
}
